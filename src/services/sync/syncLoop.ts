import {
  listDueMediaOps,
  listDueRecordOps,
} from '../../database/repositories/syncOpRepository';
import { pullChanges } from './pullChanges';
import { findPullState } from './pullState';
import { readBatch } from './pushBatch';
import { pushDueRecords } from './pushRecords';
import {
  getDeviceTimestamp,
  type LoopContext,
  type SyncContext,
} from './syncContext';
import { uploadDueMedia } from './uploadMedia';

/** Repeats media, records and pull until no op can be sent. A failed pull ends it. */
export async function runSyncLoop(
  context: LoopContext,
  failureCount: number,
): Promise<void> {
  if (!(await context.database.runQuery(findPullState))) {
    // Without the epoch, a restore that follows an acknowledgement would go unnoticed.
    await pullChanges(context, failureCount);
  }
  do {
    await uploadDueMedia(context);
    await pushDueRecords(context);
    await pullChanges(context, failureCount);
  } while (await hasSendableOp(context));
}

export function hasSendableOp(context: SyncContext): Promise<boolean> {
  const now = getDeviceTimestamp(context);
  return context.database.runQuery(async executor => {
    if ((await listDueMediaOps(executor, now, 1)).length > 0) {
      return true;
    }
    const ops = await listDueRecordOps(executor, now);
    return (await readBatch(executor, ops, 1)).items.length > 0;
  });
}

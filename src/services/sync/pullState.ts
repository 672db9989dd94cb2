import { z } from 'zod';

import type { Executor } from '../../database/database';
import {
  deleteLocalSetting,
  findLocalSetting,
  writeLocalSetting,
} from '../../database/repositories/localSettingRepository';
import { markLocalMediaPending } from '../../database/repositories/mediaRepository';
import { deleteAllReceipts } from '../../database/repositories/receiptRepository';
import { enqueueAllLocalData } from '../../database/repositories/syncOpRepository';

const PULL_STATE_KEY = 'pullState';

const pullStateSchema = z.object({
  epoch: z.string(),
  cursor: z.string(),
  /** Null once the last page of the first pull is stored. */
  firstSync: z
    .object({ receivedCount: z.int(), totalCount: z.int().nullable() })
    .nullable(),
  /** The release that skipped a record it could not read. Any other release pulls from the start. */
  skippedByAppVersion: z.string().nullable(),
});
export type PullState = z.infer<typeof pullStateSchema>;

/** Resolves to null before the first page from the server's current database. */
export async function findPullState(
  executor: Executor,
): Promise<PullState | null> {
  const json = await findLocalSetting(executor, PULL_STATE_KEY);
  return json === null ? null : pullStateSchema.parse(JSON.parse(json));
}

export function writePullState(
  transaction: Executor,
  state: PullState,
): Promise<void> {
  return writeLocalSetting(transaction, PULL_STATE_KEY, JSON.stringify(state));
}

/** Discards what the server has acknowledged, so everything is pulled and sent again. */
export async function resetSyncState(transaction: Executor): Promise<void> {
  await deleteLocalSetting(transaction, PULL_STATE_KEY);
  await deleteAllReceipts(transaction);
  await markLocalMediaPending(transaction);
  await enqueueAllLocalData(transaction);
}

import type { PushOp, PushResult } from '../../api/syncApi';
import type { Executor } from '../../database/database';
import { writeReceivedAt } from '../../database/repositories/receiptRepository';
import {
  deleteSyncOp,
  listDueRecordOps,
} from '../../database/repositories/syncOpRepository';
import { getSyncTimeoutMs, isTransientFailure } from '../../domain/syncRetry';
import { applyChange } from './applyChange';
import { readBatch, type BatchItem } from './pushBatch';
import { getDeviceTimestamp, type LoopContext } from './syncContext';
import {
  assertCanSendRequests,
  classifyError,
  isInterruption,
  recordFailedAttempt,
  rejectOp,
} from './syncFailures';

/** Pushes records that are due, in queue order, until a batch fails for a transient reason. */
export async function pushDueRecords(context: LoopContext): Promise<void> {
  const { database } = context;
  let ops = await database.runQuery(executor =>
    listDueRecordOps(executor, getDeviceTimestamp(context)),
  );
  while (ops.length > 0) {
    const { items, remainingOps } = await database.runQuery(executor =>
      readBatch(executor, ops),
    );
    if (items.length > 0 && !(await pushBatch(context, items))) {
      return;
    }
    ops = remainingOps;
  }
}

/** Resolves to false after a transient failure. */
async function pushBatch(
  context: LoopContext,
  items: BatchItem[],
): Promise<boolean> {
  try {
    await sendBatch(context, items);
    return true;
  } catch (error) {
    if (items.length > 1 && isRefusal(context, error)) {
      return pushSeparately(context, items);
    }
    const ops = items.map(item => item.op);
    return !isTransientFailure(await recordFailedAttempt(context, ops, error));
  }
}

function isRefusal(context: LoopContext, error: unknown): boolean {
  return (
    !isInterruption(context, error) && !isTransientFailure(classifyError(error))
  );
}

/** The refusal of a whole request does not say which of its records caused it. */
async function pushSeparately(
  context: LoopContext,
  items: BatchItem[],
): Promise<boolean> {
  for (const item of items) {
    if (!(await pushBatch(context, [item]))) {
      return false;
    }
  }
  return true;
}

async function sendBatch(
  context: LoopContext,
  items: BatchItem[],
): Promise<void> {
  assertCanSendRequests(context);
  const failureCount = Math.max(...items.map(item => item.op.attempts));
  const results = await context.api.pushOps(
    items.map(toPushOp),
    getSyncTimeoutMs(failureCount),
  );
  await context.database.runTransaction(async transaction => {
    for (const item of items) {
      const result = results.find(({ id }) => id === item.op.id);
      await applyResult(context, transaction, item, result);
    }
  });
}

function toPushOp({ op, payload }: BatchItem): PushOp {
  const { id, entity, entityId } = op;
  // The record may have changed since `op` was listed.
  const action = payload.deleted ? 'delete' : 'upsert';
  return { id, entity, entityId, op: action, payload };
}

async function applyResult(
  context: LoopContext,
  transaction: Executor,
  { op }: BatchItem,
  result: PushResult | undefined,
): Promise<void> {
  if (result?.status !== 'accepted') {
    const isConflict = result?.reason === 'signedContentChanged';
    const reason = isConflict ? 'signedContentChanged' : 'invalidRecord';
    return rejectOp(context, transaction, op, reason);
  }
  const { record, receivedAt } = result;
  if (record !== null) {
    await applyChange(transaction, { entity: op.entity, record, receivedAt });
    context.onRecordsChanged();
  } else if (receivedAt !== null) {
    await writeReceivedAt(transaction, op.entityId, receivedAt);
  }
  return deleteSyncOp(transaction, op.id);
}

import { utf8ToBytes } from '@noble/hashes/utils';

import type { Executor } from '../../database/database';
import { getRecord } from '../../database/repositories/recordRepository';
import {
  listSyncOpsByEntityId,
  type RecordOp,
} from '../../database/repositories/syncOpRepository';
import type { SyncedRecord } from '../../domain/entities/records';
import { MAX_PUSH_BYTES, MAX_PUSH_OP_COUNT } from '../../domain/limits';
import { listMediaIds } from '../../domain/mediaReferences';

/** An upper bound for an op's JSON without its payload. */
const OP_ENVELOPE_BYTES = 200;
/** From this many attempts an op is sent alone, in case one record makes its whole batch fail. */
const ISOLATION_ATTEMPT_COUNT = 2;

export interface BatchItem {
  op: RecordOp;
  payload: SyncedRecord;
}

/** A record waits for its own files, unless the server refused them or they are lost. */
export async function isWaitingForMedia(
  executor: Executor,
  record: SyncedRecord,
): Promise<boolean> {
  const mediaIds = listMediaIds(record);
  const mediaOps = await listSyncOpsByEntityId(executor, ['media'], mediaIds);
  return mediaOps.some(op => op.state !== 'rejected');
}

/**
 * Reads the current payloads of the first sendable `ops` that fit in one request.
 * `remainingOps` are those that it did not reach.
 */
export async function readBatch(
  executor: Executor,
  ops: RecordOp[],
  maxItemCount = MAX_PUSH_OP_COUNT,
): Promise<{ items: BatchItem[]; remainingOps: RecordOp[] }> {
  const items: BatchItem[] = [];
  let byteCount = 0;

  for (const [index, op] of ops.entries()) {
    if (items.length === maxItemCount || items.some(needsIsolation)) {
      return { items, remainingOps: ops.slice(index) };
    }
    const payload = await getRecord(executor, op.entity, op.entityId);
    if (await isWaitingForMedia(executor, payload)) {
      continue;
    }
    const item = { op, payload };
    byteCount += countItemBytes(item);
    if (
      items.length > 0 &&
      (byteCount > MAX_PUSH_BYTES || needsIsolation(item))
    ) {
      return { items, remainingOps: ops.slice(index) };
    }
    items.push(item);
  }
  return { items, remainingOps: [] };
}

function needsIsolation({ op }: BatchItem): boolean {
  return op.attempts >= ISOLATION_ATTEMPT_COUNT;
}

function countItemBytes({ payload }: BatchItem): number {
  return OP_ENVELOPE_BYTES + utf8ToBytes(JSON.stringify(payload)).length;
}

import {
  and,
  count,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  min,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { SyncOp } from '../../domain/entities/syncOp';
import type { Entity } from '../../domain/entities/records';
import type { PageRequest } from '../../domain/summaries';
import type { Executor } from '../database';
import { media, syncOps } from '../localTables';
import { TABLE_BY_ENTITY } from './recordRepository';

export type RecordOp = SyncOp & { entity: Entity };

/** Keeps one op for each record: another edit replaces its id and keeps its queue position. */
export async function enqueueSyncOp(
  transaction: Executor,
  op: Pick<SyncOp, 'id' | 'entity' | 'entityId' | 'op'>,
): Promise<void> {
  const row: SyncOp = {
    ...op,
    state: 'pending',
    attempts: 0,
    nextAttemptAt: null,
    lastError: null,
  };
  await transaction
    .insert(syncOps)
    .values(row)
    .onConflictDoUpdate({
      target: [syncOps.entity, syncOps.entityId],
      set: row,
    });
}

/** Queues every record, tombstone and file that this device holds. */
export async function enqueueAllLocalData(
  transaction: Executor,
): Promise<void> {
  const insertOps = sql`
    INSERT OR REPLACE INTO ${syncOps} (id, state, attempts, entity_id, entity, op)
    SELECT lower(hex(randomblob(16))), 'pending', 0, id`;

  await transaction.run(sql`
    ${insertOps}, 'media', 'upsert' FROM ${media} WHERE local_path IS NOT NULL`);
  for (const [entity, table] of Object.entries(TABLE_BY_ENTITY)) {
    await transaction.run(sql`
      ${insertOps}, ${entity}, iif(deleted, 'delete', 'upsert') FROM ${table}`);
  }
}

export async function findSyncOp(
  executor: Executor,
  opId: string,
): Promise<SyncOp | null> {
  const [op] = await executor
    .select()
    .from(syncOps)
    .where(eq(syncOps.id, opId));
  return op ?? null;
}

/** Does nothing when a later edit has replaced the op's id. */
export async function deleteSyncOp(
  transaction: Executor,
  opId: string,
): Promise<void> {
  await transaction.delete(syncOps).where(eq(syncOps.id, opId));
}

/** Does nothing when a later edit has replaced the op's id. */
export async function updateSyncOp(
  transaction: Executor,
  { id, state, attempts, nextAttemptAt, lastError }: SyncOp,
): Promise<void> {
  await transaction
    .update(syncOps)
    .set({ state, attempts, nextAttemptAt, lastError })
    .where(eq(syncOps.id, id));
}

export interface SyncOpFilter {
  opId?: string;
  states?: SyncOp['state'][];
}

/** Makes the matching ops due now, with all their attempts. */
export async function restartSyncOps(
  transaction: Executor,
  { opId, states }: SyncOpFilter,
): Promise<void> {
  const condition = and(
    gt(syncOps.attempts, 0),
    opId ? eq(syncOps.id, opId) : undefined,
    states && inArray(syncOps.state, states),
  );
  const mediaIds = transaction
    .select({ id: syncOps.entityId })
    .from(syncOps)
    .where(and(eq(syncOps.entity, 'media'), condition));

  await transaction
    .update(media)
    .set({ uploadState: 'pending' })
    .where(inArray(media.id, mediaIds));
  await transaction
    .update(syncOps)
    .set({ state: 'pending', attempts: 0, nextAttemptAt: null })
    .where(condition);
}

/** Files with fewer attempts come first, so one that keeps failing delays no other. */
export function listDueMediaOps(
  executor: Executor,
  now: string,
  limit: number,
): Promise<SyncOp[]> {
  return executor
    .select()
    .from(syncOps)
    .where(and(eq(syncOps.entity, 'media'), isDue(now)))
    .orderBy(syncOps.attempts, syncOps.sequence)
    .limit(limit);
}

export async function listDueRecordOps(
  executor: Executor,
  now: string,
): Promise<RecordOp[]> {
  const ops: SyncOp[] = await executor
    .select()
    .from(syncOps)
    .where(and(ne(syncOps.entity, 'media'), isDue(now)))
    .orderBy(syncOps.sequence);
  return ops.filter(isRecordOp);
}

/** Lists failed ops first, then the others in queue order. */
export function listSyncOps(
  executor: Executor,
  { offset, limit }: PageRequest,
): Promise<SyncOp[]> {
  return executor
    .select()
    .from(syncOps)
    .orderBy(eq(syncOps.state, 'pending'), syncOps.sequence)
    .limit(limit)
    .offset(offset);
}

export async function listSyncOpsByEntityId(
  executor: Executor,
  entities: SyncOp['entity'][],
  entityIds: string[],
): Promise<SyncOp[]> {
  if (entityIds.length === 0) {
    return [];
  }
  return executor
    .select()
    .from(syncOps)
    .where(
      and(
        inArray(syncOps.entity, entities),
        inArray(syncOps.entityId, entityIds),
      ),
    );
}

export async function listQueuedIds(
  executor: Executor,
  entity: SyncOp['entity'],
): Promise<string[]> {
  const rows = await executor
    .select({ entityId: syncOps.entityId })
    .from(syncOps)
    .where(eq(syncOps.entity, entity))
    .orderBy(syncOps.sequence);
  return rows.map(row => row.entityId);
}

export async function countSyncOps(
  executor: Executor,
): Promise<{ pendingCount: number; failedCount: number }> {
  const rows = await executor
    .select({ state: syncOps.state, opCount: count() })
    .from(syncOps)
    .groupBy(syncOps.state);
  const counts = { pendingCount: 0, failedCount: 0 };
  for (const { state, opCount } of rows) {
    counts[state === 'pending' ? 'pendingCount' : 'failedCount'] += opCount;
  }
  return counts;
}

/** Finds the earliest retry that is scheduled after `timestamp`. */
export async function findNextAttemptAt(
  executor: Executor,
  timestamp: string,
): Promise<string | null> {
  const [row] = await executor
    .select({ nextAttemptAt: min(syncOps.nextAttemptAt) })
    .from(syncOps)
    .where(gt(syncOps.nextAttemptAt, timestamp));
  return row?.nextAttemptAt ?? null;
}

export function isRecordOp(op: SyncOp): op is RecordOp {
  return op.entity !== 'media';
}

function isDue(now: string): SQL | undefined {
  return and(
    eq(syncOps.state, 'pending'),
    or(isNull(syncOps.nextAttemptAt), lte(syncOps.nextAttemptAt, now)),
  );
}

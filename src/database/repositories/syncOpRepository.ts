import type { SyncOp } from '../../domain/entities/media';
import type { Executor } from '../database';
import { syncOps } from '../localTables';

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

import {
  restartSyncOps,
  type SyncOpFilter,
} from '../../database/repositories/syncOpRepository';
import type { PageRequest } from '../../domain/summaries';
import type { SyncLogEntry } from '../../domain/syncLog';
import type { SyncContext } from './syncContext';
import type { SyncEngine } from './syncEngine';
import { listSyncLog } from './syncLog';

export type SyncService = ReturnType<typeof createSyncService>;

export function createSyncService(
  { database, status }: SyncContext,
  { flushQueue, waitUntilIdle }: SyncEngine,
) {
  /** Resolves when sync is idle. Never rejects: the status and the log show what failed. */
  async function syncNow(): Promise<void> {
    await flushQueue();
    await waitUntilIdle();
  }

  function listLog(page: PageRequest): Promise<SyncLogEntry[]> {
    return database.runQuery(executor => listSyncLog(executor, page));
  }

  async function retryOps(filter: SyncOpFilter): Promise<void> {
    await database.runTransaction(transaction =>
      restartSyncOps(transaction, filter),
    );
    await syncNow();
  }

  return {
    getStatus: status.getState,
    subscribeToStatus: status.subscribe,
    syncNow,
    waitUntilIdle,
    listLog,
    retryOp: (opId: string) => retryOps({ opId }),
    retryAllOps: () => retryOps({}),
  };
}

import {
  deleteSyncOp,
  findSyncOp,
  restartSyncOps,
  type SyncOpFilter,
} from '../../database/repositories/syncOpRepository';
import type { PageRequest } from '../../domain/summaries';
import type { SyncLogEntry } from '../../domain/syncLog';
import { isUnrecoverableFile } from '../../domain/syncRetry';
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

  /** Removes the upload of a file that is lost for good. Any other op stays queued. */
  function dismissOp(opId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const op = await findSyncOp(transaction, opId);
      if (op && isUnrecoverableFile(op)) {
        await deleteSyncOp(transaction, opId);
      }
    });
  }

  return {
    getStatus: status.getState,
    subscribeToStatus: status.subscribe,
    syncNow,
    waitUntilIdle,
    listLog,
    retryOp: (opId: string) => retryOps({ opId }),
    retryAllOps: () => retryOps({}),
    dismissOp,
  };
}

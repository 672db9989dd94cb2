import type { Executor } from '../../database/database';
import { countSyncOps } from '../../database/repositories/syncOpRepository';
import type { SyncStatus } from '../../domain/syncStatus';
import { findPullState } from './pullState';

type StoredStatus = Pick<
  SyncStatus,
  'pendingCount' | 'failedCount' | 'firstSync' | 'needsAppUpdate'
>;

/** Reads the part of the status that the database holds. */
export async function readStoredStatus(
  executor: Executor,
): Promise<StoredStatus> {
  const pullState = await findPullState(executor);
  return {
    ...(await countSyncOps(executor)),
    firstSync: pullState
      ? pullState.firstSync
      : { receivedCount: 0, totalCount: null },
    needsAppUpdate: Boolean(pullState?.skippedByAppVersion),
  };
}

export async function readInitialStatus(
  executor: Executor,
): Promise<SyncStatus> {
  return {
    ...(await readStoredStatus(executor)),
    isOffline: false,
    isRunning: false,
    needsSignIn: false,
    loopFailure: null,
    lastSyncedAt: null,
    clockSkewMs: 0,
    // The app may have been killed during a prefetch.
    isAwaitingReferenceMedia: true,
    upload: null,
  };
}

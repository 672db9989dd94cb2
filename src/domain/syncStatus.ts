import type { SyncFailureReason } from './entities/syncOp';
import { MINUTE_MS } from './time';

const CLOCK_WARNING_SKEW_MS = 5 * MINUTE_MS;

export interface SyncStatus {
  /** Records and files that will be sent without the user's help. */
  pendingCount: number;
  failedCount: number;
  isOffline: boolean;
  isRunning: boolean;
  /** The token expired. Sync is paused until the user signs in again. */
  needsSignIn: boolean;
  /** The server holds records that only a later release of the app can read. */
  needsAppUpdate: boolean;
  /** Why the latest loop did not complete. Null when it did. */
  loopFailure: SyncFailureReason | null;
  /** When a loop last completed since launch. */
  lastSyncedAt: string | null;
  /** Device time minus server time. */
  clockSkewMs: number;
  /** Null once this device has pulled the whole account. `totalCount` is null until the first page. */
  firstSync: { receivedCount: number; totalCount: number | null } | null;
  /** Files that the next handovers need offline may not be on this device yet. */
  isAwaitingReferenceMedia: boolean;
  upload: { mediaId: string; fraction: number } | null;
}

export type SyncBadgeState =
  | 'needsSignIn'
  | 'failed'
  | 'pending'
  | 'offline'
  | 'unreachable'
  | 'downloading'
  | 'synced';

export function getSyncBadgeState(status: SyncStatus): SyncBadgeState {
  if (status.needsSignIn) {
    return 'needsSignIn';
  }
  if (status.failedCount > 0) {
    return 'failed';
  }
  if (status.pendingCount > 0) {
    return 'pending';
  }
  if (status.isOffline) {
    return 'offline';
  }
  if (status.loopFailure) {
    return 'unreachable';
  }
  return status.firstSync || status.isAwaitingReferenceMedia
    ? 'downloading'
    : 'synced';
}

export function hasClockWarning({ clockSkewMs }: SyncStatus): boolean {
  return Math.abs(clockSkewMs) >= CLOCK_WARNING_SKEW_MS;
}

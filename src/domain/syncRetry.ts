import type { SyncFailureReason, SyncOp } from './entities/syncOp';
import { MINUTE_MS, toTimestamp } from './time';

export const MAX_SYNC_ATTEMPT_COUNT = 10;

const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS];
const LATER_RETRY_DELAY_MS = 10 * MINUTE_MS;

const TRANSIENT_REASONS: SyncFailureReason[] = [
  'unreachable',
  'timeout',
  'serverError',
  'serverBusy',
  'storageError',
];

export interface SyncFailure {
  reason: SyncFailureReason;
  /** From the `Retry-After` header; 0 without one. */
  retryAfterMs: number;
}

export function isTransientFailure({ reason }: SyncFailure): boolean {
  return TRANSIENT_REASONS.includes(reason);
}

/** True for an upload that no retry can complete. */
export function isUnrecoverableFile({ state, lastError }: SyncOp): boolean {
  return (
    state === 'rejected' &&
    (lastError === 'fileMissing' || lastError === 'fileDamaged')
  );
}

export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? LATER_RETRY_DELAY_MS;
}

/** A push or pull reports no progress, so each failure gives a slow link one more minute. */
export function getSyncTimeoutMs(failureCount: number): number {
  return Math.min(failureCount + 1, MAX_SYNC_ATTEMPT_COUNT) * MINUTE_MS;
}

/** Returns `op` as it is after one more attempt that ended in `failure` at `timeMs`. */
export function applyFailure(
  op: SyncOp,
  failure: SyncFailure,
  timeMs: number,
): SyncOp {
  const attempts = op.attempts + 1;
  const failedOp = {
    ...op,
    attempts,
    nextAttemptAt: null,
    lastError: failure.reason,
  };
  if (!isTransientFailure(failure)) {
    return { ...failedOp, state: 'rejected' };
  }
  if (attempts >= MAX_SYNC_ATTEMPT_COUNT) {
    return { ...failedOp, state: 'exhausted' };
  }
  const delayMs = Math.max(getRetryDelayMs(attempts), failure.retryAfterMs);
  return { ...failedOp, nextAttemptAt: toTimestamp(timeMs + delayMs) };
}

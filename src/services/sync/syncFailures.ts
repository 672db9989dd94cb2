import { HttpError, TransportError } from '../../api/apiError';
import { findAccessLoss } from '../../api/authoriser';
import type { Executor } from '../../database/database';
import { updateMedia } from '../../database/repositories/mediaRepository';
import { updateSyncOp } from '../../database/repositories/syncOpRepository';
import type { SyncFailureReason, SyncOp } from '../../domain/entities/syncOp';
import { applyFailure, type SyncFailure } from '../../domain/syncRetry';
import { canSendRequests, type SyncContext } from './syncContext';

/** Ends the running loop once the device is offline, signed out or closing. */
export function assertCanSendRequests(context: SyncContext): void {
  if (!canSendRequests(context)) {
    throw new TransportError('aborted', 'sync is paused');
  }
}

/** An interruption ends the loop and counts no attempt. */
export function isInterruption(context: SyncContext, error: unknown): boolean {
  return (
    !canSendRequests(context) ||
    findAccessLoss(error) !== null ||
    (error instanceof TransportError && error.failure === 'aborted')
  );
}

export function classifyError(error: unknown): SyncFailure {
  if (error instanceof HttpError) {
    return { reason: getHttpReason(error), retryAfterMs: error.retryAfterMs };
  }
  if (error instanceof TransportError) {
    const reason = error.failure === 'timeout' ? 'timeout' : 'unreachable';
    return { reason, retryAfterMs: 0 };
  }
  return { reason: 'storageError', retryAfterMs: 0 };
}

function getHttpReason(error: HttpError): SyncFailureReason {
  if (error.status >= 500) {
    return 'serverError';
  }
  if (error.hasCode('hashMismatch') || error.hasCode('mediaConflict')) {
    return 'fileDamaged';
  }
  switch (error.status) {
    case 408:
      return 'timeout';
    case 413:
      return 'tooLarge';
    case 429:
      return 'serverBusy';
    // A response to HEAD has no error code. The next pull learns the cause.
    case 401:
      return 'unreachable';
    default:
      // A redirect comes from something in between, such as a captive portal.
      return error.status >= 400 ? 'refused' : 'unreachable';
  }
}

/**
 * Counts one attempt for each of `ops`. Rethrows `error` when it concerns the
 * whole loop: an interruption, or a request from the server to wait.
 */
export async function recordFailedAttempt(
  context: SyncContext,
  ops: SyncOp[],
  error: unknown,
): Promise<SyncFailure> {
  if (isInterruption(context, error)) {
    throw error;
  }
  const failure = classifyError(error);
  await context.database.runTransaction(async transaction => {
    for (const op of ops) {
      await writeFailure(context, transaction, op, failure);
    }
  });
  if (failure.retryAfterMs > 0) {
    throw error;
  }
  return failure;
}

export function rejectOp(
  context: SyncContext,
  transaction: Executor,
  op: SyncOp,
  reason: SyncFailureReason,
): Promise<void> {
  return writeFailure(context, transaction, op, { reason, retryAfterMs: 0 });
}

async function writeFailure(
  { adapters }: SyncContext,
  transaction: Executor,
  op: SyncOp,
  failure: SyncFailure,
): Promise<void> {
  const failedOp = applyFailure(op, failure, adapters.clock.getTimeMs());
  await updateSyncOp(transaction, failedOp);
  if (op.entity === 'media' && failedOp.state !== 'pending') {
    await updateMedia(transaction, op.entityId, {
      uploadState: 'failed',
      // Its record is now pushed without it.
      ...(failedOp.state === 'rejected' && { isLocalOnly: false }),
    });
  }
}

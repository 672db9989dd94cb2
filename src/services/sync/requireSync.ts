import { RequestFailedError } from '../../domain/errors';
import type { SyncContext } from './syncContext';
import type { SyncEngine } from './syncEngine';

/** Runs the sync loop, and throws when it did not reach the server. */
export async function requireSync(
  { status }: SyncContext,
  engine: SyncEngine,
): Promise<void> {
  await engine.flushQueue();
  const { isOffline, needsSignIn, loopFailure } = status.getState();
  if (isOffline) {
    throw new RequestFailedError('offline', 'device has no connection');
  }
  if (needsSignIn) {
    throw new RequestFailedError('signInRequired', 'token is not accepted');
  }
  if (loopFailure) {
    throw new RequestFailedError(
      'serverUnreachable',
      `sync loop failed: ${loopFailure}`,
    );
  }
}

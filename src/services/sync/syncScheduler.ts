import {
  findNextAttemptAt,
  restartSyncOps,
} from '../../database/repositories/syncOpRepository';
import { getRetryDelayMs } from '../../domain/syncRetry';
import { MINUTE_MS } from '../../domain/time';
import { createSingleFlight } from './singleFlight';
import {
  canSendRequests,
  getDeviceTimestamp,
  type SyncContext,
} from './syncContext';
import { classifyError, isInterruption } from './syncFailures';
import { hasSendableOp, runSyncLoop } from './syncLoop';
import { createTimer } from './timer';

const WRITE_DEBOUNCE_MS = 1_000;
const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

interface SchedulerListeners {
  onRecordsChanged(): void;
  onLoopCompleted(): void;
}

/** Decides when the sync loop runs, and runs one at a time. */
export function createSyncScheduler(
  context: SyncContext,
  { onRecordsChanged, onLoopCompleted }: SchedulerListeners,
) {
  const { adapters, closeSignal, database, status } = context;
  const { clock } = adapters;
  const { requestRun, isRunning, waitUntilIdle } = createSingleFlight(runLoop);
  const loopTimer = createTimer(clock, resumeLoop);
  const debounceTimer = createTimer(clock, startLoopForWrites);
  let failureCount = 0;
  let isRestartRequested = false;
  let isHonouringRetryAfter = false;

  async function runLoop(): Promise<void> {
    if (!canSendRequests(context) || isHonouringRetryAfter) {
      return;
    }
    const startedAt = getDeviceTimestamp(context);
    loopTimer.cancel();
    status.setState({ isRunning: true });
    try {
      await restartOpsIfRequested();
      await runSyncLoop({ ...context, onRecordsChanged }, failureCount);
      await completeLoop(startedAt);
    } catch (error) {
      failLoop(error);
    } finally {
      status.setState({ isRunning: false });
    }
  }

  async function restartOpsIfRequested(): Promise<void> {
    if (isRestartRequested) {
      isRestartRequested = false;
      await database.runTransaction(transaction =>
        restartSyncOps(transaction, { states: ['pending', 'exhausted'] }),
      );
    }
  }

  async function completeLoop(startedAt: string): Promise<void> {
    const nextAttemptAt = await database.runQuery(executor =>
      findNextAttemptAt(executor, startedAt),
    );
    const retryDelayMs = nextAttemptAt
      ? Math.max(0, Date.parse(nextAttemptAt) - clock.getTimeMs())
      : Infinity;

    failureCount = 0;
    status.setState({
      loopFailure: null,
      lastSyncedAt: getDeviceTimestamp(context),
    });
    loopTimer.restart(Math.min(retryDelayMs, SYNC_INTERVAL_MS));
    onLoopCompleted();
  }

  function failLoop(error: unknown): void {
    if (isInterruption(context, error)) {
      return;
    }
    const { reason, retryAfterMs } = classifyError(error);
    failureCount += 1;
    isHonouringRetryAfter = retryAfterMs > 0;
    status.setState({ loopFailure: reason });

    const backoffMs = Math.min(getRetryDelayMs(failureCount), SYNC_INTERVAL_MS);
    loopTimer.restart(Math.max(backoffMs, retryAfterMs));
  }

  /** The loop's own commits leave no sendable op, so they start no further loop. */
  async function startLoopForWrites(): Promise<void> {
    // After a failed loop, `loopTimer` decides. A query error is reported by the loop.
    if (
      failureCount === 0 &&
      (await hasSendableOp(context).catch(() => true))
    ) {
      requestRun();
    }
  }

  function resumeLoop(): void {
    isHonouringRetryAfter = false;
    requestRun();
  }

  /** Clears all backoff, restarts exhausted ops and starts the loop. */
  function restartLoop(): void {
    isRestartRequested = true;
    resumeLoop();
  }

  function handleCommit(): void {
    if (!closeSignal.aborted) {
      debounceTimer.restart(WRITE_DEBOUNCE_MS);
    }
  }

  async function stopLoop(): Promise<void> {
    await waitUntilIdle();
    loopTimer.cancel();
    debounceTimer.cancel();
  }

  return {
    requestRun,
    restartLoop,
    handleCommit,
    isRunning,
    waitUntilIdle,
    stopLoop,
  };
}

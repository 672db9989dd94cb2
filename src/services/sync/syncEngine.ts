import type { Unsubscribe } from '../../interfaces/Clock';
import type { Services } from '../createServices';
import { createHintSocket } from './hintSocket';
import { createMediaPurge } from './mediaPurge';
import { createOfflinePreparation } from './offlinePreparation';
import { createSingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';
import { createSyncScheduler } from './syncScheduler';
import { readStoredStatus } from './syncStatusReader';

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Connects the sync loop to the events that start it. */
export function createSyncEngine(context: SyncContext, services: Services) {
  const { adapters, api, database, status } = context;
  const preparation = createOfflinePreparation(context, services);
  const scheduler = createSyncScheduler(context, {
    onRecordsChanged: preparation.markPrefetchDue,
    onLoopCompleted: preparation.requestRun,
  });
  const hintSocket = createHintSocket(context, scheduler.requestRun);
  const statusRefresh = createSingleFlight(refreshStatus);
  const pdfResumption = createSingleFlight(services.pdfs.buildPendingPdfs);
  const mediaPurge = createMediaPurge(context, services);
  const tasks = [
    scheduler,
    preparation,
    statusRefresh,
    pdfResumption,
    mediaPurge,
  ];
  let subscriptions: Unsubscribe[] = [];

  async function refreshStatus(): Promise<void> {
    try {
      status.setState(await database.runQuery(readStoredStatus));
    } catch {
      status.setState({ loopFailure: 'storageError' });
    }
  }

  function handleConnectionChange(isConnected: boolean): void {
    status.setState({ isOffline: !isConnected });
    if (isConnected) {
      restartSync();
    } else {
      hintSocket.closeConnection();
      api.abortRequests();
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      restartSync();
    } else {
      hintSocket.closeConnection();
      // The system may suspend the app before the write debounce ends.
      scheduler.requestRun();
    }
  }

  function restartSync(): void {
    scheduler.restartLoop();
    hintSocket.reopenConnection();
  }

  function startSync(): void {
    pdfResumption.requestRun();
    mediaPurge.requestRun();
    subscriptions = [
      database.subscribeToCommits(statusRefresh.requestRun),
      database.subscribeToCommits(mediaPurge.requestRun),
      database.subscribeToCommits(scheduler.handleCommit),
      adapters.device.subscribeToForeground(handleForegroundChange),
      // The monitor's first report starts the first loop.
      adapters.networkMonitor.subscribe(handleConnectionChange),
    ];
  }

  /** The caller aborts `closeSignal` first, so that no new request starts. */
  async function stopSync(): Promise<void> {
    subscriptions.forEach(unsubscribe => unsubscribe());
    hintSocket.closeConnection();
    api.abortRequests();
    await scheduler.stopLoop();
  }

  /** Sends everything that can be sent, and pulls. Does not wait for downloads. */
  function flushQueue(): Promise<void> {
    scheduler.restartLoop();
    return scheduler.waitUntilIdle();
  }

  /** Also waits for the downloads and PDF builds that follow a loop. */
  async function waitUntilIdle(): Promise<void> {
    while (tasks.some(task => task.isRunning())) {
      await Promise.all(tasks.map(task => task.waitUntilIdle()));
    }
  }

  return { startSync, restartSync, stopSync, flushQueue, waitUntilIdle };
}

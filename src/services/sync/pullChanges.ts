import type { PullPage } from '../../api/syncApi';
import { getSyncTimeoutMs } from '../../domain/syncRetry';
import { applyChange, type ChangeOutcome } from './applyChange';
import {
  findPullState,
  resetSyncState,
  writePullState,
  type PullState,
} from './pullState';
import type { LoopContext, SyncContext } from './syncContext';
import { assertCanSendRequests } from './syncFailures';

/** Pulls and merges pages until the server has no more. `failureCount` extends the timeout. */
export async function pullChanges(
  context: LoopContext,
  failureCount: number,
): Promise<void> {
  const { database, onRecordsChanged } = context;
  let hasMore = true;
  while (hasMore) {
    const state = await database.runQuery(findPullState);
    const cursor =
      state && !needsFullPull(context, state) ? state.cursor : null;
    const page = await fetchPage(context, cursor, failureCount);

    if (state && state.epoch !== page.epoch) {
      // The server was restored from a backup, so `cursor` meant nothing to it.
      await database.runTransaction(resetSyncState);
      continue;
    }
    if (cursor === null || page.changes.length > 0 || state?.firstSync) {
      const outcomes = await commitPage(context, page, state);
      if (outcomes.includes('written')) {
        onRecordsChanged();
      }
    }
    hasMore = page.hasMore;
  }
}

function needsFullPull(
  { adapters }: SyncContext,
  { skippedByAppVersion }: PullState,
): boolean {
  return (
    skippedByAppVersion !== null &&
    skippedByAppVersion !== adapters.configuration.appVersion
  );
}

async function fetchPage(
  context: SyncContext,
  cursor: string | null,
  failureCount: number,
): Promise<PullPage> {
  const { clock } = context.adapters;
  assertCanSendRequests(context);
  const sentAtMs = clock.getTimeMs();
  const page = await context.api.pullPage(
    cursor,
    getSyncTimeoutMs(failureCount),
  );
  const serverTimeMs = Date.parse(page.serverTime);
  // Any server time between sending and receiving is consistent with a correct clock.
  const nearestDeviceTimeMs = Math.min(
    Math.max(serverTimeMs, sentAtMs),
    clock.getTimeMs(),
  );
  context.status.setState({ clockSkewMs: nearestDeviceTimeMs - serverTimeMs });
  return page;
}

/** Stores the records and the cursor in one transaction, so an interruption skips nothing. */
function commitPage(
  { adapters, database }: SyncContext,
  page: PullPage,
  state: PullState | null,
): Promise<ChangeOutcome[]> {
  const { appVersion } = adapters.configuration;
  return database.runTransaction(async transaction => {
    const outcomes: ChangeOutcome[] = [];
    for (const change of page.changes) {
      outcomes.push(await applyChange(transaction, change));
    }
    const hasSkippedRecord =
      outcomes.includes('unreadable') ||
      state?.skippedByAppVersion === appVersion;

    await writePullState(transaction, {
      epoch: page.epoch,
      cursor: page.nextCursor,
      firstSync: getFirstSyncProgress(page, state),
      skippedByAppVersion: hasSkippedRecord ? appVersion : null,
    });
    return outcomes;
  });
}

function getFirstSyncProgress(
  { changes, hasMore, totalCount }: PullPage,
  state: PullState | null,
): PullState['firstSync'] {
  const progress = state ? state.firstSync : { receivedCount: 0, totalCount };
  return progress && hasMore
    ? { ...progress, receivedCount: progress.receivedCount + changes.length }
    : null;
}

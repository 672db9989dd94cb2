import type { Services } from '../createServices';
import { createSingleFlight } from './singleFlight';
import { canSendRequests, type SyncContext } from './syncContext';

/**
 * Downloads the files that the next handovers need, then builds the PDFs that
 * waited for them. It runs beside the sync loop, so downloads delay no upload.
 */
export function createOfflinePreparation(
  context: SyncContext,
  { media, pdfs, referenceMedia }: Services,
) {
  let isPrefetchDue = true;

  async function prepareForOffline(): Promise<void> {
    if (isPrefetchDue) {
      isPrefetchDue = false;
      await prefetchReferenceMedia().catch(markPrefetchDue);
    }
    await pdfs.buildPendingPdfs();
  }

  async function prefetchReferenceMedia(): Promise<void> {
    for (const reference of await referenceMedia.listReferenceMedia()) {
      if (!canSendRequests(context)) {
        return markPrefetchDue();
      }
      await media.ensureDownloaded(reference).catch(markPrefetchDue);
    }
  }

  function markPrefetchDue(): void {
    isPrefetchDue = true;
  }

  return { ...createSingleFlight(prepareForOffline), markPrefetchDue };
}

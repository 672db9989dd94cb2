import { MediaUnavailableError } from '../../domain/errors';
import type { Services } from '../createServices';
import { createSingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';
import { assertCanSendRequests } from './syncFailures';

/**
 * Downloads the files that the next handovers need, then builds the PDFs that
 * waited for them. It runs beside the sync loop, so downloads delay no upload.
 */
export function createOfflinePreparation(
  context: SyncContext,
  { media, pdfs, referenceMedia }: Services,
) {
  const { status } = context;
  let hasNewRecords = true;
  let hasMissingFiles = false;

  async function prepareForOffline(): Promise<void> {
    if (hasNewRecords || hasMissingFiles) {
      hasNewRecords = false;
      const errors = await prefetchReferenceMedia();
      hasMissingFiles = errors.length > 0;
      status.setState({
        isAwaitingReferenceMedia: hasNewRecords || !errors.every(isLostFile),
      });
    }
    await pdfs.buildPendingPdfs();
  }

  /** Resolves to the errors that it met. One failed download does not stop the others. */
  async function prefetchReferenceMedia(): Promise<unknown[]> {
    const errors: unknown[] = [];
    try {
      for (const reference of await referenceMedia.listReferenceMedia()) {
        assertCanSendRequests(context);
        await media
          .ensureDownloaded(reference)
          .catch(error => errors.push(error));
      }
    } catch (error) {
      errors.push(error);
    }
    return errors;
  }

  function markPrefetchDue(): void {
    hasNewRecords = true;
    status.setState({ isAwaitingReferenceMedia: true });
  }

  return { ...createSingleFlight(prepareForOffline), markPrefetchDue };
}

function isLostFile(error: unknown): boolean {
  return error instanceof MediaUnavailableError && error.reason === 'lost';
}

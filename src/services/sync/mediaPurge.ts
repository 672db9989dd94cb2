import {
  deleteDiscardedMediaId,
  listDiscardedMediaIds,
} from '../../database/repositories/mediaRepository';
import type { Services } from '../createServices';
import { createSingleFlight, type SingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';

/** Deletes the content of the files that `discardRemovedMedia` discarded. */
export function createMediaPurge(
  { database, mediaStore }: SyncContext,
  { photoVariants }: Services,
): SingleFlight {
  async function purgeMedia(): Promise<void> {
    for (const mediaId of await database.runQuery(listDiscardedMediaIds)) {
      // A render in progress would store its copies after the deletion.
      await photoVariants.runBetweenRenders(() =>
        mediaStore.deleteMedia(mediaId),
      );
      await database.runTransaction(transaction =>
        deleteDiscardedMediaId(transaction, mediaId),
      );
    }
  }

  // After a storage error the id stays listed for the next run.
  return createSingleFlight(() => purgeMedia().catch(() => undefined));
}

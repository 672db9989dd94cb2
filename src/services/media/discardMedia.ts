import type { Executor } from '../../database/database';
import { hasUnsyncedReference } from '../../database/repositories/mediaReferenceRepository';
import {
  markMediaDiscarded,
  selectLocalOnlyMediaIds,
} from '../../database/repositories/mediaRepository';
import type { MediaReference } from '../../domain/entities/fields';

type OptionalReferences = (MediaReference | null)[];

/**
 * Cancels the upload of each file that is in `previous` but not in `next`,
 * unless a record on any device could refer to it. Call this in the edit's
 * transaction, after its write. `createMediaPurge` then frees the storage.
 */
export async function discardRemovedMedia(
  transaction: Executor,
  previous: OptionalReferences,
  next: OptionalReferences,
): Promise<void> {
  const keptIds = new Set(listIds(next));
  const removedIds = listIds(previous).filter(id => !keptIds.has(id));

  for (const mediaId of await selectLocalOnlyMediaIds(
    transaction,
    removedIds,
  )) {
    // A record waits for its files, so one that owns a local-only file is still queued.
    if (!(await hasUnsyncedReference(transaction, mediaId))) {
      await markMediaDiscarded(transaction, mediaId);
    }
  }
}

function listIds(references: OptionalReferences): string[] {
  return references.flatMap(reference => reference?.mediaId ?? []);
}

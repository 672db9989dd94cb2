import { getDatabaseByteCount } from '../../database/databaseSize';
import {
  listSignedRentalRecords,
  listClosedRentalIds,
} from '../../database/repositories/evidenceRepository';
import {
  listLocalMediaUploadedBefore,
  updateMedia,
} from '../../database/repositories/mediaRepository';
import type { Media } from '../../domain/entities/media';
import { listMediaIds } from '../../domain/mediaReferences';
import { DAY_MS, toTimestamp } from '../../domain/time';
import type { Services } from '../createServices';
import { throwRequestError } from '../requestErrors';
import { requireSync } from './requireSync';
import { getServerTimeMs, type SyncContext } from './syncContext';
import type { SyncEngine } from './syncEngine';

/** A more recent upload may be in no server backup yet, so the device keeps its copy. */
const LOCAL_RETENTION_MS = 30 * DAY_MS;

export function createStorageService(
  context: SyncContext,
  engine: SyncEngine,
  { referenceMedia }: Services,
) {
  const { api, database, mediaStore } = context;

  async function getUsedByteCount(): Promise<number> {
    const recordByteCount = await database.runQuery(getDatabaseByteCount);
    return recordByteCount + (await mediaStore.getByteCount());
  }

  /** Removes old files of closed rentals that the server confirms it holds. Resolves to their size in bytes. */
  async function freeSpace(): Promise<number> {
    await requireSync(context, engine);
    const protectedIds = await listProtectedMediaIds();
    let freedByteCount = 0;

    for (const rentalId of await database.runQuery(listClosedRentalIds)) {
      for (const media of await listExpiredMedia(rentalId)) {
        if (!protectedIds.has(media.id) && (await isOnServer(media))) {
          await deleteLocalCopy(media.id);
          freedByteCount += media.byteCount;
        }
      }
    }
    return freedByteCount;
  }

  async function listProtectedMediaIds(): Promise<Set<string>> {
    const references = await referenceMedia.listReferenceMedia();
    return new Set([
      ...references.map(reference => reference.mediaId),
      ...(await referenceMedia.listUnfinishedMediaIds()),
    ]);
  }

  function listExpiredMedia(rentalId: string): Promise<Media[]> {
    const cutoff = toTimestamp(getServerTimeMs(context) - LOCAL_RETENTION_MS);
    return database.runQuery(async executor => {
      const records = await listSignedRentalRecords(executor, rentalId);
      const coverIds = records.map(
        record => 'cover' in record && record.cover?.mediaId,
      );
      const mediaIds = records
        .flatMap(listMediaIds)
        .filter(mediaId => !coverIds.includes(mediaId));
      return listLocalMediaUploadedBefore(executor, mediaIds, cutoff);
    });
  }

  function isOnServer({ id, sha256 }: Media): Promise<boolean> {
    return api.hasMedia({ mediaId: id, sha256 }).catch(throwRequestError);
  }

  async function deleteLocalCopy(mediaId: string): Promise<void> {
    await mediaStore.deleteMedia(mediaId);
    await database.runTransaction(transaction =>
      updateMedia(transaction, mediaId, { localPath: null }),
    );
  }

  return { getUsedByteCount, freeSpace };
}

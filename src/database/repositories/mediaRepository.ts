import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';

import type { Media } from '../../domain/entities/media';
import { assertFound } from '../../domain/errors';
import type { Executor } from '../database';
import { discardedMedia, media, syncOps } from '../localTables';

export async function findMedia(
  executor: Executor,
  mediaId: string,
): Promise<Media | null> {
  const [row] = await executor
    .select()
    .from(media)
    .where(eq(media.id, mediaId));
  return row ?? null;
}

export async function getMedia(
  executor: Executor,
  mediaId: string,
): Promise<Media> {
  const row = await findMedia(executor, mediaId);
  assertFound(row, 'media', mediaId);
  return row;
}

/** Lists those of `mediaIds` that this device holds and that were uploaded before `cutoff`. */
export function listLocalMediaUploadedBefore(
  executor: Executor,
  mediaIds: string[],
  cutoff: string,
): Promise<Media[]> {
  return executor
    .select()
    .from(media)
    .where(
      and(
        inArray(media.id, mediaIds),
        isNotNull(media.localPath),
        eq(media.uploadState, 'uploaded'),
        lt(media.uploadedAt, cutoff),
      ),
    );
}

export async function writeMedia(
  transaction: Executor,
  row: Media,
): Promise<void> {
  await transaction
    .insert(media)
    .values(row)
    .onConflictDoUpdate({ target: media.id, set: row });
}

export async function updateMedia(
  transaction: Executor,
  mediaId: string,
  changes: Partial<Media>,
): Promise<void> {
  await transaction.update(media).set(changes).where(eq(media.id, mediaId));
}

export async function markLocalMediaPending(
  transaction: Executor,
): Promise<void> {
  await transaction
    .update(media)
    .set({ uploadState: 'pending' })
    .where(isNotNull(media.localPath));
}

export async function selectLocalOnlyMediaIds(
  executor: Executor,
  mediaIds: string[],
): Promise<string[]> {
  if (mediaIds.length === 0) {
    return [];
  }
  const rows = await executor
    .select({ id: media.id })
    .from(media)
    .where(and(inArray(media.id, mediaIds), eq(media.isLocalOnly, true)));
  return rows.map(row => row.id);
}

/** Deletes the file's row and its upload op, and lists its content for deletion. */
export async function markMediaDiscarded(
  transaction: Executor,
  mediaId: string,
): Promise<void> {
  await transaction.delete(media).where(eq(media.id, mediaId));
  await transaction
    .delete(syncOps)
    .where(and(eq(syncOps.entity, 'media'), eq(syncOps.entityId, mediaId)));
  await transaction.insert(discardedMedia).values({ id: mediaId });
}

export async function listDiscardedMediaIds(
  executor: Executor,
): Promise<string[]> {
  const rows = await executor.select().from(discardedMedia);
  return rows.map(row => row.id);
}

export async function deleteDiscardedMediaId(
  transaction: Executor,
  mediaId: string,
): Promise<void> {
  await transaction
    .delete(discardedMedia)
    .where(eq(discardedMedia.id, mediaId));
}

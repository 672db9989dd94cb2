import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';

import type { Media } from '../../domain/entities/media';
import { assertFound } from '../../domain/errors';
import type { Executor } from '../database';
import { media } from '../localTables';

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

import { eq } from 'drizzle-orm';

import type { Media } from '../../domain/entities/media';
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

export async function writeMedia(
  transaction: Executor,
  row: Media,
): Promise<void> {
  await transaction
    .insert(media)
    .values(row)
    .onConflictDoUpdate({ target: media.id, set: row });
}

import { and, eq, gte, lt } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MediaContent } from '../domain/entities/media';
import type { SqlConnection } from '../interfaces/DatabaseDriver';
import { createDatabase } from './database';
import { getDatabaseByteCount } from './databaseSize';

/** File content in its own encrypted database, so a photo write never blocks a record query. */
export interface MediaStore {
  writeContent(key: string, content: MediaContent): Promise<void>;
  readContent(key: string): Promise<MediaContent | null>;
  hasContent(key: string): Promise<boolean>;
  /** Deletes the original of `mediaId` and every cached variant of it. */
  deleteMedia(mediaId: string): Promise<void>;
  getByteCount(): Promise<number>;
  close(): Promise<void>;
}

const files = sqliteTable('files', {
  key: text().primaryKey(),
  mime: text().notNull(),
  base64: text('base64').notNull(),
});

const MEDIA_MIGRATIONS = [
  [
    'CREATE TABLE files (key TEXT PRIMARY KEY, mime TEXT NOT NULL, base64 TEXT NOT NULL)',
  ],
];

export function buildMediaKey(mediaId: string, variant = 'original'): string {
  return `${mediaId}/${variant}`;
}

export async function createMediaStore(
  connection: SqlConnection,
): Promise<MediaStore> {
  // Returns freed pages to the file system. It must precede the first table.
  await connection.executeStatement('PRAGMA auto_vacuum = FULL');
  const { runQuery, runTransaction, close } = await createDatabase(
    connection,
    MEDIA_MIGRATIONS,
  );

  return {
    writeContent: (key, content) =>
      runTransaction(async transaction => {
        await transaction.delete(files).where(eq(files.key, key));
        await transaction.insert(files).values({ key, ...content });
      }),

    readContent: key =>
      runQuery(async executor => {
        const [content] = await executor
          .select({ mime: files.mime, base64: files.base64 })
          .from(files)
          .where(eq(files.key, key));
        return content ?? null;
      }),

    hasContent: key =>
      runQuery(async executor => {
        const rows = await executor
          .select({ key: files.key })
          .from(files)
          .where(eq(files.key, key));
        return rows.length > 0;
      }),

    deleteMedia: mediaId =>
      runTransaction(async transaction => {
        const firstKey = buildMediaKey(mediaId, '');
        const lastKey = buildMediaKey(mediaId, '~');
        await transaction
          .delete(files)
          .where(and(gte(files.key, firstKey), lt(files.key, lastKey)));
      }),

    getByteCount: () => runQuery(getDatabaseByteCount),

    close,
  };
}

/** State of this device, which does not sync. */
import {
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { AddendumDraft } from '../domain/entities/addendum';
import type { Media } from '../domain/entities/media';
import type { SyncFailureReason, SyncOp } from '../domain/entities/syncOp';

export const media = sqliteTable('media', {
  id: text().primaryKey(),
  localPath: text(),
  remoteKey: text(),
  mime: text().notNull(),
  sha256: text('sha256').notNull(),
  byteCount: integer().notNull(),
  uploadState: text().$type<Media['uploadState']>().notNull(),
  uploadedAt: text(),
  ownerId: text(),
  isLocalOnly: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Discarded files whose content is still in the `MediaStore`, which commits separately. */
export const discardedMedia = sqliteTable('discarded_media', {
  id: text().primaryKey(),
});

export const syncOps = sqliteTable(
  'sync_ops',
  {
    /** The queue order. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique('sync_ops_by_id'),
    entity: text().$type<SyncOp['entity']>().notNull(),
    entityId: text().notNull(),
    op: text().$type<SyncOp['op']>().notNull(),
    state: text().$type<SyncOp['state']>().notNull(),
    attempts: integer().notNull(),
    nextAttemptAt: text(),
    lastError: text().$type<SyncFailureReason>(),
  },
  table => [uniqueIndex('sync_ops_by_entity').on(table.entity, table.entityId)],
);

/** When the server first received a signed report or addendum. */
export const receipts = sqliteTable('receipts', {
  recordId: text().primaryKey(),
  receivedAt: text().notNull(),
});

export const addendumDrafts = sqliteTable('addendum_drafts', {
  reportId: text().primaryKey(),
  draft: text({ mode: 'json' }).$type<AddendumDraft>().notNull(),
});

export const localSettings = sqliteTable('local_settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

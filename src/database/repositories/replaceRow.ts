import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SyncedRecord } from '../../domain/entities/records';
import type { Executor } from '../database';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

/** Deletes, then inserts. An upsert would serialise and bind `record` twice. */
export async function replaceRow<Table extends RecordTable>(
  transaction: Executor,
  table: Table,
  record: SyncedRecord,
  derivedColumns: Omit<Table['$inferInsert'], 'id' | 'deleted' | 'record'>,
): Promise<void> {
  const { id, deleted } = record;
  await transaction.delete(table).where(eq(table.id, id));
  await transaction
    .insert<RecordTable>(table)
    .values({ id, deleted, ...derivedColumns, record });
}

import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SyncedRecord } from '../../domain/entities/records';
import type { Executor } from '../database';
import { definePreparedQuery } from '../preparedQuery';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

// `excluded` names the inserted row, so `record` is serialised and bound once.
const getUpsertQuery = definePreparedQuery((executor, table: RecordTable) =>
  executor
    .insert(table)
    .values(mapColumns(table, name => sql.placeholder(name)))
    .onConflictDoUpdate({
      target: table.id,
      set: mapColumns(
        table,
        name => sql`excluded.${sql.identifier(toSnakeCase(name))}`,
      ),
    }),
);

export async function replaceRow<Table extends RecordTable>(
  transaction: Executor,
  table: Table,
  record: SyncedRecord,
  derivedColumns: Omit<Table['$inferSelect'], 'id' | 'deleted' | 'record'>,
): Promise<void> {
  const { id, deleted } = record;
  await getUpsertQuery(transaction, table).run({
    id,
    deleted,
    ...derivedColumns,
    record,
  });
}

function mapColumns<Value>(
  table: RecordTable,
  buildValue: (columnName: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map(name => [name, buildValue(name)]),
  );
}

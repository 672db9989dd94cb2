import { eq, sql } from 'drizzle-orm';

import type { Entity, RecordByEntity } from '../../domain/entities/records';
import { RecordNotFoundError } from '../../domain/errors';
import type { Executor } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import * as tables from '../recordTables';

export const TABLE_BY_ENTITY = {
  branding: tables.branding,
  vehicle: tables.vehicles,
  zone: tables.zones,
  equipmentItem: tables.equipmentItems,
  renter: tables.renters,
  rental: tables.rentals,
  report: tables.reports,
  addendum: tables.addenda,
} satisfies Record<Entity, unknown>;

const getRecordQuery = definePreparedQuery((executor, entity: Entity) => {
  const table = TABLE_BY_ENTITY[entity];
  return executor
    .select({ record: table.record })
    .from(table)
    .where(eq(table.id, sql.placeholder('id')));
});

/** Returns the stored version of a record, which may be a tombstone. */
export async function findRecord<E extends Entity>(
  executor: Executor,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const [row] = await getRecordQuery(executor, entity).all({ id });
  // TypeScript cannot relate the selected table to `E`.
  return row ? (row.record as RecordByEntity[E]) : null;
}

export async function getRecord<E extends Entity>(
  executor: Executor,
  entity: E,
  id: string,
): Promise<RecordByEntity[E]> {
  const record = await findRecord(executor, entity, id);
  if (!record) {
    throw new RecordNotFoundError(entity, id);
  }
  return record;
}

import { eq } from 'drizzle-orm';

import type { Entity, RecordByEntity } from '../../domain/entities/records';
import { RecordNotFoundError } from '../../domain/errors';
import type { Executor } from '../database';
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

/** Returns the stored version of a record, which may be a tombstone. */
export async function findRecord<E extends Entity>(
  executor: Executor,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const table: (typeof TABLE_BY_ENTITY)[Entity] = TABLE_BY_ENTITY[entity];
  const [row] = await executor
    .select({ record: table.record })
    .from(table)
    .where(eq(table.id, id));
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

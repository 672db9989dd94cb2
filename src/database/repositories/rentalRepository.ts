import {
  and,
  asc,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Rental, RentalStatus } from '../../domain/entities/rental';
import type {
  PageRequest,
  RentalFilter,
  RentalSummary,
} from '../../domain/summaries';
import type { Executor } from '../database';
import { rentals, renters, vehicles } from '../recordTables';
import { vehicleCover } from './sqlFragments';

/** Planned or active rentals are listed soonest first, and all other lists newest first. */
export function listRentalSummaries(
  executor: Executor,
  filter: RentalFilter,
  { offset, limit }: PageRequest,
): Promise<RentalSummary[]> {
  return selectSummaries(executor, buildCondition(filter))
    .orderBy(...getOrder(filter.status))
    .limit(limit)
    .offset(offset);
}

export function countRentals(
  executor: Executor,
  filter: RentalFilter,
): Promise<number> {
  return executor.$count(rentals, buildCondition(filter));
}

export async function findRentalSummary(
  executor: Executor,
  rentalId: string,
): Promise<RentalSummary | null> {
  const [summary] = await selectSummaries(
    executor,
    and(eq(rentals.id, rentalId), isNotNull(rentals.status)),
  );
  return summary ?? null;
}

/** Lists the rentals whose next handover is in `[from, until)`, soonest first. */
export function listRentalsDue(
  executor: Executor,
  { from, until }: { from?: string; until?: string },
  limit: number,
): Promise<RentalSummary[]> {
  const condition = and(
    from ? gte(rentals.dueAt, from) : isNotNull(rentals.dueAt),
    until ? lt(rentals.dueAt, until) : undefined,
  );
  return selectSummaries(executor, condition)
    .orderBy(rentals.dueAt)
    .limit(limit);
}

/** Lists the vehicle's other planned or active rentals that overlap the period. */
export function listOverlappingRentals(
  executor: Executor,
  {
    vehicleId,
    startAt,
    endAt,
  }: Pick<Rental, 'vehicleId' | 'startAt' | 'endAt'>,
  excludedRentalId = '',
): Promise<RentalSummary[]> {
  return selectSummaries(
    executor,
    and(
      eq(rentals.vehicleId, vehicleId),
      isNotNull(rentals.dueAt),
      lt(rentals.startAt, endAt),
      gt(rentals.endAt, startAt),
      ne(rentals.id, excludedRentalId),
    ),
  );
}

function selectSummaries(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      rental: rentals.record,
      status: sql<RentalStatus>`${rentals.status}`,
      vehicle: vehicles.record,
      renter: renters.record,
      cover: vehicleCover,
    })
    .from(rentals)
    .leftJoin(vehicles, eq(vehicles.id, rentals.vehicleId))
    .leftJoin(renters, eq(renters.id, rentals.renterId))
    .where(condition);
}

function buildCondition({
  status,
  vehicleId,
  renterId,
}: RentalFilter): SQL | undefined {
  return and(
    status ? eq(rentals.status, status) : isNotNull(rentals.status),
    vehicleId ? eq(rentals.vehicleId, vehicleId) : undefined,
    renterId ? eq(rentals.renterId, renterId) : undefined,
  );
}

/** With a status, each order follows the index `rentals_by_status`. */
function getOrder(status: RentalStatus | undefined): SQL[] {
  if (status === 'planned' || status === 'active') {
    return [asc(rentals.dueAt)];
  }
  return status
    ? [desc(rentals.dueAt), desc(rentals.startAt)]
    : [desc(rentals.startAt)];
}

import { and, eq, sql } from 'drizzle-orm';

import type { PageRequest, RenterSummary } from '../../domain/summaries';
import type { Executor } from '../database';
import { renters } from '../recordTables';
import { containsTerm } from './sqlFragments';

const rentalCount = sql<number>`(
  SELECT count(*) FROM rentals
  WHERE rentals.renter_id = renters.id AND rentals.status IS NOT NULL
)`;
const isVisible = sql`(NOT renters.deleted OR ${rentalCount} > 0)`;
const summaryColumns = { renter: renters.record, rentalCount };

export function listRenterSummaries(
  executor: Executor,
  searchTerm: string,
  { offset, limit }: PageRequest,
): Promise<RenterSummary[]> {
  return executor
    .select(summaryColumns)
    .from(renters)
    .where(and(containsTerm(renters.searchText, searchTerm), isVisible))
    .orderBy(renters.searchName, renters.id)
    .limit(limit)
    .offset(offset);
}

export async function findRenterSummary(
  executor: Executor,
  renterId: string,
): Promise<RenterSummary | null> {
  const [summary] = await executor
    .select(summaryColumns)
    .from(renters)
    .where(and(eq(renters.id, renterId), isVisible));
  return summary ?? null;
}

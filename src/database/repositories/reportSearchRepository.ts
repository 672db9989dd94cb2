import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  PageRequest,
  ReportFilter,
  ReportSummary,
} from '../../domain/summaries';
import { normaliseSearchText } from '../../domain/text';
import type { Executor } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { reports } from '../recordTables';
import { containsTerm } from './sqlFragments';

const TRIGRAM_LENGTH = 3;

/** An FTS5 table. drizzle-kit cannot declare one, so a custom migration creates it. */
const reportSearch = sqliteTable('report_search', {
  rowid: integer().notNull(),
  searchText: text().notNull(),
});

const getEntryDeleteQuery = definePreparedQuery(executor =>
  executor
    .delete(reportSearch)
    .where(
      eq(
        reportSearch.rowid,
        sql`(SELECT sort_key FROM reports WHERE id = ${sql.placeholder('reportId')})`,
      ),
    ),
);

const getEntryInsertQuery = definePreparedQuery(executor =>
  executor.insert(reportSearch).values({
    // op-sqlite binds an integer beyond 32 bits as a double.
    rowid: sql`CAST(${sql.placeholder('sortKey')} AS INTEGER)`,
    searchText: sql.placeholder('searchText'),
  }),
);

/** Call this before the report's row changes, because the row holds the entry's key. */
export async function deleteSearchEntry(
  transaction: Executor,
  reportId: string,
): Promise<void> {
  await getEntryDeleteQuery(transaction).run({ reportId });
}

export async function insertSearchEntry(
  transaction: Executor,
  sortKey: number,
  searchText: string,
): Promise<void> {
  await getEntryInsertQuery(transaction).run({ sortKey, searchText });
}

/** Newest first. */
export async function searchReportSummaries(
  executor: Executor,
  filter: ReportFilter,
  { offset, limit }: PageRequest,
): Promise<ReportSummary[]> {
  const searchTerm = normaliseSearchText(filter.searchTerm ?? '');
  const selection = executor.select({ summary: reports.summary });
  // Ordering by the index's own rowid lets SQLite stop after `limit` matches.
  const query =
    searchTerm === ''
      ? selection
          .from(reports)
          .where(buildCondition(filter))
          .orderBy(desc(reports.sortKey))
      : selection
          .from(reportSearch)
          .innerJoin(reports, eq(reports.sortKey, reportSearch.rowid))
          .where(and(matchesTerm(searchTerm), buildCondition(filter)))
          .orderBy(desc(reportSearch.rowid));

  const rows = await query.limit(limit).offset(offset);
  return rows.map(row => row.summary);
}

function matchesTerm(searchTerm: string): SQL {
  if (Array.from(searchTerm).length < TRIGRAM_LENGTH) {
    return containsTerm(reportSearch.searchText, searchTerm);
  }
  const phrase = `"${searchTerm.replaceAll('"', '""')}"`;
  return sql`${reportSearch} MATCH ${phrase}`;
}

function buildCondition(filter: ReportFilter): SQL | undefined {
  const { vehicleId, renterId, type, fromDate, toDate } = filter;
  return and(
    eq(reports.deleted, false),
    vehicleId ? eq(reports.vehicleId, vehicleId) : undefined,
    renterId ? eq(reports.renterId, renterId) : undefined,
    type ? eq(reports.type, type) : undefined,
    fromDate ? gte(reports.localDate, fromDate) : undefined,
    toDate ? lte(reports.localDate, toDate) : undefined,
  );
}

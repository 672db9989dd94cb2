import { and, between, eq, max, ne, sql } from 'drizzle-orm';

import type { Report } from '../../domain/entities/report';
import { getOdometerInForce } from '../../domain/odometer';
import {
  getInspection,
  summariseReport,
  type ReportParties,
} from '../../domain/summaries';
import { toLocalDate } from '../../domain/time';
import type { Executor } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { rentals, reports } from '../recordTables';
import { listAddenda } from './addendumRepository';
import { findReceivedAt, getEffectiveTime } from './receiptRepository';
import { findRecord } from './recordRepository';
import { replaceRow } from './replaceRow';
import { deleteSearchEntry, insertSearchEntry } from './reportSearchRepository';
import { buildSearchText } from './sqlFragments';

const SORT_KEYS_PER_MILLISECOND = 1000;

type RentalIdColumn = 'id' | 'vehicleId' | 'renterId';

const getDraftsQuery = definePreparedQuery((executor, column: RentalIdColumn) =>
  executor
    .select({ record: reports.record })
    .from(reports)
    .innerJoin(rentals, eq(rentals.id, reports.rentalId))
    .where(
      and(
        eq(reports.status, 'draft'),
        eq(reports.deleted, false),
        eq(rentals[column], sql.placeholder('id')),
      ),
    ),
);

const getUsedSortKeyQuery = definePreparedQuery(executor =>
  executor
    .select({ usedKey: max(reports.sortKey) })
    .from(reports)
    .where(
      and(
        between(
          reports.sortKey,
          sql.placeholder('firstKey'),
          sql.placeholder('lastKey'),
        ),
        ne(reports.id, sql.placeholder('id')),
      ),
    ),
);

/** Stores `report` with its summary and its entry in the search index. */
export async function writeReportRow(
  transaction: Executor,
  report: Report,
): Promise<void> {
  const parties = await findParties(transaction, report);
  const summary = summariseReport(report, parties);
  const receivedAt = await findReceivedAt(transaction, report.id);

  await deleteSearchEntry(transaction, report.id);
  const sortKey = await allocateSortKey(transaction, report);
  await replaceRow(transaction, reports, report, {
    sortKey,
    rentalId: report.rentalId,
    vehicleId: parties.vehicle?.id ?? null,
    renterId: parties.renter?.id ?? null,
    type: report.type,
    status: report.status,
    localDate: toLocalDate(summary.startedAt, summary.utcOffsetMinutes),
    signedAt: summary.signedAt,
    effectiveAt: getEffectiveTime(summary.signedAt, receivedAt),
    odometerKm: await findOdometerInForce(transaction, report),
    needsPdf: needsPdf(report),
    needsSending: report.status !== 'draft' && report.sentAt === null,
    summary,
  });
  await insertSearchEntry(
    transaction,
    sortKey,
    buildReportSearchText(report, parties),
  );
}

/** A draft shows its rental's current vehicle and renter, so it follows their changes. */
export async function refreshDraftRows(
  transaction: Executor,
  rentalColumn: RentalIdColumn,
  id: string,
): Promise<void> {
  const drafts = await getDraftsQuery(transaction, rentalColumn).all({ id });
  for (const { record } of drafts) {
    await writeReportRow(transaction, record);
  }
}

async function findParties(
  executor: Executor,
  report: Report,
): Promise<ReportParties> {
  if (report.status !== 'draft') {
    return report.signedContent;
  }
  const rental = await findRecord(executor, 'rental', report.rentalId);
  return {
    vehicle:
      rental && (await findRecord(executor, 'vehicle', rental.vehicleId)),
    renter: rental && (await findRecord(executor, 'renter', rental.renterId)),
  };
}

/** Returns a key that no other report uses, in the range of this report's start time. */
async function allocateSortKey(
  executor: Executor,
  report: Report,
): Promise<number> {
  const firstKey =
    Date.parse(getInspection(report).startedAt) * SORT_KEYS_PER_MILLISECOND;
  const lastKey = firstKey + SORT_KEYS_PER_MILLISECOND - 1;
  const [row] = await getUsedSortKeyQuery(executor).all({
    firstKey,
    lastKey,
    id: report.id,
  });
  return (row?.usedKey ?? firstKey - 1) + 1;
}

async function findOdometerInForce(
  executor: Executor,
  report: Report,
): Promise<number | null> {
  return report.status === 'draft'
    ? null
    : getOdometerInForce(report, await listAddenda(executor, report.id));
}

function needsPdf(report: Report): boolean {
  return (
    report.status !== 'draft' &&
    (report.pdfMediaId === null ||
      (report.type === 'checkout' && report.diffPdfMediaId === null))
  );
}

function buildReportSearchText(
  report: Report,
  { vehicle, renter }: ReportParties,
): string {
  const { zoneEntries, remarks, renterComment } = getInspection(report);
  return buildSearchText([
    vehicle?.plate,
    vehicle?.name,
    renter?.fullName,
    ...zoneEntries.map(entry => entry.note),
    remarks,
    renterComment,
  ]);
}

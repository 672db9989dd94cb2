import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import {
  isSignedReport,
  type Report,
  type SignedReport,
} from '../../domain/entities/report';
import { assertRule } from '../../domain/errors';
import type { ReportSummary } from '../../domain/summaries';
import type { Executor } from '../database';
import { reports } from '../recordTables';
import { getRecord } from './recordRepository';

export async function getSignedReport(
  executor: Executor,
  reportId: string,
): Promise<SignedReport> {
  const report = await getRecord(executor, 'report', reportId);
  assertRule(
    isSignedReport(report),
    'reportNotSigned',
    `report ${reportId} is a draft`,
  );
  return report;
}

/** Lists a rental's drafts, then its signed reports in signing order. */
export async function listRentalReports(
  executor: Executor,
  rentalId: string,
): Promise<Report[]> {
  const rows = await executor
    .select({ record: reports.record })
    .from(reports)
    .where(and(eq(reports.rentalId, rentalId), eq(reports.deleted, false)))
    .orderBy(reports.signedAt, reports.id);
  return rows.map(row => row.record);
}

/** A rental is unfinished while it has a handover to come, a draft, or a report without its PDF. */
export async function listReportsOfUnfinishedRentals(
  executor: Executor,
): Promise<Report[]> {
  const rows = await executor.select({ record: reports.record }).from(reports)
    .where(sql`NOT deleted AND rental_id IN (
      SELECT id FROM rentals WHERE status IN ('planned', 'active')
      UNION SELECT rental_id FROM reports WHERE status = 'draft' AND deleted = 0
      UNION SELECT rental_id FROM reports WHERE needs_pdf = 1
    )`);
  return rows.map(row => row.record);
}

export async function findLatestSignedReport(
  executor: Executor,
  vehicleId: string,
): Promise<SignedReport | null> {
  const rows = await executor
    .select({ record: reports.record })
    .from(reports)
    .where(
      and(eq(reports.vehicleId, vehicleId), isNotNull(reports.effectiveAt)),
    )
    .orderBy(
      desc(reports.effectiveAt),
      desc(reports.signedAt),
      desc(reports.type),
      desc(reports.id),
    )
    .limit(1);
  return rows.map(row => row.record).find(isSignedReport) ?? null;
}

export function listReportsWithDamageChanges(
  executor: Executor,
  vehicleId: string,
): Promise<SignedReport[]> {
  const hasDamageChange = sql`EXISTS (
    SELECT 1 FROM json_each(reports.summary, '$.zones')
    WHERE json_extract(value, '$.status') IN ('newDamage', 'repaired')
  )`;
  return selectSignedReports(
    executor,
    and(eq(reports.vehicleId, vehicleId), hasDamageChange),
  );
}

export function listReportsNeedingPdf(
  executor: Executor,
): Promise<SignedReport[]> {
  return selectSignedReports(executor, eq(reports.needsPdf, true));
}

export function listDraftSummaries(
  executor: Executor,
  limit: number,
): Promise<ReportSummary[]> {
  return selectSummaries(
    executor,
    and(eq(reports.status, 'draft'), eq(reports.deleted, false)),
    limit,
  );
}

export async function selectDraftIds(
  executor: Executor,
  reportIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        inArray(reports.id, reportIds),
        eq(reports.status, 'draft'),
        eq(reports.deleted, false),
      ),
    );
  return rows.map(row => row.id);
}

export function listUnsentSummaries(
  executor: Executor,
  limit: number,
): Promise<ReportSummary[]> {
  return selectSummaries(executor, eq(reports.needsSending, true), limit);
}

export async function hasSignedReport(executor: Executor): Promise<boolean> {
  const summaries = await selectSummaries(
    executor,
    isNotNull(reports.signedAt),
    1,
  );
  return summaries.length > 0;
}

async function selectSummaries(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<ReportSummary[]> {
  const rows = await executor
    .select({ summary: reports.summary })
    .from(reports)
    .where(condition)
    .orderBy(desc(reports.sortKey))
    .limit(limit);
  return rows.map(row => row.summary);
}

async function selectSignedReports(
  executor: Executor,
  condition: SQL | undefined,
): Promise<SignedReport[]> {
  const rows = await executor
    .select({ record: reports.record })
    .from(reports)
    .where(condition)
    .orderBy(reports.signedAt, reports.type);
  return rows.map(row => row.record).filter(isSignedReport);
}

import { eq } from 'drizzle-orm';

import type { SignedRecord } from '../../domain/entities/records';
import { isSignedReport } from '../../domain/entities/report';
import type { Executor } from '../database';
import { rentals } from '../recordTables';
import { listAddenda } from './addendumRepository';
import { listRentalReports } from './reportRepository';

/** Lists a rental's signed reports in signing order, each followed by its addenda. */
export async function listSignedRentalRecords(
  executor: Executor,
  rentalId: string,
): Promise<SignedRecord[]> {
  const reports = await listRentalReports(executor, rentalId);
  const records: SignedRecord[] = [];
  for (const report of reports.filter(isSignedReport)) {
    records.push(report, ...(await listAddenda(executor, report.id)));
  }
  return records;
}

export async function listClosedRentalIds(
  executor: Executor,
): Promise<string[]> {
  const rows = await executor
    .select({ id: rentals.id })
    .from(rentals)
    .where(eq(rentals.status, 'closed'));
  return rows.map(row => row.id);
}

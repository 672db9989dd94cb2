import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';

import type { Addendum, AddendumDraft } from '../../domain/entities/addendum';
import type { SignedReport } from '../../domain/entities/report';
import type { Executor } from '../database';
import { addendumDrafts } from '../localTables';
import { definePreparedQuery } from '../preparedQuery';
import { addenda } from '../recordTables';

const getReportAddendaQuery = definePreparedQuery(executor =>
  buildAddendaQuery(
    executor,
    eq(addenda.reportId, sql.placeholder('reportId')),
  ),
);

/** Oldest first. */
export async function listAddenda(
  executor: Executor,
  reportId: string,
): Promise<Addendum[]> {
  const rows = await getReportAddendaQuery(executor).all({ reportId });
  return rows.map(row => row.record);
}

/** Lists the addenda to `report`, and those signed after it to the vehicle's other reports. */
export function listAddendaSince(
  executor: Executor,
  { id, signedContent: { vehicle, signedAt } }: SignedReport,
): Promise<Addendum[]> {
  return selectAddenda(
    executor,
    or(
      eq(addenda.reportId, id),
      and(eq(addenda.vehicleId, vehicle.id), gt(addenda.signedAt, signedAt)),
    ),
  );
}

export function listVehicleAddenda(
  executor: Executor,
  vehicleId: string,
): Promise<Addendum[]> {
  return selectAddenda(executor, eq(addenda.vehicleId, vehicleId));
}

export function listAddendaNeedingPdf(executor: Executor): Promise<Addendum[]> {
  return selectAddenda(executor, eq(addenda.needsPdf, true));
}

export async function findAddendumDraft(
  executor: Executor,
  reportId: string,
): Promise<AddendumDraft | null> {
  const [row] = await executor
    .select()
    .from(addendumDrafts)
    .where(eq(addendumDrafts.reportId, reportId));
  return row?.draft ?? null;
}

export async function listAddendumDrafts(
  executor: Executor,
): Promise<AddendumDraft[]> {
  const rows = await executor.select().from(addendumDrafts);
  return rows.map(row => row.draft);
}

export async function writeAddendumDraft(
  transaction: Executor,
  reportId: string,
  draft: AddendumDraft,
): Promise<void> {
  await transaction
    .insert(addendumDrafts)
    .values({ reportId, draft })
    .onConflictDoUpdate({ target: addendumDrafts.reportId, set: { draft } });
}

export async function deleteAddendumDraft(
  transaction: Executor,
  reportId: string,
): Promise<void> {
  await transaction
    .delete(addendumDrafts)
    .where(eq(addendumDrafts.reportId, reportId));
}

async function selectAddenda(
  executor: Executor,
  condition: SQL | undefined,
): Promise<Addendum[]> {
  const rows = await buildAddendaQuery(executor, condition);
  return rows.map(row => row.record);
}

function buildAddendaQuery(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({ record: addenda.record })
    .from(addenda)
    .where(condition)
    .orderBy(addenda.signedAt, addenda.id);
}

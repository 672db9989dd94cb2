import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../database';
import { receipts } from '../localTables';
import { reports } from '../recordTables';

export async function findReceivedAt(
  executor: Executor,
  recordId: string,
): Promise<string | null> {
  const [row] = await executor
    .select()
    .from(receipts)
    .where(eq(receipts.recordId, recordId));
  return row?.receivedAt ?? null;
}

export async function writeReceivedAt(
  transaction: Executor,
  recordId: string,
  receivedAt: string,
): Promise<void> {
  await transaction
    .insert(receipts)
    .values({ recordId, receivedAt })
    .onConflictDoUpdate({ target: receipts.recordId, set: { receivedAt } });
  await refreshEffectiveTime(transaction, recordId);
}

/**
 * A report cannot be signed after the server received it. Without this cap, one
 * from a phone whose clock is ahead would hide the vehicle's later damage.
 */
export async function refreshEffectiveTime(
  transaction: Executor,
  reportId: string,
): Promise<void> {
  const receivedAt = sql`(SELECT received_at FROM receipts WHERE record_id = ${reportId})`;
  await transaction
    .update(reports)
    .set({
      effectiveAt: sql`min(signed_at, coalesce(${receivedAt}, signed_at))`,
    })
    .where(eq(reports.id, reportId));
}

export async function deleteAllReceipts(transaction: Executor): Promise<void> {
  await transaction.delete(receipts);
}

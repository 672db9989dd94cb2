import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../database';
import { receipts } from '../localTables';
import { definePreparedQuery } from '../preparedQuery';
import { reports } from '../recordTables';

const getReceiptQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(receipts)
    .where(eq(receipts.recordId, sql.placeholder('recordId'))),
);

const getReceiptUpsertQuery = definePreparedQuery(executor =>
  executor
    .insert(receipts)
    .values({
      recordId: sql.placeholder('recordId'),
      receivedAt: sql.placeholder('receivedAt'),
    })
    .onConflictDoUpdate({
      target: receipts.recordId,
      set: { receivedAt: sql`excluded.received_at` },
    }),
);

const getSigningTimeQuery = definePreparedQuery(executor =>
  executor
    .select({ signedAt: reports.signedAt })
    .from(reports)
    .where(eq(reports.id, sql.placeholder('recordId'))),
);

export async function findReceivedAt(
  executor: Executor,
  recordId: string,
): Promise<string | null> {
  const [row] = await getReceiptQuery(executor).all({ recordId });
  return row?.receivedAt ?? null;
}

export async function writeReceivedAt(
  transaction: Executor,
  recordId: string,
  receivedAt: string,
): Promise<void> {
  await getReceiptUpsertQuery(transaction).run({ recordId, receivedAt });
  const [report] = await getSigningTimeQuery(transaction).all({ recordId });
  if (report) {
    await transaction
      .update(reports)
      .set({ effectiveAt: getEffectiveTime(report.signedAt, receivedAt) })
      .where(eq(reports.id, recordId));
  }
}

/**
 * A report cannot be signed after the server received it. Without this cap, one
 * from a phone whose clock is ahead would hide the vehicle's later damage.
 */
export function getEffectiveTime(
  signedAt: string | null,
  receivedAt: string | null,
): string | null {
  return signedAt && receivedAt && receivedAt < signedAt
    ? receivedAt
    : signedAt;
}

export async function deleteAllReceipts(transaction: Executor): Promise<void> {
  await transaction.delete(receipts);
}

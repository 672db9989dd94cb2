import { eq } from 'drizzle-orm';

import type { Executor } from '../database';
import { receipts } from '../localTables';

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
}

export async function deleteAllReceipts(transaction: Executor): Promise<void> {
  await transaction.delete(receipts);
}

import { eq } from 'drizzle-orm';

import type { Executor } from '../database';
import { localSettings } from '../localTables';

export async function findLocalSetting(
  executor: Executor,
  key: string,
): Promise<string | null> {
  const [row] = await executor
    .select()
    .from(localSettings)
    .where(eq(localSettings.key, key));
  return row?.value ?? null;
}

export async function writeLocalSetting(
  transaction: Executor,
  key: string,
  value: string,
): Promise<void> {
  await transaction
    .insert(localSettings)
    .values({ key, value })
    .onConflictDoUpdate({ target: localSettings.key, set: { value } });
}

export async function deleteLocalSetting(
  transaction: Executor,
  key: string,
): Promise<void> {
  await transaction.delete(localSettings).where(eq(localSettings.key, key));
}

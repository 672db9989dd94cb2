import { sql } from 'drizzle-orm';

import type { Executor } from './database';

export async function getDatabaseByteCount(
  executor: Executor,
): Promise<number> {
  const [row] = await executor.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count, pragma_page_size`,
  );
  return row?.[0] ?? 0;
}

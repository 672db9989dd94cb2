import { sql } from 'drizzle-orm';

import type { Executor } from '../database';
import { addendumDrafts, syncOps } from '../localTables';
import { TABLE_BY_ENTITY } from './recordRepository';

/**
 * Searches the whole JSON of each addendum draft and each queued record or
 * tombstone, so no field that holds `mediaId` can be overlooked.
 */
export async function hasUnsyncedReference(
  executor: Executor,
  mediaId: string,
): Promise<boolean> {
  const selections = [
    sql`SELECT draft AS json FROM ${addendumDrafts}`,
    ...Object.entries(TABLE_BY_ENTITY).map(
      ([entity, table]) => sql`
        SELECT record FROM ${table}
        WHERE id IN (SELECT entity_id FROM ${syncOps} WHERE entity = ${entity})`,
    ),
  ];
  const rows = await executor.values(sql`
    SELECT 1 FROM (${sql.join(selections, sql` UNION ALL `)})
    WHERE instr(json, ${mediaId}) > 0 LIMIT 1`);
  return rows.length > 0;
}

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  mediaReferenceSchema,
  type MediaReference,
} from '../../domain/entities/fields';
import { normaliseSearchText } from '../../domain/text';

/** A search term has no line break, so a match never spans two values. */
export function buildSearchText(values: (string | null | undefined)[]): string {
  return values
    .flatMap(value => (value ? normaliseSearchText(value) : []))
    .join('\n');
}

/** `instr` treats `%` and `_` as ordinary characters, and matches an empty term. */
export function containsTerm(column: SQLWrapper, searchTerm: string): SQL {
  return sql`instr(${column}, ${normaliseSearchText(searchTerm)}) > 0`;
}

/** The cover of the latest signed report of the row in `vehicles`. */
export const vehicleCover: SQL<MediaReference | null> = sql`(
  SELECT json_extract(reports.summary, '$.cover') FROM reports
  WHERE reports.vehicle_id = vehicles.id AND reports.effective_at IS NOT NULL
  ORDER BY reports.effective_at DESC, reports.signed_at DESC,
    reports.type DESC, reports.id DESC
  LIMIT 1
)`.mapWith((json: string) => mediaReferenceSchema.parse(JSON.parse(json)));

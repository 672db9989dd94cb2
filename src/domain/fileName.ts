import type { SignedRecord } from './entities/records';
import { removeAccents } from './text';
import { toLocalDate } from './time';

/** Joins `parts` with hyphens, keeping only letters and digits, so user text cannot form a path. */
export function buildFileName(parts: string[], extension: string): string {
  const words = removeAccents(parts.join(' ')).match(/[A-Za-z0-9]+/g);
  return `${words?.join('-') ?? 'Vanproof'}.${extension}`;
}

/** The plate and the local date of signing, which follow the title in a document's file name. */
export function listRecordNameParts({ signedContent }: SignedRecord): string[] {
  const { vehicle, signedAt, utcOffsetMinutes } = signedContent;
  return [vehicle.plate, toLocalDate(signedAt, utcOffsetMinutes)];
}

import type { Language } from '../domain/entities/fields';
import type { SignedRecord } from '../domain/entities/records';
import type { ZoneRegion } from '../domain/entities/vehicle';

export type DocumentKind =
  'checkin' | 'checkout' | 'differential' | 'addendum' | 'evidence';

/** The translated text that services write into records, file names and mail. */
export interface Texts {
  getDefaultZoneName(region: ZoneRegion, language: Language): string;
  getDefaultLegalNotices(language: Language): string;
  getDocumentTitle(kind: DocumentKind, language: Language): string;
  buildMail(record: SignedRecord): { subject: string; body: string };
}

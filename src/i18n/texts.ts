import type { Language } from '../domain/entities/fields';
import type { SignedRecord } from '../domain/entities/records';
import type { ZoneRegion } from '../domain/entities/vehicle';
import { collapseWhitespace } from '../domain/text';
import { formatTimestamp } from './dateFormat';
import { getTranslator } from './index';

const DOCUMENT_TITLE_KEYS = {
  checkin: 'domain.reportType.checkin',
  checkout: 'domain.reportType.checkout',
  differential: 'domain.comparison',
  addendum: 'domain.addendum',
  evidence: 'mail.evidence',
} as const;

function getDefaultZoneName(region: ZoneRegion, language: Language): string {
  return getTranslator(language)(`domain.zone.${region}`);
}

function getDefaultLegalNotices(language: Language): string {
  return getTranslator(language)('domain.defaultLegalNotices');
}

function getDocumentTitle(
  kind: keyof typeof DOCUMENT_TITLE_KEYS,
  language: Language,
): string {
  return getTranslator(language)(DOCUMENT_TITLE_KEYS[kind]);
}

function buildMail(record: SignedRecord): { subject: string; body: string } {
  const content = record.signedContent;
  const { language, vehicle, renter, branding } = content;
  const t = getTranslator(language);
  const kind = 'type' in record ? record.type : 'addendum';

  const subject = t('mail.subject', {
    document: getDocumentTitle(kind, language),
    vehicle: vehicle.name,
    plate: vehicle.plate,
  });
  const paragraphs = [
    t('mail.greeting', { name: renter.fullName }),
    t(`mail.body.${kind}`, {
      vehicle: vehicle.name,
      date: formatTimestamp(content.signedAt, 'date', content),
    }),
    `${branding.companyName}\n${branding.contactText}`.trim(),
  ];
  return {
    subject: collapseWhitespace(subject),
    body: paragraphs.join('\n\n').trim(),
  };
}

/** Implements `Texts` for the services. */
export const texts = {
  getDefaultZoneName,
  getDefaultLegalNotices,
  getDocumentTitle,
  buildMail,
};

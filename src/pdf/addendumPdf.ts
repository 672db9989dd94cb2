import type { Addendum, AddendumContent } from '../domain/entities/addendum';
import { formatTimestamp } from '../i18n/dateFormat';
import { translateZoneName } from '../i18n/domainText';
import { describeAddendumSubject } from '../i18n/identityText';
import { formatKilometres } from '../i18n/numberFormat';
import type { Section } from './layout/sections';
import { buildParagraphs, buildText } from './layout/text';
import { buildEvidenceSection, buildFooterText } from './parts/evidence';
import { buildHeadings } from './parts/headings';
import { buildIdentitySection } from './parts/identityCards';
import { buildPageHeaders } from './parts/pageHeaders';
import { buildPhotoRows, LARGE_PHOTO_SIZE } from './parts/photoRows';
import { buildReadingsSection, type Reading } from './parts/readingCards';
import { buildSignatureCards } from './parts/signatures';
import { ZONE_STATUS_APPEARANCES } from './parts/status';
import {
  assemblePdf,
  createPdfContext,
  type PdfContext,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

export function buildAddendumPdf(
  addendum: Addendum,
  images: PdfImages,
): PdfDocument {
  const content = addendum.signedContent;
  const { branding, report, vehicle } = content;
  const context = createPdfContext(content, images);
  const { t } = context;
  const title = t('domain.addendum');
  const subtitle = formatTimestamp(content.signedAt, 'dateTime', context);
  const signers = [
    { role: t('pdf.addendum.author'), signature: content.signature },
  ];
  const records = [
    { title, record: addendum },
    { title: t(`pdf.title.${report.type}`), record: report },
  ];
  const photos = content.photos.map((photo, index) => ({
    photo,
    title: t('pdf.addendum.photo', { photoNumber: index + 1 }),
  }));

  return assemblePdf(
    {
      ...buildPageHeaders(
        { branding, title, subtitle, plate: vehicle.plate },
        context,
      ),
      sections: [
        buildIntroductionSection(content, context),
        buildIdentitySection(content, null, context),
        buildCorrectionSection(content, context),
        buildFindingsSection(content, context),
        buildEvidenceSection({ records, photos, signers }, context),
      ],
      signatures: buildSignatureCards(signers, context),
      footerText: buildFooterText(addendum, context),
    },
    context,
  );
}

function buildIntroductionSection(
  { report }: AddendumContent,
  context: PdfContext,
): Section {
  const { t } = context;
  return {
    content: [
      buildText(describeAddendumSubject(report, context), 'strong'),
      buildText(t('pdf.addendum.scope'), 'detail'),
    ],
  };
}

function buildCorrectionSection(
  { odometerCorrection }: AddendumContent,
  { t, language }: PdfContext,
): Section {
  if (!odometerCorrection) {
    return { content: [] };
  }
  const { previousKm, correctedKm, correctedDistanceKm } = odometerCorrection;
  const readings: Reading[] = [
    {
      label: t('pdf.addendum.previousReading'),
      value: formatKilometres(previousKm, language),
      detail: t('pdf.addendum.replaced'),
      tone: 'muted',
    },
    {
      label: t('pdf.addendum.correctedReading'),
      value: formatKilometres(correctedKm, language),
      detail: t('pdf.addendum.inForce'),
    },
  ];
  if (correctedDistanceKm !== null) {
    readings.push({
      label: t('pdf.distanceDriven'),
      value: formatKilometres(correctedDistanceKm, language),
      detail: t('pdf.addendum.afterCorrection'),
    });
  }
  return buildReadingsSection(readings);
}

function buildFindingsSection(
  { damagedZone, text, photos }: AddendumContent,
  context: PdfContext,
): Section {
  const { t, language } = context;
  const headings = damagedZone
    ? buildHeadings(
        translateZoneName(damagedZone.zoneNameSnapshot, language),
        context,
        {
          status: {
            ...ZONE_STATUS_APPEARANCES.newDamage,
            text: t('pdf.addendum.damage'),
          },
        },
      )
    : buildHeadings(t('pdf.addendum.findings'), context);
  return {
    ...headings,
    content: [
      buildParagraphs(text, 'body'),
      buildPhotoRows(
        photos.map(photo => ({ photo })),
        LARGE_PHOTO_SIZE,
        context,
      ),
    ],
  };
}

import { listComparedSubjects } from '../domain/comparedSubjects';
import { compareReports, isZoneChanged } from '../domain/comparison';
import type { Photo } from '../domain/entities/photo';
import type { SignedContent, SignedReport } from '../domain/entities/report';
import { joinParts } from '../domain/text';
import { formatTimestamp } from '../i18n/dateFormat';
import { getPhotoSubject } from '../i18n/entryText';
import { describeLocation } from '../i18n/identityText';
import { listReportSigners } from '../i18n/signatureText';
import { buildChangedZoneSection } from './differential/changedZones';
import {
  buildEquipmentChangesSection,
  buildLevelChangesSection,
} from './differential/changeTables';
import {
  buildOtherPhotosSection,
  buildUnchangedZonesSection,
} from './differential/photoTables';
import { buildDifferenceSection } from './differential/readings';
import { pairSections, type Section } from './layout/sections';
import { buildEvidenceSection, buildFooterText } from './parts/evidence';
import { buildIdentitySection } from './parts/identityCards';
import { buildOdometerCorrectionSection } from './parts/odometerCorrection';
import { buildPageHeaders } from './parts/pageHeaders';
import { buildSettlementSection } from './parts/settlement';
import {
  buildDeclarationSection,
  buildRenterCommentSection,
  buildSignatureCards,
} from './parts/signatures';
import { buildLegalSections, buildTextSection } from './parts/titledSections';
import {
  assemblePdf,
  createPdfContext,
  type PdfContext,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

/** Uses the check-out's language, branding and signatures. */
export function buildDifferentialPdf(
  checkin: SignedReport,
  checkout: SignedReport,
  images: PdfImages,
): PdfDocument {
  const content = checkout.signedContent;
  const context = createPdfContext(content, images);
  const header = {
    branding: content.branding,
    title: context.t('domain.comparison'),
    subtitle: describePeriod(checkin.signedContent, content, context),
    plate: content.vehicle.plate,
  };
  return assemblePdf(
    {
      ...buildPageHeaders(header, context),
      sections: [
        ...buildComparisonSections(checkin.signedContent, content, context),
        ...buildLegalSections(content, context),
        buildDifferentialEvidence(checkin, checkout, context),
      ],
      signatures: buildSignatureCards(
        listReportSigners(content, context),
        context,
      ),
      footerText: buildFooterText(checkout, context),
    },
    context,
  );
}

/** Lists the photos that `buildDifferentialPdf` prints: zones, changed equipment and dashboards. */
export function listDifferentialPhotos(
  checkin: SignedContent,
  checkout: SignedContent,
): Photo[] {
  const { zones, changedEquipment, dashboard } = listComparedSubjects(
    compareReports(checkin, checkout),
    checkin,
    checkout,
  );
  return [...zones, ...changedEquipment, dashboard].flatMap(({ photos }) => [
    ...photos.before,
    ...photos.after,
  ]);
}

function buildComparisonSections(
  checkin: SignedContent,
  checkout: SignedContent,
  context: PdfContext,
): Section[] {
  const comparison = compareReports(checkin, checkout);
  const subjects = listComparedSubjects(comparison, checkin, checkout);
  return [
    buildDeclarationSection(checkout, context),
    buildIdentitySection(
      checkout,
      describeLocation(checkout, context),
      context,
    ),
    buildDifferenceSection(comparison, checkout, context),
    buildOdometerCorrectionSection(checkout, context),
    buildRenterCommentSection(checkout, context),
    ...subjects.zones
      .filter(isZoneChanged)
      .map(zone => buildChangedZoneSection(zone, context)),
    ...pairSections(
      buildEquipmentChangesSection(comparison, context),
      buildSettlementSection(checkout, context),
    ),
    buildLevelChangesSection(comparison, context),
    buildUnchangedZonesSection(
      subjects.zones.filter(zone => !isZoneChanged(zone)),
      context,
    ),
    buildOtherPhotosSection(subjects, context),
    ...[checkin, checkout].map(({ type, remarks }) =>
      buildTextSection(context.t(`pdf.remarksAt.${type}`), remarks, context),
    ),
  ];
}

function describePeriod(
  checkin: SignedContent,
  checkout: SignedContent,
  { t, language }: PdfContext,
): string {
  const formatDay = ({ startedAt, utcOffsetMinutes }: SignedContent): string =>
    formatTimestamp(startedAt, 'shortDate', { language, utcOffsetMinutes });
  const start = formatDay(checkin);
  const end = formatDay(checkout);
  return start === end ? start : t('pdf.dateRange', { start, end });
}

function buildDifferentialEvidence(
  checkin: SignedReport,
  checkout: SignedReport,
  context: PdfContext,
): Section {
  const { t } = context;
  const reports = [checkin, checkout];
  const printedPhotos = new Set(
    listDifferentialPhotos(checkin.signedContent, checkout.signedContent),
  );
  const photos = reports.flatMap(({ signedContent }) =>
    signedContent.photos
      .filter(photo => printedPhotos.has(photo))
      .map(photo => ({
        photo,
        title: joinParts([
          t(`domain.handover.${signedContent.type}`),
          getPhotoSubject(photo, signedContent, context),
        ]),
      })),
  );
  return buildEvidenceSection(
    {
      records: reports.map(record => ({
        record,
        title: t(`pdf.title.${record.type}`),
      })),
      photos,
      signers: listReportSigners(checkout.signedContent, context),
    },
    context,
  );
}

import type { SignedContent, SignedReport } from '../domain/entities/report';
import { joinParts } from '../domain/text';
import { formatTimestamp } from '../i18n/dateFormat';
import { getPhotoSubject } from '../i18n/entryText';
import { describeLocation } from '../i18n/identityText';
import { listReportSigners } from '../i18n/signatureText';
import { pairSections, type Section } from './layout/sections';
import { buildEvidenceSection, buildFooterText } from './parts/evidence';
import { buildIdentitySection } from './parts/identityCards';
import { buildOdometerCorrectionSection } from './parts/odometerCorrection';
import { buildPageHeaders } from './parts/pageHeaders';
import { buildReadingsSection } from './parts/readingCards';
import { buildRatesSection, buildSettlementSection } from './parts/settlement';
import {
  buildDeclarationSection,
  buildRenterCommentSection,
  buildSignatureCards,
} from './parts/signatures';
import { buildLegalSections, buildTextSection } from './parts/titledSections';
import { buildZoneSummarySection } from './parts/zoneSummary';
import {
  assemblePdf,
  createPdfContext,
  findPageNumber,
  type PdfContext,
  type PdfDocument,
  type PdfImages,
  type PdfLayout,
} from './pdfDocument';
import {
  buildEquipmentAlertSection,
  buildEquipmentSection,
  buildLevelsSection,
} from './report/inventory';
import {
  describeFuel,
  describeHeldDeposit,
  describeOdometer,
  describeSettledDeposit,
} from './report/readings';
import {
  buildGallerySection,
  buildNotableZoneSections,
  listReportZones,
} from './report/zones';

export function buildReportPdf(
  report: SignedReport,
  images: PdfImages,
): PdfDocument {
  const content = report.signedContent;
  const context = createPdfContext(content, images);
  const dashboardPhotos = content.photos.filter(
    photo => photo.kind === 'odometer',
  );
  const gallery = buildGallerySection(
    listReportZones(content),
    dashboardPhotos,
    context,
  );
  // The odometer card cites the gallery's page, which a first pass with any number finds.
  const dashboardPageNumber =
    dashboardPhotos.length === 0
      ? null
      : findPageNumber(buildLayout(report, gallery, 1, context), gallery);

  return assemblePdf(
    buildLayout(report, gallery, dashboardPageNumber, context),
    context,
  );
}

function buildLayout(
  report: SignedReport,
  gallery: Section,
  dashboardPageNumber: number | null,
  context: PdfContext,
): PdfLayout {
  const { t } = context;
  const content = report.signedContent;
  const { type, branding, vehicle } = content;
  const title = t(`pdf.title.${type}`);
  const subtitle = joinParts([
    t(`domain.handover.${type}`),
    formatTimestamp(content.startedAt, 'dateTime', context),
  ]);
  const zones = listReportZones(content);
  const signers = listReportSigners(content, context);
  const photos = content.photos.map(photo => ({
    photo,
    title: getPhotoSubject(photo, content, context),
  }));

  return {
    ...buildPageHeaders(
      { branding, title, subtitle, plate: vehicle.plate },
      context,
    ),
    sections: [
      buildDeclarationSection(content, context),
      buildIdentitySection(
        content,
        describeLocation(content, context),
        context,
      ),
      buildReportReadings(content, dashboardPageNumber, context),
      buildOdometerCorrectionSection(content, context),
      buildZoneSummarySection(zones, context),
      buildEquipmentAlertSection(content, context),
      buildRenterCommentSection(content, context),
      ...buildNotableZoneSections(zones, type, context),
      gallery,
      buildEquipmentSection(content, context),
      ...pairSections(
        buildLevelsSection(content, context),
        type === 'checkin'
          ? buildRatesSection(content.rental, context)
          : buildSettlementSection(content, context),
      ),
      buildTextSection(t('domain.remarks'), content.remarks, context),
      ...buildLegalSections(content, context),
      buildEvidenceSection(
        { records: [{ title, record: report }], photos, signers },
        context,
      ),
    ],
    signatures: buildSignatureCards(signers, context),
    footerText: buildFooterText(report, context),
  };
}

function buildReportReadings(
  content: SignedContent,
  dashboardPageNumber: number | null,
  context: PdfContext,
): Section {
  return buildReadingsSection([
    describeOdometer(content, dashboardPageNumber, context),
    describeFuel(content, context),
    content.type === 'checkin'
      ? describeHeldDeposit(
          content.depositCents,
          content.rental.currency,
          context,
        )
      : describeSettledDeposit(content, context),
  ]);
}

import type { SignedContent } from '../../domain/entities/report';
import { formatReference } from '../../domain/fingerprint';
import { formatTimestamp } from '../../i18n/dateFormat';
import { formatKilometres } from '../../i18n/numberFormat';
import type { Section } from '../layout/sections';
import type { PdfContext } from '../pdfDocument';
import { buildStatusText } from './status';

/** Cites the addendum that replaced the check-in's reading. */
export function buildOdometerCorrectionSection(
  { checkin }: SignedContent,
  context: PdfContext,
): Section {
  if (!checkin?.odometerCorrection) {
    return { content: [] };
  }
  const { addendumId, originalKm, signedAt } = checkin.odometerCorrection;
  const text = context.t('pdf.odometerCorrection', {
    original: formatKilometres(originalKm, context.language),
    corrected: formatKilometres(checkin.odometerKm, context.language),
    reference: formatReference(addendumId),
    time: formatTimestamp(signedAt, 'dateTime', context),
  });
  return { content: [buildStatusText({ text, tone: 'info', icon: 'info' })] };
}

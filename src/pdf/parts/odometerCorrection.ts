import type { SignedContent } from '../../domain/entities/report';
import { describeOdometerCorrection } from '../../i18n/entryText';
import type { Section } from '../layout/sections';
import type { PdfContext } from '../pdfDocument';
import { buildStatusText } from './status';

export function buildOdometerCorrectionSection(
  { checkin }: SignedContent,
  context: PdfContext,
): Section {
  const text = describeOdometerCorrection(checkin, context);
  return {
    content: text
      ? [buildStatusText({ text, tone: 'info', icon: 'info' })]
      : [],
  };
}

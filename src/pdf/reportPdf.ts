import type { SignedReport } from '../domain/entities/report';
import {
  buildSummaryPdf,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

export function buildReportPdf(
  report: SignedReport,
  _images: PdfImages,
): PdfDocument {
  return buildSummaryPdf([
    report.signedContent.vehicle.plate,
    report.fingerprint,
  ]);
}

import type { Addendum } from '../domain/entities/addendum';
import {
  buildSummaryPdf,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

export function buildAddendumPdf(
  addendum: Addendum,
  _images: PdfImages,
): PdfDocument {
  return buildSummaryPdf([addendum.signedContent.text, addendum.fingerprint]);
}

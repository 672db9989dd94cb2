import type { Language } from '../domain/entities/fields';
import type { Rates } from '../domain/entities/rental';
import type { Snapshot } from '../domain/entities/snapshot';
import {
  buildSummaryPdf,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

interface SampleOptions {
  branding: Snapshot['branding'];
  legalNoticesText: string;
  currency: string;
  rates: Rates;
  language: Language;
  createdAt: string;
  utcOffsetMinutes: number;
}

export function buildSamplePdf(
  options: SampleOptions,
  _images: PdfImages,
): PdfDocument {
  return buildSummaryPdf([
    options.branding.companyName,
    options.branding.contactText,
  ]);
}

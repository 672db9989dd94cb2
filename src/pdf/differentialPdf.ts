import type { Photo } from '../domain/entities/photo';
import type { SignedContent, SignedReport } from '../domain/entities/report';
import {
  buildSummaryPdf,
  type PdfDocument,
  type PdfImages,
} from './pdfDocument';

export function buildDifferentialPdf(
  checkin: SignedReport,
  checkout: SignedReport,
  _images: PdfImages,
): PdfDocument {
  return buildSummaryPdf([checkin.fingerprint, checkout.fingerprint]);
}

export function listDifferentialPhotos(
  checkin: SignedContent,
  checkout: SignedContent,
): Photo[] {
  return [...checkin.photos, ...checkout.photos].filter(
    photo => photo.kind === 'zone',
  );
}

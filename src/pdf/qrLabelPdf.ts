import type { Language } from '../domain/entities/fields';
import type { Vehicle } from '../domain/entities/vehicle';
import { buildSummaryPdf, type PdfDocument } from './pdfDocument';

export function buildQrLabelPdf(
  vehicle: Vehicle,
  companyName: string,
  _language: Language,
): PdfDocument {
  return buildSummaryPdf([companyName, vehicle.name, vehicle.plate]);
}

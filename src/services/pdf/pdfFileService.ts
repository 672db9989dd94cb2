import { getRecord } from '../../database/repositories/recordRepository';
import type { Language } from '../../domain/entities/fields';
import type { SignedRecord } from '../../domain/entities/records';
import { assertRule } from '../../domain/errors';
import { buildFileName, listRecordNameParts } from '../../domain/fileName';
import { toDataUri } from '../../domain/mediaReferences';
import { getLegalTexts } from '../../domain/reportDocument';
import { toTimestamp } from '../../domain/time';
import type { PdfDocument } from '../../pdf/pdfDocument';
import { buildQrLabelPdf } from '../../pdf/qrLabelPdf';
import { buildSamplePdf } from '../../pdf/samplePdf';
import { readBranding, type BrandingChanges } from '../brandingService';
import type { MediaService } from '../media/mediaService';
import type { ServiceContext } from '../serviceContext';
import { consumeFile, deleteTemporaryFile } from '../temporaryFiles';
import { findPdfMediaId, getTargetRecord, type PdfTarget } from './pdfTarget';

export interface SampleSource {
  kind: 'sample';
  language: Language;
  /** Previews edits that are not saved yet. */
  brandingChanges?: BrandingChanges;
}

/** A stored PDF, or one that is rendered each time and never stored. */
export type PdfSource =
  | PdfTarget
  | SampleSource
  | { kind: 'qrLabel'; vehicleId: string; language: Language };

export type PdfFileService = ReturnType<typeof createPdfFileService>;

/** Writes PDFs to plaintext temporary files, for the viewer and the share sheet. */
export function createPdfFileService(
  { adapters, database, texts }: ServiceContext,
  media: MediaService,
) {
  const { clock, fileStore, pdfRenderer } = adapters;

  /** Returns the file's path. The caller passes it to `deleteFile` after use. */
  function writeFile(source: PdfSource): Promise<string> {
    switch (source.kind) {
      case 'sample':
        return writeSample(source.language, source.brandingChanges);
      case 'qrLabel':
        return writeQrLabel(source.vehicleId, source.language);
      default:
        return writeStoredPdf(source);
    }
  }

  function deleteFile(path: string): Promise<void> {
    return deleteTemporaryFile(fileStore, path);
  }

  async function writeStoredPdf(target: PdfTarget): Promise<string> {
    const record = await database.runQuery(executor =>
      getTargetRecord(executor, target),
    );
    const mediaId = findPdfMediaId(record, target);
    assertRule(
      mediaId !== null,
      'pdfNotBuilt',
      `${target.kind} ${target.id} has no PDF`,
    );
    const { base64 } = await media.loadContent({ mediaId });
    return writeNamedFile(listNameParts(record, target), base64);
  }

  function listNameParts(record: SignedRecord, { kind }: PdfTarget): string[] {
    const { language } = record.signedContent;
    const recordKind = 'type' in record ? record.type : 'addendum';
    const title = texts.getDocumentTitle(
      kind === 'differential' ? kind : recordKind,
      language,
    );
    return [title, ...listRecordNameParts(record)];
  }

  async function writeSample(
    language: Language,
    brandingChanges?: BrandingChanges,
  ): Promise<string> {
    const branding = {
      ...(await database.runQuery(readBranding)),
      ...brandingChanges,
    };
    const { termsText, legalNoticesText } = getLegalTexts(branding, language);
    const { logo, currency, rates } = branding;
    const images = new Map(
      logo ? [[logo.mediaId, toDataUri(await media.loadContent(logo))]] : [],
    );
    const nowMs = clock.getTimeMs();
    const options = {
      branding: { ...branding, termsText },
      legalNoticesText:
        legalNoticesText ?? texts.getDefaultLegalNotices(language),
      currency,
      rates,
      language,
      createdAt: toTimestamp(nowMs),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(nowMs),
    };
    return renderNamedFile(
      [texts.getDocumentTitle('checkin', language)],
      buildSamplePdf(options, images),
    );
  }

  async function writeQrLabel(
    vehicleId: string,
    language: Language,
  ): Promise<string> {
    const vehicle = await database.runQuery(executor =>
      getRecord(executor, 'vehicle', vehicleId),
    );
    const { companyName } = await database.runQuery(readBranding);
    return renderNamedFile(
      ['QR', vehicle.plate],
      buildQrLabelPdf(vehicle, companyName, language),
    );
  }

  async function renderNamedFile(
    nameParts: string[],
    { html }: PdfDocument,
  ): Promise<string> {
    const rendered = await pdfRenderer.renderPdf(html);
    const base64 = await consumeFile(fileStore, rendered.path, media.readFile);
    return writeNamedFile(nameParts, base64);
  }

  async function writeNamedFile(
    nameParts: string[],
    base64: string,
  ): Promise<string> {
    const path = await fileStore.createTemporaryPath(
      buildFileName(nameParts, 'pdf'),
    );
    await fileStore.writeBase64(path, base64);
    return path;
  }

  return { writeFile, deleteFile };
}

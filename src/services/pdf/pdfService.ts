import { Mutex } from 'async-mutex';

import { listAddendaNeedingPdf } from '../../database/repositories/addendumRepository';
import {
  getSignedReport,
  listReportsNeedingPdf,
} from '../../database/repositories/reportRepository';
import { PDF_MIME } from '../../domain/entities/media';
import type { SignedRecord } from '../../domain/entities/records';
import type { SignedReport } from '../../domain/entities/report';
import { assertFound } from '../../domain/errors';
import { buildAddendumPdf } from '../../pdf/addendumPdf';
import {
  buildDifferentialPdf,
  listDifferentialPhotos,
} from '../../pdf/differentialPdf';
import type { PdfDocument } from '../../pdf/pdfDocument';
import { buildReportPdf } from '../../pdf/reportPdf';
import type { PhotoVariantService } from '../media/photoVariantService';
import type { MediaService } from '../media/mediaService';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';
import { consumeFile } from '../temporaryFiles';
import {
  loadPdfImages,
  type PdfBuildOptions,
  type PrintedPhoto,
} from './pdfImages';
import {
  findPdfMediaId,
  getTargetEntity,
  getTargetRecord,
  listPdfTargets,
  type PdfTarget,
} from './pdfTarget';

/** Builds each PDF once and stores it. A stored PDF is never rebuilt. */
export function createPdfService(
  context: ServiceContext,
  media: MediaService,
  photoVariants: PhotoVariantService,
) {
  const { database, deviceId } = context;
  const { clock, fileStore, imageProcessor, pdfRenderer } = context.adapters;
  const { saveRecord } = createRecordWriter(context);
  const imageSources = { media, photoVariants, imageProcessor };
  // One lock for each PDF, so a build that waits for downloads delays no other.
  const locks = new Map<string, Mutex>();

  function getRecord(target: PdfTarget): Promise<SignedRecord> {
    return database.runQuery(executor => getTargetRecord(executor, target));
  }

  /** Building a report's or addendum's own PDF finalises it. */
  function buildPdf(
    target: PdfTarget,
    options: PdfBuildOptions = {},
  ): Promise<void> {
    return getLock(target).runExclusive(async () => {
      const record = await getRecord(target);
      if (findPdfMediaId(record, target) === null) {
        const document = await buildDocument(record, target, options);
        await attachPdf(target, await storeRenderedPdf(document, record.id));
      }
    });
  }

  /**
   * Builds the PDFs that `record` lacks. Resolves to false when one fails, or
   * after `timeoutMs`, in which case the build continues.
   */
  function completePdfs(
    record: SignedRecord,
    timeoutMs: number,
  ): Promise<boolean> {
    return new Promise(resolve => {
      const cancelTimer = clock.startTimer(() => resolve(false), timeoutMs);
      Promise.all(listPdfTargets(record).map(target => buildPdf(target)))
        .then(
          () => resolve(true),
          () => resolve(false),
        )
        .finally(cancelTimer);
    });
  }

  /**
   * Resumes the builds of this device that failed or were interrupted. Never
   * rejects: a record stays without its PDF, and its screen offers a retry.
   */
  async function buildPendingPdfs(): Promise<void> {
    for (const target of await listPendingTargets().catch(() => [])) {
      await buildPdf(target).catch(() => undefined);
    }
  }

  function listPendingTargets(): Promise<PdfTarget[]> {
    return database.runQuery(async executor =>
      [
        ...(await listReportsNeedingPdf(executor)),
        ...(await listAddendaNeedingPdf(executor)),
      ]
        .filter(record => record.authorDeviceId === deviceId)
        .flatMap(listPdfTargets),
    );
  }

  function getLock({ kind, id }: PdfTarget): Mutex {
    const key = `${kind}/${id}`;
    const lock = locks.get(key) ?? new Mutex();
    locks.set(key, lock);
    return lock;
  }

  async function buildDocument(
    record: SignedRecord,
    { kind }: PdfTarget,
    options: PdfBuildOptions,
  ): Promise<PdfDocument> {
    if ('type' in record && kind === 'differential') {
      return buildDifferentialDocument(record, options);
    }
    const images = await loadPdfImages(
      imageSources,
      record,
      listPrintedPhotos(record),
      options,
    );
    return 'type' in record
      ? buildReportPdf(record, images)
      : buildAddendumPdf(record, images);
  }

  async function buildDifferentialDocument(
    checkout: SignedReport,
    options: PdfBuildOptions,
  ): Promise<PdfDocument> {
    const baseline = checkout.signedContent.checkin;
    assertFound(baseline, 'checkin of report', checkout.id);
    const checkin = await database.runQuery(executor =>
      getSignedReport(executor, baseline.reportId),
    );
    const mediaIds = new Set(
      listDifferentialPhotos(checkin.signedContent, checkout.signedContent).map(
        photo => photo.mediaId,
      ),
    );
    const printedPhotos = [checkin, checkout]
      .flatMap(listPrintedPhotos)
      .filter(({ photo }) => mediaIds.has(photo.mediaId));
    return buildDifferentialPdf(
      checkin,
      checkout,
      await loadPdfImages(imageSources, checkout, printedPhotos, options),
    );
  }

  async function storeRenderedPdf(
    { html, pageCount }: PdfDocument,
    ownerId: string,
  ): Promise<string> {
    const rendered = await pdfRenderer.renderPdf(html);
    return consumeFile(fileStore, rendered.path, async path => {
      // A trailing blank page, which iOS can add, loses nothing.
      if (rendered.pageCount < pageCount) {
        throw new Error(
          `PDF must have ${pageCount} pages, received ${rendered.pageCount}`,
        );
      }
      const content = { mime: PDF_MIME, base64: await media.readFile(path) };
      return (await media.storeFile(path, content, ownerId)).mediaId;
    });
  }

  function attachPdf(target: PdfTarget, mediaId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const record = await getTargetRecord(transaction, target);
      // Another device's PDF may have arrived during the build.
      if (findPdfMediaId(record, target) === null) {
        const changes =
          target.kind === 'differential'
            ? { diffPdfMediaId: mediaId }
            : { pdfMediaId: mediaId, status: 'finalised' as const };
        await saveRecord(transaction, getTargetEntity(target), {
          ...record,
          ...changes,
        });
      }
    });
  }

  return { getRecord, buildPdf, completePdfs, buildPendingPdfs };
}

function listPrintedPhotos({ signedContent }: SignedRecord): PrintedPhoto[] {
  return signedContent.photos.map(photo => ({
    photo,
    plate: signedContent.vehicle.plate,
  }));
}

import { createHash } from 'node:crypto';

import type { Browser } from 'playwright-core';

import { renderHtmlToPdf } from '../dev/server/chromium';
import type { MediaContent } from '../src/domain/entities/media';
import type { ReportType } from '../src/domain/entities/report';
import { drawImageFile } from './imageFixtures';
import { addZonePhoto, getDocument } from './scenarios';
import { createNodeImageProcessor } from './skia';
import { TestPhone } from './testPhone';

function countPdfPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

/** Returns a signed-in, offline phone that processes real pixels and prints real PDFs. */
export async function createRenderingPhone(
  browser: Browser,
): Promise<TestPhone> {
  const phone = new TestPhone();
  const { fileStore, pdfRenderer } = phone.adapters;
  phone.adapters.imageProcessor = await createNodeImageProcessor();
  pdfRenderer.renderPdf = async html => {
    pdfRenderer.renderedHtml.push(html);
    const pdf = await renderHtmlToPdf(browser, html);
    return {
      path: fileStore.addFile('rendered.pdf', pdf),
      pageCount: countPdfPages(pdf),
    };
  };
  await phone.session.restoreSession();
  await phone.signIn();
  await phone.setConnected(false);
  return phone;
}

const renderings = new Map<string, Promise<MediaContent[]>>();

/** Renders each distinct image and stamp once, for set-up with repeated photos. The result undoes this. */
export function memoiseRendering({
  adapters: { imageProcessor },
}: TestPhone): () => void {
  const { renderVariants } = imageProcessor;
  imageProcessor.renderVariants = (base64, variants) => {
    const imageHash = createHash('sha256').update(base64).digest('hex');
    const key = JSON.stringify([imageHash, variants]);
    renderings.set(
      key,
      renderings.get(key) ?? renderVariants(base64, variants),
    );
    return renderings.get(key)!;
  };
  return () => {
    imageProcessor.renderVariants = renderVariants;
  };
}

export function drawSignatureImage(): Promise<string> {
  const stroke = { x: 50, y: 140, width: 300, height: 6, color: 'black' };
  return drawImageFile({ background: 'transparent', rectangles: [stroke] });
}

/** Returns a draft with `photos` spread over its zones, and their stamped copies prepared. */
export async function addDraftWithPhotos(
  phone: TestPhone,
  rentalId: string,
  type: ReportType,
  photos: Buffer[],
): Promise<string> {
  const { drafts, inspection, photoVariants } = phone.services;
  const reportId = await drafts.startDraft(rentalId, type);
  const { zoneEntries, vehicle } = await getDocument(phone, reportId);
  await inspection.updateFields(reportId, { odometerKm: 45_000 });
  for (const [photoIndex, content] of photos.entries()) {
    const zone = zoneEntries[photoIndex % zoneEntries.length]!;
    const photo = await addZonePhoto(
      phone,
      reportId,
      zone.zoneNameSnapshot,
      content,
    );
    await inspection.confirmZone(reportId, zone.id);
    await photoVariants.loadVariant(photo, vehicle.plate, 'stamped');
  }
  return reportId;
}

export async function prepareOwnerSignedDraft(
  phone: TestPhone,
  rentalId: string,
  type: ReportType,
  photos: Buffer[],
): Promise<string> {
  const reportId = await addDraftWithPhotos(phone, rentalId, type, photos);
  await phone.services.signing.signAsOwner(reportId, {
    signerName: 'Alex Roux',
    imageBase64: await drawSignatureImage(),
  });
  return reportId;
}

import { expect, test } from '@playwright/test';

import type { ReportType } from '../src/domain/entities/report';
import { drawNoiseJpeg } from '../test/imageFixtures';
import {
  createRenderingPhone,
  drawSignatureImage,
  memoiseRendering,
  prepareOwnerSignedDraft,
} from '../test/renderingPhone';
import { addRental, getDocument, readPdf } from '../test/scenarios';
import type { TestPhone } from '../test/testPhone';

let phone: TestPhone;
let photo: Buffer;

test.beforeAll(async ({ browser }) => {
  phone = await createRenderingPhone(browser);
  memoiseRendering(phone);
  photo = await drawNoiseJpeg({ width: 4032, height: 3024 });
});

async function signReport(
  rentalId: string,
  type: ReportType,
  photoCount: number,
) {
  const id = await prepareOwnerSignedDraft(
    phone,
    rentalId,
    type,
    Array(photoCount).fill(photo),
  );
  await phone.services.signing.signAsRenter(id, await drawSignatureImage());
  await phone.services.pdfs.buildPdf({ kind: 'report', id });
  return id;
}

test.describe('a report with 24 photos of 12 megapixels', () => {
  let id: string;

  test.beforeAll(async () => {
    id = await signReport((await addRental(phone)).rentalId, 'checkin', 24);
  });

  test('has a PDF of at most 5 MB', async () => {
    const pdf = await readPdf(phone, { kind: 'report', id });

    expect(pdf.length).toBeLessThanOrEqual(5_000_000);
  });

  test('keeps its originals unchanged', async () => {
    for (const reference of (await getDocument(phone, id)).photos) {
      const { base64 } = await phone.services.media.loadContent(reference);

      expect(photo.equals(Buffer.from(base64, 'base64'))).toBe(true);
    }
  });
});

test.describe('the differential of two reports with 100 photos each', () => {
  let id: string;

  test.beforeAll(async () => {
    photo = await drawNoiseJpeg({ width: 1280, height: 960 });
    const { rentalId } = await addRental(phone);
    await signReport(rentalId, 'checkin', 100);
    id = await signReport(rentalId, 'checkout', 100);
    await phone.services.pdfs.buildPdf({ kind: 'differential', id });
  });

  test('has a PDF of at most 10 MB', async () => {
    const pdf = await readPdf(phone, { kind: 'differential', id });

    expect(pdf.length).toBeLessThanOrEqual(10_000_000);
  });

  test('has HTML under 12 MB', () => {
    const html = phone.adapters.pdfRenderer.renderedHtml.at(-1)!;

    expect(Buffer.byteLength(html)).toBeLessThan(12_000_000);
  });
});

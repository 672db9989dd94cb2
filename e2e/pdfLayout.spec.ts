import { expect, test, type Page } from '@playwright/test';
import jsQR from 'jsqr';

import type { Language } from '../src/domain/entities/fields';
import { buildQrPayload } from '../src/domain/qrCode';
import { buildAddendumPdf } from '../src/pdf/addendumPdf';
import { buildDifferentialPdf } from '../src/pdf/differentialPdf';
import { buildQrLabelPdf } from '../src/pdf/qrLabelPdf';
import { buildReportPdf } from '../src/pdf/reportPdf';
import { buildLargeRental } from '../test/factories/largeRental';
import { buildVehicle } from '../test/factories/records';
import { decodePixels } from '../test/imageFixtures';
import { buildPdfImages } from '../test/pdfContent';

const TEXT_CASES: [name: string, pattern: string, language: Language][] = [
  [
    'English prose and markup',
    'Scratch <img src=x> & "dent" of 11–12 cm by the door. ',
    'en',
  ],
  ['French prose', 'Rayure profonde près de l’aile arrière : 12 cm. ', 'fr'],
  [
    'German compounds',
    'Großflächige Windschutzscheibenbeschädigung außen. ',
    'de',
  ],
  ['unbroken wide letters', 'W', 'de'],
  ['Chinese, Arabic and emoji', '左侧车门有划痕 خدش في الباب 🚐👨‍👩‍👧🇫🇷 ', 'en'],
  ['many line breaks', `Dent\nScratch${'\n'.repeat(40)}`, 'en'],
];

function buildPdfs(pattern: string, language: Language) {
  const { checkin, checkout, addendum } = buildLargeRental(pattern, language);
  const { vehicle, branding, photos } = checkin.signedContent;
  const images = buildPdfImages(checkin, checkout, addendum).set(
    photos[3]!.mediaId,
    null,
  );
  return {
    checkin: buildReportPdf(checkin, images),
    checkout: buildReportPdf(checkout, images),
    differential: buildDifferentialPdf(checkin, checkout, images),
    addendum: buildAddendumPdf(addendum, images),
    qrLabel: buildQrLabelPdf(
      buildVehicle(vehicle),
      branding.companyName,
      language,
    ),
  };
}

/** Describes each blank page, and each text or image that leaves an ancestor's box. */
function findLayoutFaults(page: Page): Promise<string[]> {
  return page.locator('.page').evaluateAll(pageElements =>
    pageElements.flatMap((pageElement, pageIndex) => {
      const tolerancePx = 1;
      const runningHeaderTextCount = 2;
      const faults: string[] = [];
      if (
        pageElement.querySelectorAll('.content p').length <=
        runningHeaderTextCount
      ) {
        faults.push(`page ${pageIndex + 1} is blank`);
      }
      for (const element of pageElement.querySelectorAll('p, img, svg')) {
        const textRange = document.createRange();
        textRange.selectNodeContents(element);
        const { bottom } = element.getBoundingClientRect();
        const { right } = (
          element.tagName === 'P' ? textRange : element
        ).getBoundingClientRect();
        for (
          let ancestor = element;
          ancestor !== document.body;
          ancestor = ancestor.parentElement!
        ) {
          const bounds = ancestor.getBoundingClientRect();
          const overflowPx = Math.max(
            right - bounds.right,
            bottom - bounds.bottom,
          );
          if (overflowPx > tolerancePx) {
            faults.push(
              `page ${pageIndex + 1}: ${element.outerHTML.slice(0, 80)} overflows by ${overflowPx} px`,
            );
          }
        }
      }
      return faults;
    }),
  );
}

async function countPrintedPages(page: Page): Promise<number> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await page.pdf({ format: 'A4' }));
  return (await getDocument({ data }).promise).numPages;
}

test.use({ viewport: { width: 794, height: 1123 } });

for (const [caseName, pattern, language] of TEXT_CASES) {
  test(`no PDF page overflows with ${caseName}`, async ({ page }) => {
    for (const [pdfName, pdf] of Object.entries(buildPdfs(pattern, language))) {
      await test.step(pdfName, async () => {
        await page.setContent(pdf.html);

        expect(await countPrintedPages(page)).toBe(pdf.pageCount);
        expect(await findLayoutFaults(page)).toEqual([]);
      });
    }
  });
}

test('a printed QR label scans as its vehicle', async ({ page }) => {
  const vehicle = buildVehicle();
  await page.setContent(buildQrLabelPdf(vehicle, 'Alpine Vans', 'en').html);

  const screenshot = await page.locator('svg').last().screenshot();

  const { bytes, size } = await decodePixels(screenshot.toString('base64'));
  const qrCode = jsQR(new Uint8ClampedArray(bytes), size.width, size.height);
  expect(qrCode?.data).toBe(buildQrPayload(vehicle.qrToken));
});

import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

import { createCanvasContext } from '../canvas';

const PAGE_WIDTH_PX = 1000;

export function countPdfPages(pdf: Blob): Promise<number> {
  return readPdf(pdf, async ({ numPages }) => numPages);
}

export function renderPdfPages(pdf: Blob): Promise<HTMLCanvasElement[]> {
  return readPdf(pdf, pdfDocument =>
    Promise.all(
      Array.from({ length: pdfDocument.numPages }, (_, pageIndex) =>
        renderPage(pdfDocument, pageIndex + 1),
      ),
    ),
  );
}

export function renderFirstPdfPage(pdf: Blob): Promise<HTMLCanvasElement> {
  return readPdf(pdf, pdfDocument => renderPage(pdfDocument, 1));
}

async function readPdf<Result>(
  pdf: Blob,
  read: (pdfDocument: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = getDocument({ data: await pdf.arrayBuffer() });
  try {
    return await read(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

async function renderPage(
  pdfDocument: PDFDocumentProxy,
  pageNumber: number,
): Promise<HTMLCanvasElement> {
  const page = await pdfDocument.getPage(pageNumber);
  const scale = PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvasContext = createCanvasContext(viewport);
  await page.render({ canvasContext, viewport }).promise;
  return canvasContext.canvas;
}

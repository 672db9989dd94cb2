import { Mutex } from 'async-mutex';
import type { generatePDF } from 'react-native-html-to-pdf';

import type { FileStore } from '../interfaces/FileStore';
import type { PdfRenderer, RenderedPdf } from '../interfaces/Pdf';
import { applyTimeout } from './applyTimeout';

// A4 is 595 × 842 pt, but the full height adds a blank page on iOS.
const PAGE_OPTIONS = {
  width: 595,
  height: 841,
  padding: 0,
  bgColor: '#FFFFFF',
};
// iOS never settles after a failed load. Android has its own 30 s timeout.
const RENDER_TIMEOUT_MS = 60_000;

export function createPdfRenderer(
  generatePdf: typeof generatePDF,
  fileStore: Pick<FileStore, 'getByteCount'>,
): PdfRenderer {
  // The native module holds the state of one conversion.
  const mutex = new Mutex();

  async function convertHtml(html: string): Promise<RenderedPdf> {
    // Without `fileName`, both systems choose a unique temporary path.
    const { filePath, numberOfPages } = await applyTimeout(
      generatePdf({ html, ...PAGE_OPTIONS }),
      RENDER_TIMEOUT_MS,
      'generatePDF',
    );
    // Both systems return a string, despite the declared type.
    const pageCount = Number(numberOfPages);
    // iOS reports success even when the write fails.
    const byteCount = await fileStore.getByteCount(filePath);
    if (!(pageCount > 0 && byteCount > 0)) {
      throw new Error(
        `generatePDF returned ${pageCount} pages in ${byteCount} bytes`,
      );
    }
    return { path: filePath, pageCount };
  }

  return { renderPdf: html => mutex.runExclusive(() => convertHtml(html)) };
}

import type { PdfRenderer } from '../../src/interfaces/Pdf';
import { PDF_RENDERER_PATH } from '../routes';
import { writeTemporaryFile } from './fileStore';
import { countPdfPages } from './pdfDocument';

/** Ignores offline mode, because a phone renders its PDFs locally. */
export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const response = await fetch(PDF_RENDERER_PATH, {
      method: 'POST',
      body: new Blob([html]),
    });
    if (!response.ok) {
      throw new Error(`PDF renderer returned status ${response.status}`);
    }
    const pdf = await response.blob();
    return {
      path: writeTemporaryFile('rendered.pdf', pdf),
      pageCount: await countPdfPages(pdf),
    };
  },
};

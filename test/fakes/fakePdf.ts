import { useEffect } from 'react';

import type { PdfRenderer, PdfViewProps } from '../../src/interfaces/Pdf';
import { getPdfText } from '../pdfContent';
import type { FakeFileStore } from './fakeFileStore';

export function extractPdfText(fakePdf: Buffer) {
  return getPdfText({ html: fakePdf.toString() });
}

/** A fake PDF is its HTML after a PDF header. */
export class FakePdfRenderer implements PdfRenderer {
  readonly renderedHtml: string[] = [];
  /** Every render rejects with this error while it is set. */
  failure: Error | null = null;
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async renderPdf(html: string) {
    if (this.failure) {
      throw this.failure;
    }
    this.renderedHtml.push(html);
    return {
      path: this.fileStore.addFile(
        'rendered.pdf',
        Buffer.from(`%PDF-1.7\n${html}`),
      ),
      pageCount: html.match(/class="page[ "]/g)?.length ?? 0,
    };
  }
}

export function createFakePdfView(fileStore: FakeFileStore) {
  const mountedPaths: string[] = [];

  function PdfView({ path, onLoad }: PdfViewProps) {
    useEffect(() => {
      mountedPaths.push(path);
      onLoad(1);
      return () => {
        mountedPaths.splice(mountedPaths.indexOf(path), 1);
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a real view loads once for each path
    }, [path]);
    return null;
  }

  /** Returns null while no PDF is on screen. */
  function readDisplayedPdfText() {
    const path = mountedPaths.at(-1);
    return path ? extractPdfText(fileStore.readFile(path)) : null;
  }

  return { PdfView, readDisplayedPdfText };
}

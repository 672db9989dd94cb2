import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '../../src/interfaces/Pdf';
import { readFile } from './fileStore';
import { renderPdfPages } from './pdfDocument';

export function PdfView({ path, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    async function showPages() {
      const pages = await renderPdfPages(readFile(path));
      if (isCurrent) {
        containerRef.current?.replaceChildren(...pages);
        reportLoad(pages.length);
      }
    }
    showPages().catch(error => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [path]);

  return (
    <div
      ref={containerRef}
      className="fill-parent pdf-view"
      role="document"
      aria-label="PDF"
      tabIndex={0}
    />
  );
}

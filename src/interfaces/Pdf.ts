export interface RenderedPdf {
  /** A temporary file, which the caller deletes. */
  path: string;
  pageCount: number;
}

export interface PdfRenderer {
  /** Renders self-contained HTML to A4 pages with no margin. */
  renderPdf(html: string): Promise<RenderedPdf>;
}

/** The view fills its parent. */
export interface PdfViewProps {
  path: string;
  onLoad: (pageCount: number) => void;
  onError: (error: Error) => void;
}

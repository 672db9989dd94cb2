import { markup } from './html';

/**
 * Maps a `mediaId` to its `data:` URI, or to null when the user has confirmed
 * that the file is lost. A builder throws for a `mediaId` that is absent.
 */
export type PdfImages = ReadonlyMap<string, string | null>;

export interface PdfDocument {
  html: string;
  pageCount: number;
}

export function buildSummaryPdf(lines: string[]): PdfDocument {
  const paragraphs = lines.map(line => markup`<p>${line}</p>`);
  return {
    html: markup`<!DOCTYPE html><meta charset="utf-8">${paragraphs}`.toString(),
    pageCount: 1,
  };
}

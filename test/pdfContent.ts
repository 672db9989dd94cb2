import type { AddendumContent } from '../src/domain/entities/addendum';
import type { SignedContent } from '../src/domain/entities/report';
import { listSignatures } from '../src/domain/mediaReferences';
import type { PdfDocument } from '../src/pdf/pdfDocument';

type PdfHtml = Pick<PdfDocument, 'html'>;

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

/** Gives each photo, signature and logo of `records` its own grey image. */
export function buildPdfImages(
  ...records: { signedContent: SignedContent | AddendumContent }[]
): Map<string, string | null> {
  const references = records.flatMap(({ signedContent }) => [
    ...signedContent.photos,
    ...listSignatures(signedContent),
    ...(signedContent.branding.logo ? [signedContent.branding.logo] : []),
  ]);
  return new Map(
    references.map(({ mediaId }) => [mediaId, buildImageUri(mediaId)]),
  );
}

/** Returns each page's text, with every run of white space as one space. */
export function listPageTexts({ html }: PdfHtml): string[] {
  return html
    .split('<div class="page">')
    .slice(1)
    .map(page =>
      page
        .replace(/<[^>]*>/g, ' ')
        .replace(/&#?\w+;/g, entity => CHARACTERS_BY_ENTITY[entity] ?? entity)
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

export function getPdfText(pdf: PdfHtml): string {
  return listPageTexts(pdf).join(' ');
}

export function listImageUris({ html }: PdfHtml): string[] {
  return html.match(/(?<= src=")[^"]+/g) ?? [];
}

function buildImageUri(mediaId: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" id="${mediaId}" width="800" height="200"><rect width="800" height="200" fill="silver"/></svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

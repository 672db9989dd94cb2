import type { MediaReference } from '../domain/entities/fields';
import { getTranslator } from '../i18n';
import type { DateContext } from '../i18n/dateFormat';
import type { TextContext } from '../i18n/textContext';
import { markup, type Html } from './html';
import {
  addSpaceAbove,
  buildRow,
  buildSpacer,
  EMPTY_BLOCK,
  limitHeight,
  stackBoxes,
  type Block,
  type Box,
} from './layout/blocks';
import { paginateSections, SECTION_GAP_PX } from './layout/pagination';
import type { Section } from './layout/sections';
import { buildValueColumn } from './layout/table';
import { buildText } from './layout/text';
import {
  buildStyleSheet,
  CONTENT_HEIGHT_PX,
  CONTENT_WIDTH_PX,
} from './layout/theme';

/**
 * Maps a `mediaId` to its `data:` URI, or to null when the user has confirmed
 * that the file is lost. A builder throws for a `mediaId` that is absent.
 */
export type PdfImages = ReadonlyMap<string, string | null>;

export interface PdfDocument {
  html: string;
  pageCount: number;
}

export interface PdfContext extends TextContext {
  images: PdfImages;
}

export interface PdfLayout {
  /** The title in the file's metadata. */
  title: string;
  firstPageHeader: Block;
  laterPageHeader: Block;
  sections: Section[];
  /** Printed at the bottom of the first page. */
  signatures?: Block;
  footerText: string;
}

interface PageContent extends Box {
  sections: Section[];
}

const MAX_FIRST_HEADER_HEIGHT_PX = 220;
const MAX_LATER_HEADER_HEIGHT_PX = 100;
const MAX_SIGNATURES_HEIGHT_PX = 220;

export function createPdfContext(
  { language, utcOffsetMinutes }: DateContext,
  images: PdfImages,
): PdfContext {
  return { language, utcOffsetMinutes, images, t: getTranslator(language) };
}

/**
 * Returns the `src` of an image, or null for a lost file. It is a placeholder
 * until `assemblePdf` ends, so that layout never copies megabytes of base64.
 */
export function getImageSource(
  { mediaId }: MediaReference,
  { images }: PdfContext,
): string | null {
  return images.get(mediaId) === null ? null : `media:${mediaId}`;
}

export function assemblePdf(
  layout: PdfLayout,
  { t, language, images }: PdfContext,
): PdfDocument {
  const pages = layOutPages(layout);
  const pageCount = pages.length;
  const body = pages.map((page, index) =>
    renderPage(
      page,
      layout.footerText,
      t('pdf.page', { pageNumber: index + 1, pageCount }),
    ),
  );
  const head = markup`<meta charset="utf-8"><title>${layout.title}</title><style>${buildStyleSheet()}</style>`;
  const html = markup`<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`;
  return { html: embedImages(html, images), pageCount };
}

/** Returns the number of the page on which `section` starts. */
export function findPageNumber(layout: PdfLayout, section: Section): number {
  return (
    layOutPages(layout).findIndex(page => page.sections.includes(section)) + 1
  );
}

/** Typed text cannot match a placeholder, because its quotes are escaped. */
function embedImages(html: Html, images: PdfImages): string {
  return html
    .toString()
    .replace(/src="media:([^"]*)"/g, (_match, mediaId: string) => {
      const uri = images.get(mediaId);
      if (!uri?.startsWith('data:') || uri.includes('"')) {
        throw new Error(`images has no data: URI for mediaId ${mediaId}`);
      }
      return `src="${uri}"`;
    });
}

function layOutPages(layout: PdfLayout): PageContent[] {
  const firstHeader = layOutFullWidth(
    layout.firstPageHeader,
    MAX_FIRST_HEADER_HEIGHT_PX,
  );
  const laterHeader = layOutFullWidth(
    layout.laterPageHeader,
    MAX_LATER_HEADER_HEIGHT_PX,
  );
  const signatures = layOutFullWidth(
    layout.signatures
      ? addSpaceAbove(SECTION_GAP_PX, layout.signatures)
      : EMPTY_BLOCK,
    MAX_SIGNATURES_HEIGHT_PX,
  );
  const pages = paginateSections(layout.sections, {
    firstPageHeightPx:
      CONTENT_HEIGHT_PX - firstHeader.heightPx - signatures.heightPx,
    laterPageHeightPx: CONTENT_HEIGHT_PX - laterHeader.heightPx,
  });

  return pages.map(({ fragments, freeHeightPx }, index) => ({
    ...stackBoxes(
      index === 0
        ? [
            firstHeader,
            ...fragments,
            buildSpacer(freeHeightPx)(CONTENT_WIDTH_PX),
            signatures,
          ]
        : [laterHeader, ...fragments],
    ),
    sections: fragments.map(fragment => fragment.section),
  }));
}

function layOutFullWidth(block: Block, maxHeightPx: number): Box {
  return limitHeight(block, maxHeightPx)(CONTENT_WIDTH_PX);
}

function renderPage(content: Box, footerText: string, pageLabel: string): Html {
  const footer = buildRow([
    { block: buildText(footerText, 'detail') },
    buildValueColumn(pageLabel, 'detail'),
  ])(CONTENT_WIDTH_PX);
  return markup`<div class="page"><div class="content">${content.html}</div><footer>${footer.html}</footer></div>`;
}

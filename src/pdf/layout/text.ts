import { joinParts } from '../../domain/text';
import { markup } from '../html';
import { buildSpacer, stackBoxes, type Block, type Box } from './blocks';
import { breakLines } from './lineBreaking';
import type { Flow } from './sections';
import { TEXT_STYLES, type TextStyleName, type Tone } from './theme';

export interface TextOptions {
  tone?: Tone;
  align?: 'center' | 'right';
}

const PARAGRAPH_GAP_PX = 7;
const MIN_LINES_PER_PAGE = 2;

export function buildText(
  text: string,
  styleName: TextStyleName,
  options: TextOptions = {},
): Block {
  const getLines = memoiseLines(text, styleName);
  return widthPx => renderLines(getLines(widthPx), styleName, options);
}

/** Text that may continue over pages, leaving no single line of a paragraph on one. */
export function buildParagraphs(
  text: string,
  styleName: TextStyleName,
  options: TextOptions = {},
): Flow {
  const getLines = memoiseLines(text, styleName);
  return widthPx =>
    getLines(widthPx)
      .join('\n')
      .split('\n\n')
      .filter(paragraph => paragraph !== '')
      .flatMap(paragraph =>
        groupLines(paragraph.split('\n')).map((lines, index) => {
          const box = renderLines(lines, styleName, options);
          return index === 0
            ? stackBoxes([buildSpacer(PARAGRAPH_GAP_PX)(widthPx), box])
            : box;
        }),
      );
}

/** Pagination lays a section out at several photo scales, mostly with the same text widths. */
function memoiseLines(
  text: string,
  styleName: TextStyleName,
): (widthPx: number) => string[] {
  const linesByWidthPx = new Map<number, string[]>();
  return widthPx => {
    const lines =
      linesByWidthPx.get(widthPx) ?? breakLines(text, styleName, widthPx);
    linesByWidthPx.set(widthPx, lines);
    return lines;
  };
}

/** The last group takes the remainder. */
function groupLines(lines: string[]): string[][] {
  const groupCount = Math.max(1, Math.floor(lines.length / MIN_LINES_PER_PAGE));
  return Array.from({ length: groupCount }, (_, index) =>
    lines.slice(
      index * MIN_LINES_PER_PAGE,
      index === groupCount - 1
        ? lines.length
        : (index + 1) * MIN_LINES_PER_PAGE,
    ),
  );
}

function renderLines(
  lines: string[],
  styleName: TextStyleName,
  { tone, align }: TextOptions,
): Box {
  const className = joinParts([styleName, tone, align], ' ');
  return {
    html:
      lines.length === 0
        ? markup``
        : markup`<p class="${className}">${lines.join('\n')}</p>`,
    heightPx: lines.length * TEXT_STYLES[styleName].lineHeightPx,
  };
}

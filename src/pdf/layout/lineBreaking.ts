import { measureTextWidthPx } from './textWidth';
import type { TextStyleName } from './theme';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const WORD_OR_SPACES = /[^ ]+| +/g;
/** A flag, or a character with its accents, skin tone and joined emoji. */
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u0300-\u036f]|\ufe0f|\u20e3|[\u{1f3fb}-\u{1f3ff}]|\u200d.){0,6}/gu;
const TAB_REPLACEMENT = '    ';

/**
 * Breaks `text` into lines of at most `widthPx`. The HTML keeps these breaks, so
 * the height of a text is the same with any font. A run of blank lines becomes
 * one, so that it cannot fill a page.
 */
export function breakLines(
  text: string,
  styleName: TextStyleName,
  widthPx: number,
): string[] {
  return text
    .trim()
    .replace(/\t/g, TAB_REPLACEMENT)
    .split(LINE_BREAK)
    .flatMap(paragraph => wrapParagraph(paragraph, styleName, widthPx))
    .filter((line, index, lines) => line !== '' || Boolean(lines[index - 1]));
}

function wrapParagraph(
  paragraph: string,
  styleName: TextStyleName,
  widthPx: number,
): string[] {
  const tokens = (paragraph.match(WORD_OR_SPACES) ?? []).flatMap(word =>
    measureTextWidthPx(word, styleName) > widthPx
      ? (word.match(GRAPHEME) ?? [])
      : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidthPx = 0;

  for (const token of tokens) {
    const tokenWidthPx = measureTextWidthPx(token, styleName);
    const overflows = lineWidthPx + tokenWidthPx > widthPx;
    if (overflows && line !== '' && token.trim() !== '') {
      lines.push(line.trimEnd());
      line = '';
      lineWidthPx = 0;
    }
    line += token;
    lineWidthPx += tokenWidthPx;
  }
  return [...lines, line.trimEnd()];
}

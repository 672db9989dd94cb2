import { markup } from '../html';
import { buildCardRow, stackBlocks, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildText } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import { TEXT_STYLES, type Tone } from '../layout/theme';

export interface Reading {
  label: string;
  value: string;
  detail: string;
  tone?: Tone;
}

export function buildReadingsSection(readings: Reading[]): Section {
  const cards = readings.map(reading =>
    stackBlocks([
      buildText(reading.label, 'label'),
      buildValue(reading),
      buildText(reading.detail, 'detail'),
    ]),
  );
  return { content: [buildCardRow(cards)] };
}

/** A long value shrinks, because a number must not wrap. */
function buildValue({ value, tone = 'ink' }: Reading): Block {
  const { sizePx, lineHeightPx } = TEXT_STYLES.reading;
  // French groups digits with a narrow space, which is invisible in the condensed font.
  const text = value.replace(/\u202f/g, '\u00a0');
  return widthPx => {
    const scale = Math.min(1, widthPx / measureTextWidthPx(text, 'reading'));
    return {
      html: markup`<p class="reading ${tone}" style="font-size:${Math.floor(sizePx * scale)}px">${text}</p>`,
      heightPx: lineHeightPx,
    };
  };
}

import fonts from './fonts.generated.json';
import { TEXT_STYLES, type TextStyleName } from './theme';

/** Covers the system fonts, which print if the embedded fonts load late. */
const FALLBACK_FONT_FACTOR = 1.03;
/** These glyphs are much wider in Roboto, Android's system font. */
const NARROW_INTER_GLYPHS = '1/\\–§®†‡';
const NARROW_GLYPH_FACTOR = 1.4;

/** Upper bounds, in thousandths of an em, for glyphs that a system font supplies. */
const SYSTEM_GLYPH_ADVANCES: [pattern: RegExp, advance: number][] = [
  // Combining accents, zero-width characters and variation selectors
  [/[\u0300-\u036f]|[\u200b-\u200f]|[\ufe00-\ufe0e]/, 0],
  // Extended Latin, Greek and Cyrillic, Hebrew and Arabic
  [/[\u0180-\u06ff\u1e00-\u1fff]/, 1100],
  // Chinese, Japanese and Korean
  [/[\u2e80-\ud7a3\uff00-\uffef]/, 1050],
  // Emoji
  [/[\u2190-\u2bff\u{1f000}-\u{1faff}]/u, 1500],
  // Long dashes, Javanese ornaments, Arabic word ligatures and cuneiform
  [/[\u2e3a\u2e3b\ua9c1-\ua9c5\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 11_000],
];
const UNKNOWN_GLYPH_ADVANCE = 2000;

const GLYPH_INDEXES = new Map(
  fonts.codePoints.map((codePoint, index) => [
    String.fromCodePoint(codePoint),
    index,
  ]),
);

/** Returns an upper bound for the width of `text` on one line. */
export function measureTextWidthPx(
  text: string,
  styleName: TextStyleName,
): number {
  const {
    sizePx,
    weight,
    letterSpacingPx = 0,
    isUppercase,
  } = TEXT_STYLES[styleName];
  const advances = weight === 400 ? fonts.regularAdvances : fonts.boldAdvances;
  const printedText = isUppercase ? text.toUpperCase() : text;

  let widthPx = 0;
  for (const character of printedText) {
    const advance =
      advances[GLYPH_INDEXES.get(character) ?? -1] ??
      estimateAdvance(character);
    const factor = NARROW_INTER_GLYPHS.includes(character)
      ? NARROW_GLYPH_FACTOR
      : FALLBACK_FONT_FACTOR;
    widthPx += (advance * factor * sizePx) / 1000 + letterSpacingPx;
  }
  return widthPx;
}

function estimateAdvance(character: string): number {
  const estimate = SYSTEM_GLYPH_ADVANCES.find(([pattern]) =>
    pattern.test(character),
  );
  return estimate?.[1] ?? UNKNOWN_GLYPH_ADVANCE;
}

import type { SkFont } from '@shopify/react-native-skia';

import type { SkiaScope } from './skiaScope';

export type StampFontName = 'BarlowSemiCondensed-SemiBold' | 'Inter-SemiBold';
export type LoadFontBase64 = (fontName: StampFontName) => Promise<string>;

/** TTF files in base64. */
export interface StampFonts {
  condensed: string;
  /** Has the Greek and Cyrillic letters that `condensed` lacks. */
  fallback: string;
}

const MEASUREMENT_FONT_SIZE_PX = 100;
const MISSING_GLYPH_ID = 0;

export async function loadStampFonts(
  loadFontBase64: LoadFontBase64,
): Promise<StampFonts> {
  return {
    condensed: await loadFontBase64('BarlowSemiCondensed-SemiBold'),
    fallback: await loadFontBase64('Inter-SemiBold'),
  };
}

export function selectFont(
  scope: SkiaScope,
  fonts: StampFonts,
  text: string,
): SkFont {
  const condensedFont = openFont(scope, fonts.condensed);
  return condensedFont.getGlyphIDs(text).includes(MISSING_GLYPH_ID)
    ? openFont(scope, fonts.fallback)
    : condensedFont;
}

function openFont({ skia, track }: SkiaScope, fontBase64: string): SkFont {
  const data = track(skia.Data.fromBase64(fontBase64));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) {
    throw new Error('fontBase64 is not a decodable font file');
  }
  const font = track(skia.Font(track(typeface), MEASUREMENT_FONT_SIZE_PX));
  // Unrounded advances scale linearly, so one measurement holds at every size.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
}

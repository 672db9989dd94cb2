/** Writes the font subsets that PDFs embed, and the glyph widths that break their lines. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { create as parseFont, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const FONT_DIRECTORY = join(__dirname, '../assets/fonts');
const OUTPUT_PATH = join(__dirname, '../src/pdf/layout/fonts.generated.json');

/** Latin, Greek, Cyrillic, punctuation and currency. Other scripts use system fonts. */
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x384, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x2009, 0x203a],
  [0x20a0, 0x20bf],
  [0x2212, 0x2212],
] as const;

function readFontFile(fontName: string): Buffer {
  return readFileSync(join(FONT_DIRECTORY, `${fontName}.ttf`));
}

function openFont(fontName: string): Font {
  const font = parseFont(readFontFile(fontName));
  if ('fonts' in font) {
    throw new Error(`${fontName} must be a single font, received a collection`);
  }
  return font;
}

/** Returns each advance in thousandths of an em. */
function measureAdvances(fontName: string, codePoints: number[]): number[] {
  const font = openFont(fontName);
  return codePoints.map(codePoint =>
    Math.ceil(
      (font.glyphForCodePoint(codePoint).advanceWidth * 1000) / font.unitsPerEm,
    ),
  );
}

async function encodeSubset(
  fontName: string,
  characters: string,
): Promise<string> {
  const subset = await subsetFont(readFontFile(fontName), characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  return subset.toString('base64');
}

async function generatePdfFonts(): Promise<void> {
  const codePoints = openFont('Inter-Regular').characterSet.filter(codePoint =>
    CODE_POINT_RANGES.some(
      ([first, last]) => first <= codePoint && codePoint <= last,
    ),
  );
  const characters = String.fromCodePoint(...codePoints);
  const fonts = {
    codePoints,
    regularAdvances: measureAdvances('Inter-Regular', codePoints),
    boldAdvances: measureAdvances('Inter-Bold', codePoints),
    woff2Base64: {
      regular: await encodeSubset('Inter-Regular', characters),
      semiBold: await encodeSubset('Inter-SemiBold', characters),
      bold: await encodeSubset('Inter-Bold', characters),
      condensed: await encodeSubset('BarlowSemiCondensed-SemiBold', characters),
    },
  };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(fonts)}\n`);
}

generatePdfFonts();

import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';

import type { ImageSize } from '../../interfaces/ImageProcessor';
import { getLongerEdge } from './skiaImage';
import type { SkiaScope } from './skiaScope';
import { selectFont, type StampFonts } from './stampFonts';

/** A fraction of the longer edge: about 6 pt on a photo a third of an A4 page wide. */
const FONT_SIZE_FRACTION = 0.035;

const MARGIN_EM = 0.4;
const PADDING_EM = 0.45;
const LABEL_HEIGHT_EM = 1.5;
const BASELINE_EM = 1.1;
const CORNER_RADIUS_EM = 0.3;

const LABEL_COLOR = 'rgba(12, 16, 24, 0.85)';
const TEXT_COLOR = 'white';

interface Stamp {
  text: string;
  fonts: StampFonts;
  /** The size of the image on the canvas. */
  size: ImageSize;
}

/** Draws `text` on a dark label in the bottom right corner, shrunk to fit the width. */
export function drawStamp(
  scope: SkiaScope,
  canvas: SkCanvas,
  { text, fonts, size }: Stamp,
): void {
  const font = selectFont(scope, fonts, text);
  const labelWidthEm = measureTextWidthEm(font, text) + 2 * PADDING_EM;
  const fontSizePx = Math.min(
    getLongerEdge(size) * FONT_SIZE_FRACTION,
    size.width / (labelWidthEm + 2 * MARGIN_EM),
  );
  const label = scope.skia.XYWHRect(
    size.width - (labelWidthEm + MARGIN_EM) * fontSizePx,
    size.height - (LABEL_HEIGHT_EM + MARGIN_EM) * fontSizePx,
    labelWidthEm * fontSizePx,
    LABEL_HEIGHT_EM * fontSizePx,
  );
  const radiusPx = CORNER_RADIUS_EM * fontSizePx;

  font.setSize(fontSizePx);
  canvas.drawRRect(
    scope.skia.RRectXY(label, radiusPx, radiusPx),
    createPaint(scope, LABEL_COLOR),
  );
  canvas.drawText(
    text,
    label.x + PADDING_EM * fontSizePx,
    label.y + BASELINE_EM * fontSizePx,
    createPaint(scope, TEXT_COLOR),
    font,
  );
}

function measureTextWidthEm(font: SkFont, text: string): number {
  const advancesPx = font.getGlyphWidths(font.getGlyphIDs(text));
  return advancesPx.reduce((sum, advance) => sum + advance, 0) / font.getSize();
}

function createPaint({ skia, track }: SkiaScope, color: string): SkPaint {
  const paint = track(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}

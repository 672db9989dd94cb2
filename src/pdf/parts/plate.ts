import { collapseWhitespace } from '../../domain/text';
import { markup } from '../html';
import { scaleBlock, type Block } from '../layout/blocks';
import { measureTextWidthPx } from '../layout/textWidth';
import { TEXT_STYLES } from '../layout/theme';

const BAND_COLOR = '#2447C5';
const BORDER_COLOR = '#9AA7BF';
const BAND_WIDTH_PX = 7;
const BORDER_PX = 1;
const PADDING_PX = 6;

const PLATE_HEIGHT_PX = TEXT_STYLES.plate.lineHeightPx + 2 * BORDER_PX;

export function measurePlateWidthPx(plate: string): number {
  return (
    Math.ceil(measureTextWidthPx(plate, 'plate')) +
    BAND_WIDTH_PX +
    2 * (PADDING_PX + BORDER_PX)
  );
}

/** Draws `plate` as a number plate, on one line. */
export function buildPlate(
  plate: string,
  justify: 'flex-start' | 'center' = 'flex-start',
): Block {
  const band = markup`<div style="width:${BAND_WIDTH_PX}px;border-radius:3px 0 0 3px;background:${BAND_COLOR}"></div>`;
  const text = markup`<p class="plate" style="padding:0 ${PADDING_PX}px">${collapseWhitespace(plate)}</p>`;
  const box = {
    html: markup`<div class="inline" style="justify-content:${justify}"><div class="row" style="border:${BORDER_PX}px solid ${BORDER_COLOR};border-radius:4px">${band}${text}</div></div>`,
    heightPx: PLATE_HEIGHT_PX,
  };
  const plateWidthPx = measurePlateWidthPx(plate);
  return widthPx =>
    plateWidthPx <= widthPx
      ? box
      : scaleBlock(() => box, plateWidthPx, widthPx / plateWidthPx);
}

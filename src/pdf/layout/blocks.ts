import { markup, type Html } from '../html';
import { GUTTER_PX, OUTLINE_COLOR } from './theme';

/** Markup with the exact height at which it renders. */
export interface Box {
  html: Html;
  heightPx: number;
}

/** Content that stays on one page, laid out for a given width. */
export type Block = (widthPx: number) => Box;

/** Columns with no `widthPx` share the remaining width equally. */
export interface Column {
  block: Block;
  widthPx?: number;
}

interface RowOptions {
  gapPx?: number;
  align?: 'flex-start' | 'center' | 'flex-end';
}

const CARD_BORDER_PX = 1;
const CARD_PADDING_X_PX = 13;
const CARD_PADDING_Y_PX = 10;

export const EMPTY_BLOCK: Block = () => ({ html: markup``, heightPx: 0 });

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function stackBoxes(boxes: Box[]): Box {
  return {
    html: markup`${boxes.map(box => box.html)}`,
    heightPx: sumValues(boxes.map(box => box.heightPx)),
  };
}

export function stackBlocks(blocks: Block[]): Block {
  return widthPx => stackBoxes(blocks.map(block => block(widthPx)));
}

export function buildSpacer(heightPx: number): Block {
  return () => ({
    html: markup`<div style="height:${heightPx}px"></div>`,
    heightPx,
  });
}

export function addSpaceAbove(heightPx: number, block: Block): Block {
  return stackBlocks([buildSpacer(heightPx), block]);
}

export function buildRow(
  columns: Column[],
  { gapPx = GUTTER_PX, align = 'flex-start' }: RowOptions = {},
): Block {
  return rowWidthPx => {
    const freeWidthPx =
      rowWidthPx -
      gapPx * (columns.length - 1) -
      sumValues(columns.map(column => column.widthPx ?? 0));
    const flexibleCount = columns.filter(
      column => column.widthPx === undefined,
    ).length;
    const cells = columns.map(
      ({ block, widthPx = freeWidthPx / flexibleCount }, index) => {
        const { html, heightPx } = block(widthPx);
        return {
          html: markup`<div style="width:${widthPx}px;margin-left:${index === 0 ? 0 : gapPx}px">${html}</div>`,
          heightPx,
        };
      },
    );
    return {
      html: markup`<div class="row" style="align-items:${align}">${cells.map(cell => cell.html)}</div>`,
      heightPx: Math.max(...cells.map(cell => cell.heightPx)),
    };
  };
}

/** Outlined cards of equal width and height, side by side. */
export function buildCardRow(
  contents: Block[],
  borderStyle: 'solid' | 'dashed' = 'solid',
): Block {
  return rowWidthPx => {
    const widthPx = (rowWidthPx + GUTTER_PX) / contents.length - GUTTER_PX;
    const boxes = contents.map(content =>
      content(widthPx - 2 * (CARD_PADDING_X_PX + CARD_BORDER_PX)),
    );
    const style = `width:${widthPx}px;padding:${CARD_PADDING_Y_PX}px ${CARD_PADDING_X_PX}px;border:${CARD_BORDER_PX}px ${borderStyle} ${OUTLINE_COLOR};border-radius:10px`;
    const cards = boxes.map(
      box => markup`<div style="${style}">${box.html}</div>`,
    );
    return {
      html: markup`<div class="row" style="justify-content:space-between">${cards}</div>`,
      heightPx:
        Math.max(...boxes.map(box => box.heightPx)) +
        2 * (CARD_PADDING_Y_PX + CARD_BORDER_PX),
    };
  };
}

/** Lays `block` out at `widthPx`, then scales it from its top left corner. */
export function scaleBlock(block: Block, widthPx: number, scale: number): Box {
  const box = block(widthPx);
  const heightPx = Math.ceil(box.heightPx * scale);
  return {
    html: markup`<div style="height:${heightPx}px;overflow:hidden"><div style="width:${widthPx}px;transform:scale(${scale});transform-origin:0 0">${box.html}</div></div>`,
    heightPx,
  };
}

/** Scales `block` down when it exceeds `maxHeightPx`, so that extreme input is never clipped. */
export function limitHeight(block: Block, maxHeightPx: number): Block {
  return widthPx => {
    const box = block(widthPx);
    return box.heightPx <= maxHeightPx
      ? box
      : scaleBlock(() => box, widthPx, maxHeightPx / box.heightPx);
  };
}

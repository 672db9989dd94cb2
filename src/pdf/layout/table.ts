import { markup } from '../html';
import { buildRow, EMPTY_BLOCK, type Block, type Column } from './blocks';
import { COLUMN_GAP_PX } from './sections';
import { buildText, type TextOptions } from './text';
import { measureTextWidthPx } from './textWidth';
import { OUTLINE_COLOR, type TextStyleName } from './theme';

const ROW_PADDING_PX = 5;
const RULE_PX = 1;
const MAX_VALUE_WIDTH_PX = 190;

/** Pads `block` and draws a hairline under it. */
export function addRule(block: Block, paddingPx = ROW_PADDING_PX): Block {
  return widthPx => {
    const box = block(widthPx);
    const heightPx = box.heightPx + 2 * paddingPx + RULE_PX;
    return {
      html: markup`<div style="height:${heightPx}px;padding-top:${paddingPx}px;border-bottom:${RULE_PX}px solid ${OUTLINE_COLOR}">${box.html}</div>`,
      heightPx,
    };
  };
}

/** A right-aligned column as wide as its text. */
export function buildValueColumn(
  text: string,
  styleName: TextStyleName,
  options: TextOptions = {},
): Column {
  return {
    block: buildText(text, styleName, { ...options, align: 'right' }),
    widthPx: Math.min(
      MAX_VALUE_WIDTH_PX,
      Math.ceil(measureTextWidthPx(text, styleName)),
    ),
  };
}

export function buildValueRow(
  label: string,
  value: string,
  styleName: TextStyleName = 'body',
  options: TextOptions = {},
): Block {
  return addRule(
    buildRow([
      { block: buildText(label, styleName, options) },
      buildValueColumn(value, styleName, options),
    ]),
  );
}

/** Sets `cells` two to a row, with a hairline under each. */
export function buildTwoColumnRows(cells: Block[]): Block[] {
  return cells
    .filter((_cell, index) => index % 2 === 0)
    .map((left, rowIndex) => {
      const right = cells[2 * rowIndex + 1];
      const blocks = right
        ? [addRule(matchHeight(left, right)), addRule(matchHeight(right, left))]
        : [addRule(left), EMPTY_BLOCK];
      return buildRow(
        blocks.map(block => ({ block })),
        { gapPx: COLUMN_GAP_PX },
      );
    });
}

/** The result needs a parent that sets its height, as `addRule` does. */
function matchHeight(block: Block, neighbour: Block): Block {
  return widthPx => {
    const { html, heightPx } = block(widthPx);
    return { html, heightPx: Math.max(heightPx, neighbour(widthPx).heightPx) };
  };
}

import { markup } from '../html';
import {
  buildRow,
  EMPTY_BLOCK,
  limitHeight,
  stackBoxes,
  type Block,
  type Box,
} from './blocks';
import { CONTENT_WIDTH_PX, TONES, type Tone } from './theme';

/**
 * Content with a possible page break between any two of its boxes. Pagination
 * lowers `photoScale` below 1 when that keeps a section on one page.
 */
export type Flow = (widthPx: number, photoScale: number) => Box[];

/** A section with no content is omitted, with its heading. */
export interface Section {
  heading?: Block;
  /** Replaces `heading` on the section's later pages. */
  continuedHeading?: Block;
  content: (Block | Flow)[];
  /** Highlights the section with a border and a background. */
  frameTone?: Tone;
  /** Starts a new page instead of splitting, if one page can hold the section. */
  keepTogether?: boolean;
  /** May move ahead of earlier sections, to fill the gap at the bottom of a page. */
  isFloating?: boolean;
}

/** With a frame and a running header, these two always fit on an empty page. */
const MAX_HEADING_HEIGHT_PX = 140;
const MAX_BOX_HEIGHT_PX = 560;

const FRAME_BORDER_PX = 2;
const FRAME_PADDING_PX = 13;
const FRAME_SIZE_PX = 2 * (FRAME_BORDER_PX + FRAME_PADDING_PX);

export const COLUMN_GAP_PX = 32;
const MAX_PAIRED_HEIGHT_PX = 300;

/** Joins `flows` into a block with no page break. */
export function stackFlows(flows: Flow[]): Block {
  return widthPx => stackBoxes(flows.flatMap(flow => flow(widthPx, 1)));
}

export function layOutContent(
  section: Section,
  widthPx: number,
  photoScale: number,
): Box[] {
  const innerWidthPx = getInnerWidthPx(section, widthPx);
  return section.content
    .flatMap(item => item(innerWidthPx, photoScale))
    .map(box => limitHeight(() => box, MAX_BOX_HEIGHT_PX)(innerWidthPx));
}

/** The part of `section` on one page: its heading and `boxes`, in its frame. */
export function buildFragment(
  section: Section,
  boxes: Box[],
  isContinued: boolean,
): Block {
  return widthPx => {
    const heading = limitHeight(
      (isContinued ? section.continuedHeading : section.heading) ?? EMPTY_BLOCK,
      MAX_HEADING_HEIGHT_PX,
    );
    const box = stackBoxes([
      heading(getInnerWidthPx(section, widthPx)),
      ...boxes,
    ]);
    return section.frameTone ? addFrame(box, section.frameTone) : box;
  };
}

/** Sets two short sections side by side. Otherwise they follow each other. */
export function pairSections(left: Section, right: Section): Section[] {
  const sections = [left, right];
  const row = buildRow(
    sections.map(section => ({
      block: widthPx =>
        buildFragment(
          section,
          layOutContent(section, widthPx, 1),
          false,
        )(widthPx),
    })),
    { gapPx: COLUMN_GAP_PX },
  );
  const canPair =
    sections.every(section => section.content.length > 0) &&
    row(CONTENT_WIDTH_PX).heightPx <= MAX_PAIRED_HEIGHT_PX;
  return canPair
    ? [{ heading: EMPTY_BLOCK, content: [row], isFloating: true }]
    : sections;
}

function getInnerWidthPx(section: Section, widthPx: number): number {
  return section.frameTone ? widthPx - FRAME_SIZE_PX : widthPx;
}

function addFrame(box: Box, tone: Tone): Box {
  const { color, background } = TONES[tone];
  return {
    html: markup`<div data-highlight="${tone}" style="padding:${FRAME_PADDING_PX}px;border:${FRAME_BORDER_PX}px solid ${color};border-radius:11px;background:${background}">${box.html}</div>`,
    heightPx: box.heightPx + FRAME_SIZE_PX,
  };
}

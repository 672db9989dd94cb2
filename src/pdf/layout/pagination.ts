import { addSpaceAbove, type Box } from './blocks';
import { buildFragment, layOutContent, type Section } from './sections';
import { CONTENT_WIDTH_PX } from './theme';

interface Fragment extends Box {
  section: Section;
}

export interface Page {
  fragments: Fragment[];
  freeHeightPx: number;
}

interface PageHeights {
  firstPageHeightPx: number;
  laterPageHeightPx: number;
}

export const SECTION_GAP_PX = 14;
const HEADED_SECTION_GAP_PX = 18;
const PHOTO_SCALES = [1, 0.92, 0.84, 0.76, 0.68];
/** A section up to this height moves to the next page instead of splitting. */
const MAX_UNSPLIT_HEIGHT_PX = 180;

export function paginateSections(
  sections: Section[],
  { firstPageHeightPx, laterPageHeightPx }: PageHeights,
): Page[] {
  let page: Page = { fragments: [], freeHeightPx: firstPageHeightPx };
  const pages = [page];

  for (const section of sections) {
    let boxes = fitContent(section, page.freeHeightPx);
    let isContinued = false;

    while (boxes.length > 0) {
      const boxCount = countFittingBoxes(
        section,
        boxes,
        isContinued,
        page.freeHeightPx,
      );
      if (boxCount > 0) {
        const fragment = layOutFragment(
          section,
          boxes.slice(0, boxCount),
          isContinued,
        );
        page.fragments.push(fragment);
        page.freeHeightPx -= fragment.heightPx;
        boxes = boxes.slice(boxCount);
        isContinued = true;
      }
      if (boxes.length > 0) {
        page = { fragments: [], freeHeightPx: laterPageHeightPx };
        pages.push(page);
      }
    }
  }
  return pages;
}

/** Uses the largest photo scale at which all of `section` fits, or full size if none does. */
function fitContent(section: Section, freeHeightPx: number): Box[] {
  const photoScale = PHOTO_SCALES.find(scale => {
    const boxes = layOutContent(section, CONTENT_WIDTH_PX, scale);
    return layOutFragment(section, boxes, false).heightPx <= freeHeightPx;
  });
  return layOutContent(section, CONTENT_WIDTH_PX, photoScale ?? 1);
}

function countFittingBoxes(
  section: Section,
  boxes: Box[],
  isContinued: boolean,
  freeHeightPx: number,
): number {
  let heightPx = layOutFragment(section, [], isContinued).heightPx;
  const overflowIndex = boxes.findIndex(box => {
    heightPx += box.heightPx;
    return heightPx > freeHeightPx;
  });
  if (overflowIndex === -1) {
    return boxes.length;
  }
  const isShort =
    layOutFragment(section, boxes, isContinued).heightPx <=
    MAX_UNSPLIT_HEIGHT_PX;
  return isShort ? 0 : overflowIndex;
}

function layOutFragment(
  section: Section,
  boxes: Box[],
  isContinued: boolean,
): Fragment {
  const gapPx =
    section.heading && !section.frameTone
      ? HEADED_SECTION_GAP_PX
      : SECTION_GAP_PX;
  const block = addSpaceAbove(
    gapPx,
    buildFragment(section, boxes, isContinued),
  );
  return { ...block(CONTENT_WIDTH_PX), section };
}

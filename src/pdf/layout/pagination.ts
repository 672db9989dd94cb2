import { addSpaceAbove, type Box } from './blocks';
import { buildFragment, layOutContent, type Section } from './sections';
import { CONTENT_WIDTH_PX } from './theme';

interface Fragment extends Box {
  section: Section;
}

interface Page {
  fragments: Fragment[];
  freeHeightPx: number;
}

interface PageHeights {
  firstPageHeightPx: number;
  laterPageHeightPx: number;
}

/** The boxes of a section that are not on a page yet. */
interface Remainder {
  section: Section;
  boxes: Box[];
  isContinued: boolean;
}

export const SECTION_GAP_PX = 14;
const HEADED_SECTION_GAP_PX = 20;
/** Tried in order, to make room for the next section on the same page. */
const SLIGHT_PHOTO_SCALES = [1, 0.92, 0.84];
/** Tried in order, to keep a section on one page. */
const PHOTO_SCALES = [...SLIGHT_PHOTO_SCALES, 0.76, 0.68];
/** A zone opens with its first photos and its note. */
const OPENING_BOX_COUNT = 2;
/** A section up to this height moves to the next page instead of splitting. */
const MAX_UNSPLIT_HEIGHT_PX = 180;

export function paginateSections(
  sections: Section[],
  { firstPageHeightPx, laterPageHeightPx }: PageHeights,
): Page[] {
  let queue = sections.filter(
    section => startSection(section, 1).boxes.length > 0,
  );
  let page: Page = { fragments: [], freeHeightPx: firstPageHeightPx };
  const pages = [page];

  for (let section = queue.shift(); section; section = queue.shift()) {
    const photoScale = choosePhotoScale(section, queue[0], page.freeHeightPx);
    const maxUnsplitHeightPx = section.keepTogether
      ? laterPageHeightPx
      : MAX_UNSPLIT_HEIGHT_PX;
    let remainder = fillPage(
      page,
      startSection(section, photoScale),
      maxUnsplitHeightPx,
    );
    if (!remainder.isContinued) {
      queue = addFloatingSections(page, queue);
    }
    while (remainder.boxes.length > 0) {
      page = { fragments: [], freeHeightPx: laterPageHeightPx };
      pages.push(page);
      remainder = fillPage(page, remainder, maxUnsplitHeightPx);
    }
  }
  return pages;
}

/** Prefers room for `nextSection` too, then for all of `section`, then for its opening boxes. */
function choosePhotoScale(
  section: Section,
  nextSection: Section | undefined,
  freeHeightPx: number,
): number {
  const findScale = (
    scales: number[],
    heightPx: number,
    boxCount = Infinity,
  ): number | undefined =>
    scales.find(scale => {
      const remainder = startSection(section, scale);
      return (
        countFittingBoxes(remainder, heightPx) >=
        Math.min(boxCount, remainder.boxes.length)
      );
    });
  const nextHeightPx = nextSection
    ? layOutFragment(startSection(nextSection, 1)).heightPx
    : 0;

  return (
    findScale(SLIGHT_PHOTO_SCALES, freeHeightPx - nextHeightPx) ??
    findScale(PHOTO_SCALES, freeHeightPx) ??
    findScale(PHOTO_SCALES, freeHeightPx, OPENING_BOX_COUNT) ??
    1
  );
}

/** Adds each floating section of `queue` that fits whole to `page`, and returns the others. */
function addFloatingSections(page: Page, queue: Section[]): Section[] {
  const remainingSections: Section[] = [];
  for (const section of queue) {
    const isAdded =
      section.isFloating &&
      fillPage(page, startSection(section, 1), Infinity).boxes.length === 0;
    if (!isAdded) {
      remainingSections.push(section);
    }
  }
  return remainingSections;
}

/** Adds the boxes that fit to `page`, and returns the rest. */
function fillPage(
  page: Page,
  remainder: Remainder,
  maxUnsplitHeightPx: number,
): Remainder {
  const { section, boxes } = remainder;
  const boxCount = countFittingBoxes(remainder, page.freeHeightPx);
  const wouldSplitNeedlessly =
    boxCount < boxes.length &&
    layOutFragment(remainder).heightPx <= maxUnsplitHeightPx;
  if (boxCount === 0 || wouldSplitNeedlessly) {
    return remainder;
  }
  const fragment = layOutFragment({
    ...remainder,
    boxes: boxes.slice(0, boxCount),
  });
  page.fragments.push(fragment);
  page.freeHeightPx -= fragment.heightPx;
  return { section, boxes: boxes.slice(boxCount), isContinued: true };
}

function countFittingBoxes(remainder: Remainder, freeHeightPx: number): number {
  let heightPx = layOutFragment({ ...remainder, boxes: [] }).heightPx;
  const overflowIndex = remainder.boxes.findIndex(box => {
    heightPx += box.heightPx;
    return heightPx > freeHeightPx;
  });
  return overflowIndex === -1 ? remainder.boxes.length : overflowIndex;
}

function startSection(section: Section, photoScale: number): Remainder {
  return {
    section,
    boxes: layOutContent(section, CONTENT_WIDTH_PX, photoScale),
    isContinued: false,
  };
}

function layOutFragment({ section, boxes, isContinued }: Remainder): Fragment {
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

import type { PhotoSets } from '../../domain/comparedSubjects';
import type { Photo } from '../../domain/entities/photo';
import type { ReportType } from '../../domain/entities/report';
import {
  addSpaceAbove,
  buildRow,
  EMPTY_BLOCK,
  type Block,
} from '../layout/blocks';
import { buildText } from '../layout/text';
import { GUTTER_PX } from '../layout/theme';
import { buildPhoto, getFrameAspectRatio } from '../parts/photo';
import type { PdfContext } from '../pdfDocument';

function buildColumnPair(before: Block, after: Block): Block {
  return buildRow([{ block: before }, { block: after }]);
}

export function buildColumnLabels({ t }: PdfContext): Block {
  const buildLabel = (type: ReportType): Block =>
    buildText(t(`pdf.column.${type}`), 'label');
  return addSpaceAbove(
    4,
    buildColumnPair(buildLabel('checkin'), buildLabel('checkout')),
  );
}

/** One row for each index, with the check-in's photo beside the check-out's. */
export function buildPhotoPairs(
  { before, after }: PhotoSets,
  maxHeightPx: number,
  context: PdfContext,
): Block[] {
  return Array.from(
    { length: Math.max(before.length, after.length) },
    (_, index) =>
      buildPhotoPair(before[index], after[index], maxHeightPx, context),
  );
}

function buildPhotoPair(
  before: Photo | undefined,
  after: Photo | undefined,
  maxHeightPx: number,
  context: PdfContext,
): Block {
  const aspectRatios = [before, after].flatMap(photo =>
    photo ? getFrameAspectRatio(photo) : [],
  );
  return widthPx => {
    const columnWidthPx = (widthPx - GUTTER_PX) / 2;
    const heightPx = Math.ceil(
      Math.min(maxHeightPx, columnWidthPx / Math.min(...aspectRatios)),
    );
    const buildCell = (photo: Photo | undefined): Block =>
      photo ? buildPhoto(photo, heightPx, context) : EMPTY_BLOCK;
    return buildColumnPair(buildCell(before), buildCell(after))(widthPx);
  };
}

import type { Photo } from '../../domain/entities/photo';
import {
  addSpaceAbove,
  buildRow,
  buildSpacer,
  EMPTY_BLOCK,
  stackBlocks,
  sumValues,
  type Block,
  type Column,
} from '../layout/blocks';
import type { Flow } from '../layout/sections';
import { GUTTER_PX } from '../layout/theme';
import type { PdfContext } from '../pdfDocument';
import { buildPhoto, getFrameAspectRatio } from './photo';

export interface PhotoTile {
  photo: Photo;
  /** Printed above the photo. */
  title?: Block;
}

interface PhotoSize {
  /** The length that each photo's longer edge should be near. */
  longEdgePx: number;
  maxHeightPx: number;
}

/** Two landscape or three portrait photos to a row. */
export const LARGE_PHOTO_SIZE: PhotoSize = {
  longEdgePx: 335,
  maxHeightPx: 330,
};
/** Three landscape or four portrait photos to a row. */
export const SMALL_PHOTO_SIZE: PhotoSize = {
  longEdgePx: 225,
  maxHeightPx: 250,
};

export const PHOTO_ROW_GAP_PX = 10;
const TITLE_GAP_PX = 3;
/** How far above its target size a row may grow to fill the width. */
const MAX_ENLARGEMENT = 1.3;

/** Packs photos of any orientation, in order and uncropped, into rows that fill the width. */
export function buildPhotoRows(
  tiles: PhotoTile[],
  size: PhotoSize,
  context: PdfContext,
): Flow {
  return (widthPx, photoScale) => {
    // Smaller than this, the stamp would be illegible.
    const longEdgePx = Math.max(
      size.longEdgePx * photoScale,
      SMALL_PHOTO_SIZE.longEdgePx,
    );
    const maxHeightPx = (size.maxHeightPx * longEdgePx) / size.longEdgePx;

    return splitIntoRows(tiles, widthPx, longEdgePx).map(row => {
      const enlargement = computeEnlargement(row, widthPx, longEdgePx);
      const justifiedHeightPx = computeJustifiedHeightPx(row, widthPx);
      const heightPx =
        enlargement > MAX_ENLARGEMENT
          ? justifiedHeightPx / enlargement
          : justifiedHeightPx;
      return buildPhotoRow(
        row,
        Math.floor(Math.min(heightPx, maxHeightPx)),
        context,
      )(widthPx);
    });
  };
}

/** A row takes the next photo while that brings its photos nearer to `longEdgePx`. */
function splitIntoRows(
  tiles: PhotoTile[],
  widthPx: number,
  longEdgePx: number,
): PhotoTile[][] {
  const computeError = (row: PhotoTile[]): number =>
    Math.abs(Math.log(computeEnlargement(row, widthPx, longEdgePx)));
  const rows: PhotoTile[][] = [];
  for (const tile of tiles) {
    const row = rows[rows.length - 1];
    if (row && computeError([...row, tile]) < computeError(row)) {
      row.push(tile);
    } else {
      rows.push([tile]);
    }
  }
  return rows;
}

/** The mean longer edge of `row` at full width, as a multiple of `longEdgePx`. */
function computeEnlargement(
  row: PhotoTile[],
  widthPx: number,
  longEdgePx: number,
): number {
  const edgeRatios = row.map(({ photo }) =>
    Math.max(1, getFrameAspectRatio(photo)),
  );
  return (
    (computeJustifiedHeightPx(row, widthPx) * sumValues(edgeRatios)) /
    (row.length * longEdgePx)
  );
}

function computeJustifiedHeightPx(row: PhotoTile[], widthPx: number): number {
  const aspectRatios = row.map(({ photo }) => getFrameAspectRatio(photo));
  return (widthPx - GUTTER_PX * (row.length - 1)) / sumValues(aspectRatios);
}

function buildPhotoRow(
  row: PhotoTile[],
  heightPx: number,
  context: PdfContext,
): Block {
  const buildCells = (buildCell: (tile: PhotoTile) => Block): Column[] =>
    row.map(tile => ({
      block: buildCell(tile),
      widthPx: heightPx * getFrameAspectRatio(tile.photo),
    }));
  const titles = buildCells(({ title }) =>
    title ? stackBlocks([title, buildSpacer(TITLE_GAP_PX)]) : EMPTY_BLOCK,
  );
  const photos = buildCells(({ photo }) =>
    buildPhoto(photo, heightPx, context),
  );
  return addSpaceAbove(
    PHOTO_ROW_GAP_PX,
    stackBlocks([buildRow(titles, { align: 'flex-end' }), buildRow(photos)]),
  );
}

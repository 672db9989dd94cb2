import {
  ANNOTATION_COLOR_VALUES,
  buildAnnotationPaths,
} from '../../domain/annotationPaths';
import type { Photo } from '../../domain/entities/photo';
import { markup, type Html } from '../html';
import {
  addSpaceAbove,
  limitHeight,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import { buildText } from '../layout/text';
import { getImageSource, type PdfContext } from '../pdfDocument';

/** Beyond these ratios the frame stops following the photo, so a caption always has room. */
const MIN_FRAME_ASPECT_RATIO = 9 / 16;
const MAX_FRAME_ASPECT_RATIO = 2.2;
const FRAME_COLOR = 'rgba(16, 25, 46, 0.06)';
const MISSING_PHOTO_PADDING_PX = 8;
const DARK_HALO_COLOR = 'rgba(16, 25, 46, 0.55)';
const LIGHT_HALO_COLOR = 'rgba(255, 255, 255, 0.85)';
const HALO_WIDTH_PX = 2;

export function getFrameAspectRatio({ width, height }: Photo): number {
  return Math.min(
    MAX_FRAME_ASPECT_RATIO,
    Math.max(MIN_FRAME_ASPECT_RATIO, width / height),
  );
}

/** The whole of `photo` with its annotations, centred in a frame of `heightPx`. */
export function buildPhoto(
  photo: Photo,
  heightPx: number,
  context: PdfContext,
): Block {
  const source = getImageSource(photo, context);
  const frame: Block = widthPx => {
    const content =
      source === null
        ? renderMissingPhoto(photo, widthPx, heightPx, context)
        : renderImage(
            photo,
            source,
            Math.min(widthPx / photo.width, heightPx / photo.height),
          );
    return {
      html: markup`<div class="inline" style="justify-content:center;height:${heightPx}px;border-radius:6px;background:${FRAME_COLOR}">${content}</div>`,
      heightPx,
    };
  };
  return photo.captureSource === 'gallery'
    ? stackBlocks([
        frame,
        addSpaceAbove(2, buildText(context.t('pdf.importedPhoto'), 'caption')),
      ])
    : frame;
}

function renderImage(photo: Photo, source: string, scale: number): Html {
  const size = {
    width: Math.round(photo.width * scale),
    height: Math.round(photo.height * scale),
  };
  return markup`<div style="position:relative;width:${size.width}px;height:${size.height}px"><img class="overlay" alt="" src="${source}">${renderAnnotations(photo, size)}</div>`;
}

/**
 * Draws each stroke twice from one definition: first as a contrasting halo, which
 * keeps it visible in greyscale and on any paint, then in its own colour.
 */
function renderAnnotations(
  photo: Photo,
  size: { width: number; height: number },
): Html {
  const strokes = buildAnnotationPaths(photo.annotations, size).map(
    ({ d, color, strokeWidth }, index) => {
      const id = `${photo.id}-${index}`;
      const haloColor =
        color === ANNOTATION_COLOR_VALUES.red
          ? LIGHT_HALO_COLOR
          : DARK_HALO_COLOR;
      const halo = markup`<g stroke="${haloColor}" stroke-width="${strokeWidth + HALO_WIDTH_PX}"><path id="${id}" d="${d}"/></g>`;
      return markup`${halo}<use href="#${id}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
    },
  );
  return strokes.length === 0
    ? markup``
    : markup`<svg class="overlay" viewBox="0 0 ${size.width} ${size.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${strokes}</svg>`;
}

function renderMissingPhoto(
  photo: Photo,
  widthPx: number,
  heightPx: number,
  { t }: PdfContext,
): Html {
  const notice = stackBlocks([
    buildText(t('pdf.photoMissing'), 'strong', { align: 'center' }),
    buildText(`SHA-256\n${photo.sha256}`, 'hash', { align: 'center' }),
  ]);
  const noticeWidthPx = widthPx - 2 * MISSING_PHOTO_PADDING_PX;
  return markup`<div style="width:${noticeWidthPx}px">${limitHeight(notice, heightPx)(noticeWidthPx).html}</div>`;
}

import { buildAnnotationPaths } from '../../domain/annotationPaths';
import type { Photo } from '../../domain/entities/photo';
import { markup, type Html } from '../html';
import {
  addSpaceAbove,
  limitHeight,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import { buildText } from '../layout/text';
import { TONES } from '../layout/theme';
import { getImageUri, type PdfContext } from '../pdfDocument';

/** Beyond these ratios the frame stops following the photo, so a caption always has room. */
const MIN_FRAME_ASPECT_RATIO = 9 / 16;
const MAX_FRAME_ASPECT_RATIO = 2.2;
const FRAME_COLOR = 'rgba(16, 25, 46, 0.06)';
const MISSING_PHOTO_PADDING_PX = 8;
const HALO_WIDTH_FACTOR = 1.6;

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
  const uri = getImageUri(photo, context);
  const frame: Block = widthPx => {
    const content =
      uri === null
        ? renderMissingPhoto(photo, widthPx, heightPx, context)
        : renderImage(
            photo,
            uri,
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

function renderImage(photo: Photo, uri: string, scale: number): Html {
  const size = { width: photo.width * scale, height: photo.height * scale };
  return markup`<div style="position:relative;width:${size.width}px;height:${size.height}px"><img class="overlay" alt="" src="${uri}">${renderAnnotations(photo)}</div>`;
}

/** A dark halo under each stroke keeps it visible in greyscale and on any paint colour. */
function renderAnnotations(photo: Photo): Html {
  const paths = buildAnnotationPaths(photo.annotations, photo).map(
    ({ d, color, strokeWidth }) =>
      markup`<path d="${d}" stroke="${TONES.ink.color}" stroke-opacity="0.55" stroke-width="${strokeWidth * HALO_WIDTH_FACTOR}"/><path d="${d}" stroke="${color}" stroke-width="${strokeWidth}"/>`,
  );
  return paths.length === 0
    ? markup``
    : markup`<svg class="overlay" viewBox="0 0 ${photo.width} ${photo.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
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

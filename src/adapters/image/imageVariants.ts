import type { SkImage } from '@shopify/react-native-skia';

import type { MediaContent } from '../../domain/entities/media';
import { UnreadableImageError } from '../../domain/errors';
import type { ImageVariant } from '../../interfaces/ImageProcessor';
import { drawScaledImage, scaleToFit } from './imageScaling';
import { drawStamp } from './imageStamp';
import {
  createImage,
  encodeImage,
  getLongerEdge,
  getSize,
  openImage,
  readPixels,
} from './skiaImage';
import { yieldToEventLoop, type SkiaScope } from './skiaScope';
import type { StampFonts } from './stampFonts';

const SIZE_ESTIMATE_MARGIN = 0.95;

/** Decodes `base64` once, and yields to the event loop before each draw and each encoding. */
export async function renderVariants(
  scope: SkiaScope,
  base64: string,
  variants: ImageVariant[],
  fonts: StampFonts,
): Promise<MediaContent[]> {
  const maxEdgePx = Math.max(1, ...variants.map(item => item.maxEdgePx));
  const source = await decodeImage(scope, base64, maxEdgePx);
  const contents: MediaContent[] = [];
  for (const variant of variants) {
    contents.push(await renderVariant(scope, source, variant, fonts));
  }
  return contents;
}

/** Draws the source once, because Skia may decode a large file again for each draw. */
async function decodeImage(
  scope: SkiaScope,
  base64: string,
  maxEdgePx: number,
): Promise<SkImage> {
  const source = openImage(scope, base64);
  const size = scaleToFit(getSize(source), maxEdgePx);
  await yieldToEventLoop();
  const image = createImage(scope, size, canvas =>
    drawScaledImage(canvas, source, size),
  );
  // When decoding fails, Skia draws nothing and reports no error.
  if (readPixels(image).every(byte => byte === 0)) {
    throw new UnreadableImageError();
  }
  return image;
}

/** Every attempt to meet `variant.budget` starts from `source`, so the result is compressed once. */
async function renderVariant(
  scope: SkiaScope,
  source: SkImage,
  variant: ImageVariant,
  fonts: StampFonts,
): Promise<MediaContent> {
  const { format, quality, budget } = variant;
  await yieldToEventLoop();
  const image = drawVariant(scope, source, variant, fonts);
  await yieldToEventLoop();
  let content = encodeImage(image, format, quality);
  if (!budget) {
    return content;
  }

  const { maxBase64Length, minQuality } = budget;
  if (content.base64.length > maxBase64Length && quality > minQuality) {
    await yieldToEventLoop();
    content = encodeImage(image, format, minQuality);
  }
  // A file's size is roughly proportional to the image's area.
  const scale = Math.sqrt(maxBase64Length / content.base64.length);
  const edgePx = getLongerEdge(getSize(image));
  if (scale >= 1 || edgePx === 1) {
    return content;
  }
  const maxEdgePx = Math.floor(edgePx * scale * SIZE_ESTIMATE_MARGIN);
  const smallerVariant = { ...variant, maxEdgePx, quality: minQuality };
  return renderVariant(scope, source, smallerVariant, fonts);
}

function drawVariant(
  scope: SkiaScope,
  source: SkImage,
  { maxEdgePx, format, stampText }: ImageVariant,
  fonts: StampFonts,
): SkImage {
  const size = scaleToFit(getSize(source), maxEdgePx);
  return createImage(scope, size, canvas => {
    if (format === 'jpeg') {
      canvas.clear(scope.skia.Color('white'));
    }
    drawScaledImage(canvas, source, size);
    if (stampText) {
      drawStamp(scope, canvas, { text: stampText, fonts, size });
    }
  });
}

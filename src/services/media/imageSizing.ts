import type { MediaContent } from '../../domain/entities/media';
import { UnreadableImageError } from '../../domain/errors';
import type {
  ImageProcessor,
  ImageVariant,
} from '../../interfaces/ImageProcessor';

const REDUCED_QUALITY = 60;
const SIZE_ESTIMATE_MARGIN = 0.95;

export async function renderVariant(
  imageProcessor: ImageProcessor,
  base64: string,
  variant: ImageVariant,
): Promise<MediaContent> {
  const [content] = await imageProcessor.renderVariants(base64, [variant]);
  if (!content) {
    throw new UnreadableImageError();
  }
  return content;
}

/**
 * Re-encodes `source`, whose longer edge is `edgePx`, until it has at most
 * `maxBase64Length` characters. Lowers the quality first, then the resolution.
 */
export async function fitJpegToBudget(
  imageProcessor: ImageProcessor,
  source: MediaContent,
  edgePx: number,
  maxBase64Length: number,
): Promise<MediaContent> {
  let result = source;
  let maxEdgePx = edgePx;
  while (result.base64.length > maxBase64Length) {
    result = await renderVariant(imageProcessor, source.base64, {
      maxEdgePx,
      format: 'jpeg',
      quality: REDUCED_QUALITY,
    });
    // A JPEG's size is roughly proportional to its area.
    const scale = Math.sqrt(maxBase64Length / result.base64.length);
    maxEdgePx = Math.floor(maxEdgePx * scale * SIZE_ESTIMATE_MARGIN);
  }
  return result;
}

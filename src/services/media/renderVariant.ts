import type { MediaContent } from '../../domain/entities/media';
import { UnreadableImageError } from '../../domain/errors';
import type {
  ImageProcessor,
  ImageVariant,
} from '../../interfaces/ImageProcessor';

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

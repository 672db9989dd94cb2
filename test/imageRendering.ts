import type { ImageVariant } from '../src/interfaces/ImageProcessor';
import { decodePixels } from './imageFixtures';
import { createNodeImageProcessor } from './skia';

export async function renderBase64(
  base64: string,
  variant: Partial<ImageVariant> = {},
) {
  const processor = await createNodeImageProcessor();
  const [content] = await processor.renderVariants(base64, [
    { maxEdgePx: 1280, format: 'jpeg', quality: 90, ...variant },
  ]);
  return content!.base64;
}

export async function renderPixels(
  base64: string,
  variant?: Partial<ImageVariant>,
) {
  return decodePixels(await renderBase64(base64, variant));
}

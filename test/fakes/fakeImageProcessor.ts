import { randomUUID } from 'node:crypto';

import { UnreadableImageError } from '../../src/domain/errors';
import type {
  ImageProcessor,
  ImageVariant,
} from '../../src/interfaces/ImageProcessor';

const FILE_SIGNATURES = {
  jpeg: Buffer.from('ffd8ffe000104a46', 'hex'),
  png: Buffer.from('89504e470d0a1a0a', 'hex'),
};

interface FakeImage {
  format: 'jpeg' | 'png';
  width: number;
  height: number;
  label: string;
  stampText?: string;
  /** For a signature: how much of the pad the strokes span. */
  extentFraction: number;
}

/** A fake image is a real file signature followed by its description in JSON. */
export function encodeFakeImage(overrides: Partial<FakeImage> = {}) {
  const image: FakeImage = {
    format: 'jpeg',
    width: 1600,
    height: 1200,
    label: randomUUID(),
    extentFraction: 0.6,
    ...overrides,
  };
  return Buffer.concat([
    FILE_SIGNATURES[image.format],
    Buffer.from(JSON.stringify(image)),
  ]);
}

export function decodeFakeImage(base64: string): FakeImage {
  try {
    return JSON.parse(
      Buffer.from(base64, 'base64')
        .subarray(FILE_SIGNATURES.jpeg.length)
        .toString(),
    );
  } catch {
    throw new UnreadableImageError();
  }
}

/** For tests that do not look at pixels. `test/skia.ts` has the real processor. */
export class FakeImageProcessor implements ImageProcessor {
  async measureImage(base64: string) {
    const { width, height } = decodeFakeImage(base64);
    return { width, height };
  }

  async renderVariants(base64: string, variants: ImageVariant[]) {
    const image = decodeFakeImage(base64);
    return variants.map(
      ({ maxEdgePx, format, stampText = image.stampText }) => {
        const scale = Math.min(
          1,
          maxEdgePx / Math.max(image.width, image.height),
        );
        const content = encodeFakeImage({
          ...image,
          format,
          stampText,
          width: Math.round(image.width * scale),
          height: Math.round(image.height * scale),
        });
        return { mime: `image/${format}`, base64: content.toString('base64') };
      },
    );
  }

  async trimTransparentEdges(base64: string) {
    const { extentFraction } = decodeFakeImage(base64);
    return { content: { mime: 'image/png', base64 }, extentFraction };
  }
}

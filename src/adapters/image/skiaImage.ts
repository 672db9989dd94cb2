import type {
  AlphaType,
  ColorType,
  ImageFormat,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';

import type { MediaContent } from '../../domain/entities/media';
import { UnreadableImageError } from '../../domain/errors';
import type { ImageSize, ImageVariant } from '../../interfaces/ImageProcessor';
import { isCompleteImageFile } from './imageContainer';
import type { SkiaScope } from './skiaScope';

// Importing these enums as values would load Skia's native module.
const IMAGE_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = {
  jpeg: 3,
  png: 4,
};
const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED_ALPHA: AlphaType.Premul = 2;

/** Reads the header only. Skia decodes the pixels, upright, when they are first used. */
export function openImage({ skia, track }: SkiaScope, base64: string): SkImage {
  const image =
    isCompleteImageFile(base64) &&
    skia.Image.MakeImageFromEncoded(track(skia.Data.fromBase64(base64)));
  if (!image) {
    throw new UnreadableImageError();
  }
  return track(image);
}

export function readPixels(image: SkImage): Uint8Array | Float32Array {
  const pixels = image.readPixels(0, 0, {
    ...getSize(image),
    colorType: RGBA_8888,
    alphaType: PREMULTIPLIED_ALPHA,
  });
  if (!pixels) {
    throw new UnreadableImageError();
  }
  return pixels;
}

/** Returns a new image of `size` that holds what `draw` paints on a transparent canvas. */
export function createImage(
  { skia, track }: SkiaScope,
  { width, height }: ImageSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot allocate a surface of ${width}x${height} pixels`);
  }
  const canvas = track(surface).getCanvas();
  canvas.clear(skia.Color('transparent'));
  draw(canvas);
  return track(surface.makeImageSnapshot());
}

export function encodeImage(
  image: SkImage,
  format: ImageVariant['format'],
  quality: number,
): MediaContent {
  return {
    mime: `image/${format}`,
    base64: image.encodeToBase64(IMAGE_FORMATS[format], quality),
  };
}

export function getSize(image: SkImage): ImageSize {
  return { width: image.width(), height: image.height() };
}

export function getLongerEdge({ width, height }: ImageSize): number {
  return Math.max(width, height);
}

import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkRect,
} from '@shopify/react-native-skia';

import type { MediaContent } from '../domain/entities/media';
import { UnreadableImageError } from '../domain/errors';
import type {
  ImageProcessor,
  ImageSize,
  ImageVariant,
  TrimmedImage,
} from '../interfaces/ImageProcessor';
import { isCompleteImageFile } from './imageContainer';
import { drawStamp } from './imageStamp';
import { runInSkiaScope, type SkiaScope } from './skiaScope';

// Importing these enums as values would load Skia's native module.
const IMAGE_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = {
  jpeg: 3,
  png: 4,
};
const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;
const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED_ALPHA: AlphaType.Premul = 2;

const BYTES_PER_PIXEL = 4;
const ALPHA_BYTE_OFFSET = 3;

/** `loadStampFontBase64` supplies the TTF file of Barlow Semi Condensed SemiBold. */
export function createImageProcessor(
  skia: typeof Skia,
  loadStampFontBase64: () => Promise<string>,
): ImageProcessor {
  let stampFontBase64: string | undefined;

  return {
    measureImage: base64 =>
      runInSkiaScope(skia, scope => getSize(openImage(scope, base64))),

    async renderVariants(base64, variants) {
      const fontBase64 = stampFontBase64 ?? (await loadStampFontBase64());
      stampFontBase64 = fontBase64;
      return runInSkiaScope(skia, scope => {
        const maxEdgePx = Math.max(1, ...variants.map(item => item.maxEdgePx));
        const image = decodeImage(scope, base64, maxEdgePx);
        return variants.map(variant =>
          renderVariant(scope, image, variant, fontBase64),
        );
      });
    },

    trimTransparentEdges: base64 =>
      runInSkiaScope(skia, scope => trimImage(scope, openImage(scope, base64))),
  };
}

/** Reads the header only. Skia decodes the pixels, upright, when they are first used. */
function openImage({ skia, track }: SkiaScope, base64: string): SkImage {
  const image =
    isCompleteImageFile(base64) &&
    skia.Image.MakeImageFromEncoded(track(skia.Data.fromBase64(base64)));
  if (!image) {
    throw new UnreadableImageError();
  }
  return track(image);
}

/** Draws the source once, because Skia may decode a large file again for each draw. */
function decodeImage(
  scope: SkiaScope,
  base64: string,
  maxEdgePx: number,
): SkImage {
  const source = openImage(scope, base64);
  const size = scaleToFit(getSize(source), maxEdgePx);
  const image = createImage(scope, size, canvas =>
    drawScaledImage(canvas, source, size),
  );
  // When decoding fails, Skia draws nothing and reports no error.
  if (readPixels(image).every(byte => byte === 0)) {
    throw new UnreadableImageError();
  }
  return image;
}

function renderVariant(
  scope: SkiaScope,
  source: SkImage,
  { maxEdgePx, format, quality, stampText }: ImageVariant,
  fontBase64: string,
): MediaContent {
  const size = scaleToFit(getSize(source), maxEdgePx);
  const image = createImage(scope, size, canvas => {
    if (format === 'jpeg') {
      canvas.clear(scope.skia.Color('white'));
    }
    drawScaledImage(canvas, source, size);
    if (stampText) {
      drawStamp(scope, canvas, { text: stampText, fontBase64, size });
    }
  });
  return encodeImage(image, format, quality);
}

function trimImage(scope: SkiaScope, source: SkImage): TrimmedImage | null {
  const bounds = findVisibleBounds(source);
  if (!bounds) {
    return null;
  }
  const image = createImage(scope, bounds, canvas =>
    canvas.drawImage(source, -bounds.x, -bounds.y),
  );
  return {
    content: encodeImage(image, 'png', 100),
    extentFraction: getLongerEdge(bounds) / getLongerEdge(getSize(source)),
  };
}

function findVisibleBounds(image: SkImage): SkRect | null {
  const { width, height } = getSize(image);
  const pixels = readPixels(image);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * BYTES_PER_PIXEL + ALPHA_BYTE_OFFSET] !== 0) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = y + 1;
      }
    }
  }
  return right === 0
    ? null
    : { x: left, y: top, width: right - left, height: bottom - top };
}

function readPixels(image: SkImage): Uint8Array | Float32Array {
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
function createImage(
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

/**
 * Mipmaps average every source pixel, so a thin scratch survives the downscale.
 * The canvas is scaled because `drawImageRectOptions` ignores mipmaps on a phone.
 */
function drawScaledImage(
  canvas: SkCanvas,
  source: SkImage,
  { width, height }: ImageSize,
): void {
  canvas.save();
  canvas.scale(width / source.width(), height / source.height());
  canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
  canvas.restore();
}

function encodeImage(
  image: SkImage,
  format: ImageVariant['format'],
  quality: number,
): MediaContent {
  return {
    mime: `image/${format}`,
    base64: image.encodeToBase64(IMAGE_FORMATS[format], quality),
  };
}

function scaleToFit(size: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / getLongerEdge(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

function getSize(image: SkImage): ImageSize {
  return { width: image.width(), height: image.height() };
}

function getLongerEdge({ width, height }: ImageSize): number {
  return Math.max(width, height);
}

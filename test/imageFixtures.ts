import { randomBytes } from 'node:crypto';

import type { ImageSize } from '../src/interfaces/ImageProcessor';
import { loadSkia } from './skia';

// The values of Skia's ImageFormat, ColorType and AlphaType enums.
const IMAGE_FORMATS = { jpeg: 3, png: 4, webp: 6 };
const UNPREMULTIPLIED_RGBA = { colorType: 4, alphaType: 3 };

interface Rectangle extends ImageSize {
  x: number;
  y: number;
  color: string;
}

interface Drawing extends ImageSize {
  format: keyof typeof IMAGE_FORMATS;
  background: string;
  rectangles: Rectangle[];
}

/** Returns the base64 of an image made of coloured rectangles. */
export async function drawImageFile({
  width = 400,
  height = 300,
  format = 'png',
  background = 'white',
  rectangles = [],
}: Partial<Drawing> = {}): Promise<string> {
  const skia = await loadSkia();
  const surface = skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  canvas.clear(skia.Color(background));
  for (const { color, ...bounds } of rectangles) {
    paint.setColor(skia.Color(color));
    canvas.drawRect(bounds, paint);
  }
  return surface.makeImageSnapshot().encodeToBase64(IMAGE_FORMATS[format], 95);
}

/** Returns a JPEG of enlarged noise, which compresses worse than a photo of a van. */
export async function drawNoiseJpeg({
  width,
  height,
}: ImageSize): Promise<Buffer> {
  const skia = await loadSkia();
  const noiseSize = { width: 480, height: 360 };
  const bytesPerRow = noiseSize.width * 4;
  const noise = skia.Image.MakeImage(
    { ...noiseSize, ...UNPREMULTIPLIED_RGBA },
    skia.Data.fromBytes(randomBytes(bytesPerRow * noiseSize.height)),
    bytesPerRow,
  )!;
  const surface = skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('white'));
  canvas.scale(width / noiseSize.width, height / noiseSize.height);
  canvas.drawImage(noise, 0, 0);
  return Buffer.from(
    surface.makeImageSnapshot().encodeToBytes(IMAGE_FORMATS.jpeg, 75),
  );
}

/** Inserts an EXIF segment with `orientation`, followed by the bytes of `thumbnailBase64`. */
export function addExifSegment(
  jpegBase64: string,
  orientation: number,
  thumbnailBase64 = '',
): string {
  const jpeg = Buffer.from(jpegBase64, 'base64');
  const tiffHeader = '4d4d002a00000008';
  const orientationEntry = `0112000300000001000${orientation}0000`;
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(`${tiffHeader}0001${orientationEntry}00000000`, 'hex'),
    Buffer.from(thumbnailBase64, 'base64'),
  ]);
  const segmentHeader = Buffer.from('ffe10000', 'hex');
  segmentHeader.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segmentHeader,
    payload,
    jpeg.subarray(2),
  ]).toString('base64');
}

export async function decodePixels(base64: string) {
  const skia = await loadSkia();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(base64))!;
  const size = { width: image.width(), height: image.height() };
  const bytes = image.readPixels(0, 0, { ...size, ...UNPREMULTIPLIED_RGBA })!;
  const getRgba = (x: number, y: number) => {
    const offset = (y * size.width + x) * 4;
    return Array.from(bytes.subarray(offset, offset + 4));
  };
  return {
    size,
    bytes,
    getRgba,
    isDark: (x: number, y: number) => getRgba(x, y)[1]! < 100,
  };
}

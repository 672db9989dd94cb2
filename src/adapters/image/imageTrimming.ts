import type { SkImage, SkRect } from '@shopify/react-native-skia';

import type { TrimmedImage } from '../../interfaces/ImageProcessor';
import {
  createImage,
  encodeImage,
  getLongerEdge,
  getSize,
  readPixels,
} from './skiaImage';
import type { SkiaScope } from './skiaScope';

const BYTES_PER_PIXEL = 4;
const ALPHA_BYTE_OFFSET = 3;

export function trimImage(
  scope: SkiaScope,
  source: SkImage,
): TrimmedImage | null {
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

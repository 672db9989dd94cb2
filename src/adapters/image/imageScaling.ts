import type {
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';

import type { ImageSize } from '../../interfaces/ImageProcessor';
import { getLongerEdge, getSize } from './skiaImage';

// Importing these enums as values would load Skia's native module.
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;

/** Up to this ratio, a bilinear downscale gives each pixel over half of its exact weight. */
const MAX_BILINEAR_RATIO = 1.65;

export function scaleToFit(size: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / getLongerEdge(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/**
 * Mipmaps average every source pixel, so a thin scratch survives the downscale.
 * The canvas is scaled because `drawImageRectOptions` ignores mipmaps on a phone.
 */
export function drawScaledImage(
  canvas: SkCanvas,
  source: SkImage,
  size: ImageSize,
): void {
  const ratio = getLongerEdge(getSize(source)) / getLongerEdge(size);
  canvas.save();
  canvas.scale(size.width / source.width(), size.height / source.height());
  canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, selectMipmapMode(ratio));
  canvas.restore();
}

/**
 * The nearest mode samples the smallest level that is at least the target's size.
 * The linear mode blends in the next level, which takes several times as long.
 */
function selectMipmapMode(ratio: number): MipmapMode {
  const levelRatio = 2 ** Math.floor(Math.log2(ratio));
  return ratio / levelRatio <= MAX_BILINEAR_RATIO
    ? NEAREST_MIPMAP
    : LINEAR_MIPMAP;
}

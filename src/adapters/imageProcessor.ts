import type { Skia } from '@shopify/react-native-skia';

import type { ImageProcessor } from '../interfaces/ImageProcessor';
import { trimImage } from './image/imageTrimming';
import { renderVariants } from './image/imageVariants';
import { getSize, openImage } from './image/skiaImage';
import { runInSkiaScope } from './image/skiaScope';
import {
  loadStampFonts,
  type LoadFontBase64,
  type StampFonts,
} from './image/stampFonts';

/** `loadFontBase64` reads a TTF file of `assets/fonts`. */
export function createImageProcessor(
  skia: typeof Skia,
  loadFontBase64: LoadFontBase64,
): ImageProcessor {
  let cachedFonts: StampFonts | undefined;

  return {
    measureImage: base64 =>
      runInSkiaScope(skia, scope => getSize(openImage(scope, base64))),

    async renderVariants(base64, variants) {
      const fonts = cachedFonts ?? (await loadStampFonts(loadFontBase64));
      cachedFonts = fonts;
      return runInSkiaScope(skia, scope =>
        renderVariants(scope, base64, variants, fonts),
      );
    },

    trimTransparentEdges: base64 =>
      runInSkiaScope(skia, scope => trimImage(scope, openImage(scope, base64))),
  };
}

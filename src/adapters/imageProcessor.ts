import type { Skia } from '@shopify/react-native-skia';

import type { ImageProcessor } from '../interfaces/ImageProcessor';
import { trimImage } from './image/imageTrimming';
import { renderVariants } from './image/imageVariants';
import { getSize, openImage } from './image/skiaImage';
import { runInSkiaScope } from './image/skiaScope';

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
      return runInSkiaScope(skia, scope =>
        renderVariants(scope, base64, variants, fontBase64),
      );
    },

    trimTransparentEdges: base64 =>
      runInSkiaScope(skia, scope => trimImage(scope, openImage(scope, base64))),
  };
}

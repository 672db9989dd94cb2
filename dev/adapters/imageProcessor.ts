import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import condensedFontUrl from '../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf?url';
import fallbackFontUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';
import type { StampFontName } from '../../src/adapters/image/stampFonts';
import { createImageProcessor } from '../../src/adapters/imageProcessor';
import type { ImageProcessor } from '../../src/interfaces/ImageProcessor';
import { encodeBase64 } from './base64';

const FONT_URLS: Record<StampFontName, string> = {
  'BarlowSemiCondensed-SemiBold': condensedFontUrl,
  'Inter-SemiBold': fallbackFontUrl,
};

let processorPromise: Promise<ImageProcessor> | undefined;

/** The phone's own image code on CanvasKit, whose 8 MB load at the first use. */
export const imageProcessor: ImageProcessor = {
  measureImage: async base64 => (await getProcessor()).measureImage(base64),
  renderVariants: async (base64, variants) =>
    (await getProcessor()).renderVariants(base64, variants),
  trimTransparentEdges: async base64 =>
    (await getProcessor()).trimTransparentEdges(base64),
};

function getProcessor(): Promise<ImageProcessor> {
  processorPromise ??= loadProcessor();
  return processorPromise;
}

async function loadProcessor(): Promise<ImageProcessor> {
  const { default: initialiseCanvasKit } = await import('canvaskit-wasm/full');
  const { JsiSkApi } =
    await import('@shopify/react-native-skia/lib/module/skia/web');
  const canvasKit = await initialiseCanvasKit({ locateFile: () => wasmUrl });
  return createImageProcessor(JsiSkApi(canvasKit), async fontName =>
    encodeBase64(await (await fetch(FONT_URLS[fontName])).blob()),
  );
}

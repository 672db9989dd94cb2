import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Skia } from '@shopify/react-native-skia';

import { createImageProcessor } from '../src/adapters/imageProcessor';
import type { ImageProcessor } from '../src/interfaces/ImageProcessor';

const FONT_DIRECTORY = join(__dirname, '../assets/fonts');

// Node's own loader, because Jest's sandbox slows CanvasKit and its typed arrays.
const requireFromNode = process
  .getBuiltinModule('module')
  .createRequire(__filename);

let skiaPromise: Promise<typeof Skia> | undefined;

/** Loads Skia's drawing API on CanvasKit, its WebAssembly build. */
export function loadSkia(): Promise<typeof Skia> {
  skiaPromise ??= initialiseSkia();
  return skiaPromise;
}

/** The phone's image pipeline, running on real pixels in Node. */
export async function createNodeImageProcessor(): Promise<ImageProcessor> {
  return createImageProcessor(await loadSkia(), fontName =>
    readFile(join(FONT_DIRECTORY, `${fontName}.ttf`), 'base64'),
  );
}

async function initialiseSkia(): Promise<typeof Skia> {
  const initialiseCanvasKit = requireFromNode(
    'canvaskit-wasm/bin/full/canvaskit',
  );
  const { JsiSkApi } = requireFromNode(
    '@shopify/react-native-skia/lib/commonjs/skia/web',
  );
  const skia: typeof Skia = JsiSkApi(await initialiseCanvasKit());
  // A phone decodes base64 natively. The web API calls a function for each byte.
  skia.Data.fromBase64 = base64 =>
    skia.Data.fromBytes(Buffer.from(base64, 'base64'));
  return skia;
}

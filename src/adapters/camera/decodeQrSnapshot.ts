import jsQR from 'jsqr';
import type { Image, RawPixelData } from 'react-native-nitro-image';

const VIEWFINDER_FRACTION = 0.8;
// jsQR blocks the JavaScript thread for a time proportional to the pixel count.
const DECODED_EDGE_PX = 320;

/** Decodes the QR code at the centre of `snapshot`, and disposes of `snapshot`. */
export async function decodeQrSnapshot(
  snapshot: Image,
): Promise<string | null> {
  const { buffer, width, height, pixelFormat } =
    await readCentrePixels(snapshot);
  if (pixelFormat !== 'RGBA' && pixelFormat !== 'RGBX') {
    throw new Error(
      `pixelFormat must be RGBA or RGBX, received ${pixelFormat}`,
    );
  }
  const code = jsQR(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code?.data ?? null;
}

/** Bitmaps are released at once: a snapshot holds about 10 MB of native memory. */
async function readCentrePixels(snapshot: Image): Promise<RawPixelData> {
  const edgePx =
    Math.min(snapshot.width, snapshot.height) * VIEWFINDER_FRACTION;
  const left = (snapshot.width - edgePx) / 2;
  const top = (snapshot.height - edgePx) / 2;

  const cropped = await snapshot
    .cropAsync(left, top, left + edgePx, top + edgePx)
    .finally(() => snapshot.dispose());
  const resized = await cropped.resizeAsync(DECODED_EDGE_PX, DECODED_EDGE_PX);
  try {
    return await resized.toRawPixelDataAsync();
  } finally {
    // When the size is unchanged, both images share one bitmap.
    cropped.dispose();
    resized.dispose();
  }
}

import { act, render, screen } from '@testing-library/react-native';
import QRCode from 'qrcode';

import { createCamera } from '../../../src/adapters/camera/camera';
import { buildQrPayload } from '../../../src/domain/qrCode';
import { createFakeVisionCamera } from '../../../test/fakes/fakeVisionCamera';

const PAYLOAD = buildQrPayload('3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b');
const QR_MODULES = QRCode.create(PAYLOAD).modules;
const MODULE_EDGE_PX = 16;
const SNAPSHOT_WIDTH_PX = 1080;
const SNAPSHOT_HEIGHT_PX = 2200;

let undisposedImageCount;

/** A nitro-image `Image` whose pixels come from `isDark(x, y)`. */
function createImage(width, height, isDark, pixelFormat) {
  undisposedImageCount += 1;
  return {
    width,
    height,
    dispose: () => (undisposedImageCount -= 1),
    cropAsync: async (left, top, right, bottom) =>
      createImage(
        right - left,
        bottom - top,
        (x, y) => isDark(x + left, y + top),
        pixelFormat,
      ),
    resizeAsync: async (newWidth, newHeight) =>
      createImage(
        newWidth,
        newHeight,
        (x, y) => isDark((x * width) / newWidth, (y * height) / newHeight),
        pixelFormat,
      ),
    async toRawPixelDataAsync() {
      const pixels = Uint32Array.from({ length: width * height }, (_, index) =>
        isDark(index % width, Math.floor(index / width))
          ? 0xff000000
          : 0xffffffff,
      );
      return { buffer: pixels.buffer, width, height, pixelFormat };
    },
  };
}

function isDarkInCentredCode(x, y) {
  const column = Math.floor(
    (x - SNAPSHOT_WIDTH_PX / 2) / MODULE_EDGE_PX + QR_MODULES.size / 2,
  );
  const row = Math.floor(
    (y - SNAPSHOT_HEIGHT_PX / 2) / MODULE_EDGE_PX + QR_MODULES.size / 2,
  );
  const isInside = [column, row].every(
    index => index >= 0 && index < QR_MODULES.size,
  );
  return isInside && QR_MODULES.get(row, column);
}

async function takeQrSnapshot(pixelFormat = 'RGBA') {
  return createImage(
    SNAPSHOT_WIDTH_PX,
    SNAPSHOT_HEIGHT_PX,
    isDarkInCentredCode,
    pixelFormat,
  );
}

function renderScanner(operatingSystem, takeSnapshot) {
  const { library, state } = createFakeVisionCamera({ takeSnapshot });
  const { QrScannerView } = createCamera(library, operatingSystem);
  const listeners = { onScan: jest.fn(), onError: jest.fn() };
  render(<QrScannerView isActive {...listeners} />);
  return { state, ...listeners };
}

beforeEach(() => {
  jest.useFakeTimers();
  undisposedImageCount = 0;
});
afterEach(() => jest.useRealTimers());

describe('on iOS', () => {
  it('reports a code once while it stays in view', () => {
    const { state, onScan } = renderScanner('ios');

    for (let frameIndex = 0; frameIndex < 50; frameIndex += 1) {
      state.outputOptions.onObjectsScanned([{ value: PAYLOAD }]);
      jest.advanceTimersByTime(100);
    }

    expect(onScan.mock.calls).toEqual([[PAYLOAD]]);
  });

  it('reports a code again after it has left the view', () => {
    const { state, onScan } = renderScanner('ios');
    state.outputOptions.onObjectsScanned([{ value: PAYLOAD }]);

    jest.advanceTimersByTime(2_000);
    state.outputOptions.onObjectsScanned([{ value: PAYLOAD }]);

    expect(onScan).toHaveBeenCalledTimes(2);
  });

  it('ignores a code without a decoded value', () => {
    const { state, onScan } = renderScanner('ios');

    state.outputOptions.onObjectsScanned([{ value: undefined }]);

    expect(onScan).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  async function scanPreview(takeSnapshot) {
    const scanner = renderScanner('android', takeSnapshot);
    act(() => scanner.state.cameraProps.onPreviewStarted());
    await jest.advanceTimersByTimeAsync(500);
    return scanner;
  }

  it('decodes the code at the centre of the preview, once', async () => {
    const { onScan } = await scanPreview(takeQrSnapshot);

    expect(onScan.mock.calls).toEqual([[PAYLOAD]]);
  });

  it('continues after a snapshot fails', async () => {
    const takeSnapshot = jest
      .fn(takeQrSnapshot)
      .mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"));

    const { onScan } = await scanPreview(takeSnapshot);

    expect(onScan).toHaveBeenCalledWith(PAYLOAD);
  });

  it('disposes of every bitmap', async () => {
    await scanPreview(takeQrSnapshot);

    expect(undisposedImageCount).toBe(0);
  });

  it('reports an unsupported pixel format as an error', async () => {
    const { onError } = await scanPreview(() => takeQrSnapshot('RGB'));

    expect(onError).toHaveBeenCalledWith(
      new Error('pixelFormat must be RGBA or RGBX, received RGB'),
    );
  });

  it('takes no snapshot after unmounting', async () => {
    const takeSnapshot = jest.fn(takeQrSnapshot);
    await scanPreview(takeSnapshot);
    takeSnapshot.mockClear();

    screen.unmount();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(takeSnapshot).not.toHaveBeenCalled();
  });
});

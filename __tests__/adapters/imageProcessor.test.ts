import type { ImageProcessor } from '../../src/interfaces/ImageProcessor';
import {
  addExifSegment,
  drawImageFile,
  drawNoiseJpeg,
} from '../../test/imageFixtures';
import { renderBase64, renderPixels } from '../../test/imageRendering';
import { createNodeImageProcessor } from '../../test/skia';

const FORMATS = ['jpeg', 'png', 'webp'] as const;

let processor: ImageProcessor;

beforeAll(async () => {
  processor = await createNodeImageProcessor();
});

// `x` and `y` locate, in the stored 80 by 40 pixels, the corner that displays top left.
describe.each([
  { orientation: 0, x: 0, y: 0, width: 80, height: 40 },
  { orientation: 1, x: 0, y: 0, width: 80, height: 40 },
  { orientation: 2, x: 64, y: 0, width: 80, height: 40 },
  { orientation: 3, x: 64, y: 24, width: 80, height: 40 },
  { orientation: 4, x: 0, y: 24, width: 80, height: 40 },
  { orientation: 5, x: 0, y: 0, width: 40, height: 80 },
  { orientation: 6, x: 0, y: 24, width: 40, height: 80 },
  { orientation: 7, x: 64, y: 24, width: 40, height: 80 },
  { orientation: 8, x: 64, y: 0, width: 40, height: 80 },
])(
  'EXIF orientation $orientation',
  ({ orientation, x, y, ...expectedSize }) => {
    let base64: string;

    beforeAll(async () => {
      const corner = { x, y, width: 16, height: 16, color: 'black' };
      const jpeg = await drawImageFile({
        width: 80,
        height: 40,
        format: 'jpeg',
        rectangles: [corner],
      });
      base64 = addExifSegment(jpeg, orientation);
    });

    it('measures the upright size', async () => {
      expect(await processor.measureImage(base64)).toEqual(expectedSize);
    });

    it('renders upright pixels', async () => {
      const pixels = await renderPixels(base64);

      expect(pixels.size).toEqual(expectedSize);
      expect(pixels.isDark(8, 8)).toBe(true);
    });
  },
);

describe('renderVariants', () => {
  it.each(FORMATS)('scales a %s file down to maxEdgePx', async format => {
    const pixels = await renderPixels(await drawImageFile({ format }), {
      maxEdgePx: 100,
    });

    expect(pixels.size).toEqual({ width: 100, height: 75 });
  });

  it('never scales up', async () => {
    const pixels = await renderPixels(await drawImageFile(), {
      maxEdgePx: 4000,
    });

    expect(pixels.size).toEqual({ width: 400, height: 300 });
  });

  it('encodes each variant in its own format', async () => {
    const contents = await processor.renderVariants(await drawImageFile(), [
      { maxEdgePx: 40, format: 'png', quality: 100 },
      { maxEdgePx: 200, format: 'jpeg', quality: 70 },
    ]);

    expect(contents).toEqual([
      { mime: 'image/png', base64: expect.stringMatching(/^iVBOR/) },
      { mime: 'image/jpeg', base64: expect.stringMatching(/^\/9j\//) },
    ]);
  });

  it('averages thin lines into a downscale instead of skipping them', async () => {
    const rectangles = Array.from({ length: 50 }, (_, index) => ({
      x: index * 8,
      y: 0,
      width: 1,
      height: 300,
      color: 'black',
    }));

    const pixels = await renderPixels(await drawImageFile({ rectangles }), {
      maxEdgePx: 50,
    });

    expect(pixels.getRgba(25, 20)[0]).toBeCloseTo((255 * 7) / 8, -1);
  });

  it.each([1.2, 1.64, 1.95, 2, 3.15, 3.9])(
    'keeps a one-pixel line at every offset in a downscale by %d',
    async ratio => {
      const size = { width: 1600, height: 32 };
      const lines = Array.from({ length: 90 }, (_, index) => ({
        x: 10 + index * 17,
        y: 0,
        width: 1,
        height: size.height,
        color: 'black',
      }));

      const pixels = await renderPixels(
        await drawImageFile({ ...size, rectangles: lines }),
        { maxEdgePx: size.width / ratio, format: 'png' },
      );

      const lineContrasts = lines.map(({ x }) => {
        const scaledX = Math.floor((x * pixels.size.width) / size.width);
        return [-1, 0, 1, 2]
          .map(offset => 255 - pixels.getRgba(scaledX + offset, 4)[0]!)
          .reduce((sum, contrast) => sum + contrast);
      });
      const exactContrast = 255 / ratio;
      expect(Math.min(...lineContrasts)).toBeGreaterThan(exactContrast * 0.45);
    },
  );

  it.each([
    { format: 'jpeg', expectedRgba: [255, 255, 255, 255] },
    { format: 'png', expectedRgba: [0, 0, 0, 0] },
  ] as const)(
    'renders transparency as $expectedRgba in a $format',
    async ({ format, expectedRgba }) => {
      const logo = await drawImageFile({
        background: 'transparent',
        rectangles: [
          { x: 150, y: 100, width: 100, height: 100, color: 'teal' },
        ],
      });

      const pixels = await renderPixels(logo, { format });

      expect(pixels.getRgba(10, 10)).toEqual(expectedRgba);
    },
  );

  it('lets a pending timer run before it starts on an image', async () => {
    const base64 = await drawImageFile();
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await processor.measureImage(base64);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('lets timers run between decoding, drawing and encoding', async () => {
    const base64 = await drawImageFile();
    const onInterval = jest.fn();
    const interval = setInterval(onInterval, 0);

    await renderPixels(base64);
    clearInterval(interval);

    expect(onInterval.mock.calls.length).toBeGreaterThanOrEqual(3);
  });
});

describe('size budget', () => {
  const SIZE = { width: 480, height: 360 };
  const MIN_QUALITY = 60;
  let noise: string;

  beforeAll(async () => {
    noise = (await drawNoiseJpeg(SIZE)).toString('base64');
  });

  function renderWithBudget(maxBase64Length: number) {
    return renderBase64(noise, {
      budget: { maxBase64Length, minQuality: MIN_QUALITY },
    });
  }

  it('leaves a result that fits unchanged', async () => {
    const expected = await renderBase64(noise);

    expect(await renderWithBudget(expected.length)).toBe(expected);
  });

  it('lowers the quality before the resolution', async () => {
    const expected = await renderBase64(noise, { quality: MIN_QUALITY });

    expect(await renderWithBudget(expected.length)).toBe(expected);
  });

  it('lowers the resolution until the result just fits', async () => {
    const { length } = await renderWithBudget(20_000);

    expect(length).toBeLessThanOrEqual(20_000);
    expect(length).toBeGreaterThan(8_000);
  });

  it('compresses a reduced result only once', async () => {
    const base64 = await renderWithBudget(20_000);

    const { width } = await processor.measureImage(base64);
    expect(base64).toBe(
      await renderBase64(noise, { maxEdgePx: width, quality: MIN_QUALITY }),
    );
  });

  it('stops at one pixel when no result can fit', async () => {
    const size = await processor.measureImage(await renderWithBudget(1));

    expect(size).toEqual({ width: 1, height: 1 });
  });
});

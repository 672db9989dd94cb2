import { UnreadableImageError } from '../../src/domain/errors';
import type {
  ImageProcessor,
  ImageVariant,
} from '../../src/interfaces/ImageProcessor';
import {
  addExifSegment,
  decodePixels,
  drawImageFile,
  drawNoiseJpeg,
} from '../../test/imageFixtures';
import { createNodeImageProcessor } from '../../test/skia';

const FORMATS = ['jpeg', 'png', 'webp'] as const;
const STAMP_TEXT = 'AB-123-CD · 2027-06-05 10:07:12 +02:00';

let processor: ImageProcessor;

beforeAll(async () => {
  processor = await createNodeImageProcessor();
});

async function renderBase64(
  base64: string,
  variant: Partial<ImageVariant> = {},
) {
  const [content] = await processor.renderVariants(base64, [
    { maxEdgePx: 1280, format: 'jpeg', quality: 90, ...variant },
  ]);
  return content!.base64;
}

async function renderPixels(base64: string, variant?: Partial<ImageVariant>) {
  return decodePixels(await renderBase64(base64, variant));
}

function removeLastBytes(base64: string, byteCount: number) {
  return Buffer.from(base64, 'base64')
    .subarray(0, -byteCount)
    .toString('base64');
}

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

describe('stamp', () => {
  /** Returns one row through the stamp's letters, with `#` for each dark pixel. */
  async function renderStampRow(stampText: string, y: number) {
    const pixels = await renderPixels(
      await drawImageFile({ width: 600, height: 800 }),
      { stampText },
    );
    return Array.from({ length: 600 }, (_, x) =>
      pixels.isDark(x, y) ? '#' : ' ',
    ).join('');
  }

  it('draws light letters on a dark label at the bottom right', async () => {
    const row = await renderStampRow(STAMP_TEXT, 770);

    expect(row.indexOf('#')).toBeGreaterThan(60);
    expect(row.lastIndexOf('#')).toBeGreaterThan(580);
    expect(row.match(/#+/g)!.length).toBeGreaterThan(30);
  });

  it.each([
    ['Cyrillic', 'СА 1234 ВН', 'ВТ 1234 КМ'],
    ['Greek', 'ΙΚΥ-1234', 'ΝΗΒ-1234'],
  ])(
    'draws different %s plates differently',
    async (_script, firstPlate, secondPlate) => {
      const base64 = await drawImageFile({ width: 600, height: 800 });

      const firstCopy = await renderBase64(base64, { stampText: firstPlate });
      const secondCopy = await renderBase64(base64, { stampText: secondPlate });

      expect(firstCopy).not.toBe(secondCopy);
    },
  );

  it('shrinks a long text to fit the width', async () => {
    const row = await renderStampRow(
      `WWWWWWWWWWWW · ${STAMP_TEXT} · importiert`,
      782,
    );

    expect(row).toMatch(/^ {3,12}#.*# {3,12}$/);
  });
});

describe('unreadable input', () => {
  it.each([
    ['an empty file', ''],
    ['text', Buffer.from('not an image').toString('base64')],
    ['invalid base64', '%%%'],
    [
      'JPEG markers with no image',
      Buffer.from('ffd8ffda0002ffd9', 'hex').toString('base64'),
    ],
  ])('rejects %s in every method', async (_name, base64) => {
    await expect(processor.measureImage(base64)).rejects.toThrow(
      UnreadableImageError,
    );
    await expect(renderPixels(base64)).rejects.toThrow(UnreadableImageError);
    await expect(processor.trimTransparentEdges(base64)).rejects.toThrow(
      UnreadableImageError,
    );
  });

  it.each(FORMATS)('rejects a truncated %s file', async format => {
    const base64 = removeLastBytes(await drawImageFile({ format }), 40);

    await expect(processor.measureImage(base64)).rejects.toThrow(
      UnreadableImageError,
    );
  });

  it('rejects a truncated JPEG whose EXIF thumbnail is complete', async () => {
    const jpeg = await drawImageFile({ format: 'jpeg' });
    const base64 = removeLastBytes(addExifSegment(jpeg, 1, jpeg), 40);

    await expect(processor.measureImage(base64)).rejects.toThrow(
      UnreadableImageError,
    );
  });

  it('rejects corrupt pixel data instead of rendering a blank image', async () => {
    const png = Buffer.from(await drawImageFile(), 'base64');
    const dataOffset = png.indexOf('IDAT') + 4;
    png.fill(7, dataOffset, dataOffset + 20);

    await expect(renderPixels(png.toString('base64'))).rejects.toThrow(
      UnreadableImageError,
    );
  });

  it('accepts a JPEG with a video appended', async () => {
    const jpeg = Buffer.from(await drawImageFile({ format: 'jpeg' }), 'base64');
    const motionPhoto = Buffer.concat([jpeg, Buffer.from('ftypmp42 video')]);

    const size = await processor.measureImage(motionPhoto.toString('base64'));

    expect(size).toEqual({ width: 400, height: 300 });
  });
});

describe('trimTransparentEdges', () => {
  async function trimStroke() {
    const stroke = { x: 50, y: 120, width: 100, height: 20, color: 'black' };
    return processor.trimTransparentEdges(
      await drawImageFile({ background: 'transparent', rectangles: [stroke] }),
    );
  }

  it('crops to the visible pixels', async () => {
    const pixels = await decodePixels((await trimStroke())!.content.base64);

    expect(pixels.size).toEqual({ width: 100, height: 20 });
    expect(pixels.getRgba(0, 0)).toEqual([0, 0, 0, 255]);
    expect(pixels.getRgba(99, 19)).toEqual([0, 0, 0, 255]);
  });

  it('reports the extent as a fraction of the longer edge', async () => {
    expect(await trimStroke()).toMatchObject({ extentFraction: 0.25 });
  });

  it('returns null for an empty pad', async () => {
    const emptyPad = await drawImageFile({ background: 'transparent' });

    expect(await processor.trimTransparentEdges(emptyPad)).toBeNull();
  });
});

import type { ImageProcessor } from '../../src/interfaces/ImageProcessor';
import { decodePixels, drawImageFile } from '../../test/imageFixtures';
import { createNodeImageProcessor } from '../../test/skia';

let processor: ImageProcessor;

beforeAll(async () => {
  processor = await createNodeImageProcessor();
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

import { UnreadableImageError } from '../../src/domain/errors';
import type { ImageProcessor } from '../../src/interfaces/ImageProcessor';
import { addExifSegment, drawImageFile } from '../../test/imageFixtures';
import { renderPixels } from '../../test/imageRendering';
import { createNodeImageProcessor } from '../../test/skia';

const FORMATS = ['jpeg', 'png', 'webp'] as const;

let processor: ImageProcessor;

beforeAll(async () => {
  processor = await createNodeImageProcessor();
});

function removeLastBytes(base64: string, byteCount: number) {
  return Buffer.from(base64, 'base64')
    .subarray(0, -byteCount)
    .toString('base64');
}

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

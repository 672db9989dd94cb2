import { createPdfRenderer } from '../../src/adapters/pdfRenderer';

function createFixture({ numberOfPages = '3', byteCount = 1_000 } = {}) {
  const generatePdf = jest.fn(async () => ({
    filePath: '/tmp/a.pdf',
    numberOfPages,
  }));
  const renderer = createPdfRenderer(generatePdf, {
    getByteCount: async () => byteCount,
  });
  return { renderer, generatePdf };
}

/** Starts a conversion that never settles natively, and resolves to its error. */
function startUnresponsiveConversion({ renderer, generatePdf }) {
  generatePdf.mockReturnValueOnce(new Promise(() => {}));
  return renderer.renderPdf('first').catch(error => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests white A4 pages without padding', async () => {
  const { renderer, generatePdf } = createFixture();

  await renderer.renderPdf('<p>');

  expect(generatePdf).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 841,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

it('converts the page count from a string', async () => {
  expect(await createFixture().renderer.renderPdf('<p>')).toEqual({
    path: '/tmp/a.pdf',
    pageCount: 3,
  });
});

it('rejects a PDF without pages', async () => {
  const { renderer } = createFixture({ numberOfPages: '0' });

  await expect(renderer.renderPdf('<p>')).rejects.toThrow('0 pages');
});

it('rejects an empty file', async () => {
  const { renderer } = createFixture({ byteCount: 0 });

  await expect(renderer.renderPdf('<p>')).rejects.toThrow('in 0 bytes');
});

it('runs one conversion at a time', async () => {
  const fixture = createFixture();
  startUnresponsiveConversion(fixture);

  fixture.renderer.renderPdf('second');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(fixture.generatePdf).toHaveBeenCalledTimes(1);
});

it('times out a conversion that never settles', async () => {
  const result = startUnresponsiveConversion(createFixture());

  await jest.advanceTimersByTimeAsync(60_000);

  expect((await result).message).toBe('generatePDF timed out after 60000 ms');
});

it('runs the next conversion after a timeout', async () => {
  const fixture = createFixture();
  startUnresponsiveConversion(fixture);

  const result = fixture.renderer.renderPdf('second');
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await result).pageCount).toBe(3);
});

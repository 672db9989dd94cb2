import { ANNOTATION_COLOR_VALUES } from '../src/domain/annotationPaths';
import {
  addExifSegment,
  decodePixels,
  drawImageFile,
} from '../test/imageFixtures';
import { dragFinger, openDraft, startSigning } from './support/draftSteps';
import { expect, test } from './support/fixtures';

const BACKGROUND_COLOR = '#00FF00';
const MARKER_COLOR = '#FF00FF';
const MAX_CHANNEL_DIFFERENCE = 24;
const ROTATE_90_CLOCKWISE = 6;

/** Stored as 1200 × 900. Upright, it is 900 × 1200 with the marker centred at (270, 240). */
async function createRotatedPhoto(): Promise<string> {
  const jpegBase64 = await drawImageFile({
    width: 1200,
    height: 900,
    format: 'jpeg',
    background: BACKGROUND_COLOR,
    rectangles: [
      { x: 200, y: 590, width: 80, height: 80, color: MARKER_COLOR },
    ],
  });
  return addExifSegment(jpegBase64, ROTATE_90_CLOCKWISE);
}

/** Returns the centre and size of the area that has the `#RRGGBB` `color`. */
async function locateColor(png: Buffer, color: string) {
  const { size, getRgba } = await decodePixels(png.toString('base64'));
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = 0; y < size.height; y += 1) {
    for (let x = 0; x < size.width; x += 1) {
      const rgba = getRgba(x, y);
      if (
        channels.every(
          (channel, index) =>
            Math.abs(channel - rgba[index]!) <= MAX_CHANNEL_DIFFERENCE,
        )
      ) {
        [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
      }
    }
  }
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

async function expectUprightWithCircleOnMarker(png: Buffer): Promise<void> {
  const photo = await locateColor(png, BACKGROUND_COLOR);
  expect(photo.width / photo.height).toBeCloseTo(900 / 1200, 1);
  for (const color of [MARKER_COLOR, ANNOTATION_COLOR_VALUES.red]) {
    const { x, y } = await locateColor(png, color);
    const errorFraction = Math.hypot(
      0.5 + (x - photo.x) / photo.width - 270 / 900,
      0.5 + (y - photo.y) / photo.height - 240 / 1200,
    );
    expect(errorFraction, `offset of ${color}`).toBeLessThan(0.02);
  }
}

test('a circle stays on its subject in an EXIF-rotated photo, on screen and in the PDF', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await phone.seed(async ({ addDraft, addRental }) => {
    await addDraft(await addRental(), 'checkin', { inspectedZoneCount: 7 });
  });
  await phone.setConditions({
    photoUrls: [`data:image/jpeg;base64,${await createRotatedPhoto()}`],
  });
  await openDraft(phone, 'checkin');
  await phone.pressButton('Take photo');
  await phone.pressButton('Damage');
  await phone.pressButton('Tyres, photo 1');

  const canvas = page.getByRole('img', { name: /^Photo with/ });
  const locateMarker = async () =>
    locateColor(await page.screenshot(), MARKER_COLOR);
  await expect
    .poll(async () => (await locateMarker()).width)
    .toBeGreaterThan(0);
  const marker = await locateMarker();
  await dragFinger(phone, marker, { x: marker.x + 50, y: marker.y });
  await expectUprightWithCircleOnMarker(await canvas.screenshot());

  await phone.pressButton('Done');
  await phone.pressButton('Review');
  await startSigning(phone);
  await phone.drawSignature('Sophie Laurent');
  await phone.pressButton('Sign and continue');
  await expect(page.getByText('Agree and sign')).toBeVisible();
  await phone.drawSignature('Camille Martin');
  await phone.pressButton('Agree and sign');

  const pdfPages = page
    .getByRole('document', { name: 'PDF' })
    .locator('canvas');
  await expect(pdfPages.first()).toBeVisible();
  const pageUrls = await pdfPages.evaluateAll((canvases: HTMLCanvasElement[]) =>
    canvases.map(element => element.toDataURL()),
  );
  const photoPages = [];
  for (const url of pageUrls) {
    const png = Buffer.from(url.split(',')[1]!, 'base64');
    if ((await locateColor(png, MARKER_COLOR)).width > 0) {
      photoPages.push(png);
    }
  }
  expect(photoPages).toHaveLength(1);
  await expectUprightWithCircleOnMarker(photoPages[0]!);
});

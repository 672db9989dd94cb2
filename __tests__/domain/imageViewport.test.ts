import {
  applyTouchMove,
  convertToImagePoint,
  getFittedSize,
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  transformZoom,
} from '../../src/domain/imageViewport';

/** The image is 400 × 300, with 150 of letterbox above and below. */
const VIEWPORT = {
  viewSize: { width: 400, height: 600 },
  imageSize: { width: 1600, height: 1200 },
};
const CENTRE = { x: 200, y: 300 };

function scaleAt(anchor, factor, zoom = INITIAL_ZOOM) {
  return transformZoom(zoom, { factor, from: anchor, to: anchor }, VIEWPORT);
}

function buildTouches(...xCoordinates) {
  return xCoordinates.map(x => ({ x, y: CENTRE.y }));
}

it('fits the whole image in the view', () => {
  expect(getFittedSize(VIEWPORT)).toEqual({ width: 400, height: 300 });
});

it('maps the letterbox to the nearest edge', () => {
  expect(convertToImagePoint({ x: 100, y: 20 }, VIEWPORT)).toEqual([0.25, 0]);
});

it('keeps the detail under the anchor in position', () => {
  expect(scaleAt({ x: 300, y: 350 }, 4)).toEqual({
    scale: 4,
    x: -300,
    y: -150,
  });
});

it('keeps an axis centred while the image is smaller than the view', () => {
  expect(scaleAt({ x: 200, y: 440 }, 1.5).y).toBe(0);
});

it('does not drift when the scale is already at its limit', () => {
  const zoom = { scale: MAX_ZOOM_SCALE, x: 40, y: 40 };

  expect(scaleAt({ x: 300, y: 350 }, 2, zoom)).toEqual(zoom);
});

it('returns to the whole image when zoomed out past the limit', () => {
  expect(scaleAt(CENTRE, 0.1, { scale: 3, x: 90, y: 70 })).toEqual(
    INITIAL_ZOOM,
  );
});

it('scales by the change in distance between two touches', () => {
  const zoom = applyTouchMove(
    INITIAL_ZOOM,
    buildTouches(150, 250),
    buildTouches(50, 350),
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 3, x: 0, y: 0 });
});

it('stops a pan at the edge of the image', () => {
  const zoom = applyTouchMove(
    { scale: 2, x: 0, y: 0 },
    buildTouches(10),
    buildTouches(390),
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

it('does not jump when one of two touches ends', () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  expect(
    applyTouchMove(zoom, buildTouches(100, 300), buildTouches(300), VIEWPORT),
  ).toEqual(zoom);
});

/** Geometry of an image that is letterboxed in a view, then zoomed about the view's centre. */
import type { Point } from './entities/photo';

export interface Size {
  width: number;
  height: number;
}

/** Points from the view's top-left corner. */
export interface Position {
  x: number;
  y: number;
}

export interface Viewport {
  viewSize: Size;
  imageSize: Size;
}

/** `x` and `y` are the offset of the image's centre from the view's centre. */
export interface Zoom extends Position {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 6;

/** Returns the size at which the whole image fits in the view. */
export function getFittedSize({ viewSize, imageSize }: Viewport): Size {
  const scale = Math.min(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}

/** Converts `position` to 0..1 of the fitted image. The letterbox maps to the nearest edge. */
export function convertToImagePoint(
  position: Position,
  viewport: Viewport,
): Point {
  const { width, height } = getFittedSize(viewport);
  const { x, y } = getOffsetFromCentre(position, viewport);
  return [
    clampValue(0.5 + x / width, 0, 1),
    clampValue(0.5 + y / height, 0, 1),
  ];
}

/**
 * Multiplies the scale by `factor` and moves the detail under `from` to `to`,
 * as far as the scale limits and the image's edges allow.
 */
export function transformZoom(
  zoom: Zoom,
  { factor, from, to }: { factor: number; from: Position; to: Position },
  viewport: Viewport,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const appliedFactor = scale / zoom.scale;
  const source = getOffsetFromCentre(from, viewport);
  const target = getOffsetFromCentre(to, viewport);
  const { width, height } = getFittedSize(viewport);
  return {
    scale,
    x: clampOffset(
      target.x - (source.x - zoom.x) * appliedFactor,
      width * scale - viewport.viewSize.width,
    ),
    y: clampOffset(
      target.y - (source.y - zoom.y) * appliedFactor,
      height * scale - viewport.viewSize.height,
    ),
  };
}

/** Pans with one touch and pinches with two. A change in the touch count moves nothing. */
export function applyTouchMove(
  zoom: Zoom,
  previousTouches: Position[],
  touches: Position[],
  viewport: Viewport,
): Zoom {
  const before = measureTouches(previousTouches);
  const after = measureTouches(touches);
  if (!before || !after || previousTouches.length !== touches.length) {
    return zoom;
  }
  const factor = before.distance > 0 ? after.distance / before.distance : 1;
  return transformZoom(
    zoom,
    { factor, from: before.midpoint, to: after.midpoint },
    viewport,
  );
}

function measureTouches([first, second = first]: Position[]): {
  midpoint: Position;
  distance: number;
} | null {
  if (!first || !second) {
    return null;
  }
  return {
    midpoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(second.x - first.x, second.y - first.y),
  };
}

function getOffsetFromCentre(
  { x, y }: Position,
  { viewSize }: Viewport,
): Position {
  return { x: x - viewSize.width / 2, y: y - viewSize.height / 2 };
}

/** An axis with no `overflow` stays centred. */
function clampOffset(offset: number, overflow: number): number {
  return overflow > 0 ? clampValue(offset, -overflow / 2, overflow / 2) : 0;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

import { simplifyStroke } from './annotationPaths';
import type { Annotation, Point } from './entities/photo';

/** A fraction of the image. A shorter stroke is an accidental touch. */
const MIN_STROKE_EXTENT = 0.015;

export type Brush = Pick<Annotation, 'tool' | 'color'>;

/** Returns the shape of an unfinished stroke. Arrows and circles use its two ends. */
export function previewStroke(brush: Brush, points: Point[]): Annotation {
  return {
    ...brush,
    points:
      brush.tool === 'freehand'
        ? points
        : [...points.slice(0, 1), ...points.slice(-1)],
  };
}

/** Returns the annotation to store, or null for a tap or a stroke that never entered the image. */
export function completeStroke(
  brush: Brush,
  points: Point[],
): Annotation | null {
  const shape = simplifyStroke(previewStroke(brush, points).points);
  return points.some(isInsideImage) && measureExtent(shape) >= MIN_STROKE_EXTENT
    ? { ...brush, points: shape }
    : null;
}

function isInsideImage(point: Point): boolean {
  return point.every(coordinate => coordinate > 0 && coordinate < 1);
}

function measureExtent([start = [0, 0], ...points]: Point[]): number {
  return Math.max(
    ...points.map(([x, y]) => Math.hypot(x - start[0], y - start[1])),
  );
}

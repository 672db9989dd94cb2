import type {
  Annotation,
  AnnotationColor,
  AnnotationTool,
  Point,
} from './entities/photo';
import { MAX_ANNOTATION_POINT_COUNT } from './limits';

/** Annotations lie on photos, so their colours do not follow the theme. */
export const ANNOTATION_COLOR_VALUES: Record<AnnotationColor, string> = {
  red: '#FF3B4E',
  yellow: '#FFD60A',
  blue: '#22C3FF',
  white: '#FFFFFF',
};

/** Draw with no fill, and with round caps and joins. */
interface AnnotationPath {
  d: string;
  color: string;
  strokeWidth: number;
}

/** A fraction of the image's longer edge. */
const STROKE_WIDTH_FRACTION = 0.01;
const ARROWHEAD_LENGTH_IN_STROKE_WIDTHS = 5;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;

/** Converts annotations to SVG paths for an upright image of `width` by `height` pixels. */
export function buildAnnotationPaths(
  annotations: Annotation[],
  { width, height }: { width: number; height: number },
): AnnotationPath[] {
  const strokeWidth = roundToTenth(
    Math.max(width, height) * STROKE_WIDTH_FRACTION,
  );
  return annotations.map(({ tool, color, points }) => ({
    d: buildPathData(
      tool,
      points.map(([x, y]) => [x * width, y * height]),
      strokeWidth,
    ),
    color: ANNOTATION_COLOR_VALUES[color],
    strokeWidth,
  }));
}

/**
 * Clamps and rounds `points` for storage, then removes the points that affect
 * the shape least until `MAX_ANNOTATION_POINT_COUNT` remain.
 */
export function simplifyStroke(points: Point[]): Point[] {
  const stroke = points.map(([x, y]): Point => [
    normaliseCoordinate(x),
    normaliseCoordinate(y),
  ]);
  const weights = stroke.map((_point, index) => weighPoint(stroke, index));
  while (stroke.length > MAX_ANNOTATION_POINT_COUNT) {
    const index = weights.indexOf(Math.min(...weights));
    stroke.splice(index, 1);
    weights.splice(
      index - 1,
      3,
      weighPoint(stroke, index - 1),
      weighPoint(stroke, index),
    );
  }
  return stroke;
}

/**
 * Returns the length that the stroke loses without the point at `index`. Unlike
 * a triangle's area, this keeps the tip of a stroke that doubles back.
 */
function weighPoint(stroke: Point[], index: number): number {
  const previous = stroke[index - 1];
  const point = stroke[index];
  const next = stroke[index + 1];
  if (!previous || !point || !next) {
    return Infinity;
  }
  return (
    measureDistance(previous, point) +
    measureDistance(point, next) -
    measureDistance(previous, next)
  );
}

function buildPathData(
  tool: AnnotationTool,
  points: Point[],
  strokeWidth: number,
): string {
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) {
    return '';
  }
  switch (tool) {
    case 'arrow':
      return buildArrow(start, end, strokeWidth);
    case 'circle':
      return buildCircle(start, measureDistance(start, end));
    case 'freehand':
      return buildPolyline(points);
  }
}

function buildArrow(tail: Point, tip: Point, strokeWidth: number): string {
  const shaftAngle = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const headLength = Math.min(
    strokeWidth * ARROWHEAD_LENGTH_IN_STROKE_WIDTHS,
    measureDistance(tail, tip) / 2,
  );
  const getHeadCorner = (angleOffset: number): Point => [
    tip[0] + headLength * Math.cos(shaftAngle + angleOffset),
    tip[1] + headLength * Math.sin(shaftAngle + angleOffset),
  ];
  const head = [
    getHeadCorner(-ARROWHEAD_ANGLE_RADIANS),
    tip,
    getHeadCorner(ARROWHEAD_ANGLE_RADIANS),
  ];
  return `${buildPolyline([tail, tip])} ${buildPolyline(head)}`;
}

function buildCircle([x, y]: Point, radius: number): string {
  const left = formatPoint([x - radius, y]);
  const right = formatPoint([x + radius, y]);
  const halfArc = `A${formatPoint([radius, radius])} 0 0 0`;
  return `M${left} ${halfArc} ${right} ${halfArc} ${left} Z`;
}

function buildPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

function formatPoint(point: Point): string {
  return point.map(roundToTenth).join(' ');
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

function normaliseCoordinate(value: number): number {
  return Math.round(Math.min(1, Math.max(0, value)) * 1000) / 1000;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

import {
  ANNOTATION_COLOR_VALUES,
  buildAnnotationPaths,
  simplifyStroke,
} from '../../src/domain/annotationPaths';
import type { AnnotationTool, Point } from '../../src/domain/entities/photo';
import { MAX_ANNOTATION_POINT_COUNT } from '../../src/domain/limits';

function buildPath(tool: AnnotationTool, ...points: Point[]) {
  return buildAnnotationPaths([{ tool, color: 'yellow', points }], {
    width: 400,
    height: 200,
  })[0]!;
}

function buildLine([startX, startY]: Point, [endX, endY]: Point) {
  return Array.from({ length: 201 }, (_, index): Point => [
    startX + ((endX - startX) * index) / 200,
    startY + ((endY - startY) * index) / 200,
  ]);
}

describe('buildAnnotationPaths', () => {
  it('scales a freehand stroke and its width to the image', () => {
    expect(buildPath('freehand', [0, 0], [0.5, 0.25], [1, 1])).toEqual({
      d: 'M0 0 L200 50 L400 200',
      color: ANNOTATION_COLOR_VALUES.yellow,
      strokeWidth: 4,
    });
  });

  it('keeps a circle round on an image that is not square', () => {
    const { d } = buildPath('circle', [0.5, 0.5], [0.5, 0.75]);

    expect(d).toBe('M150 100 A50 50 0 0 0 250 100 A50 50 0 0 0 150 100 Z');
  });

  it('puts the arrowhead at the second point', () => {
    const { d } = buildPath('arrow', [0, 0.5], [0.5, 0.5]);

    expect(d).toBe('M0 100 L200 100 M182.7 110 L200 100 L182.7 90');
  });

  it('draws a dot for an arrow of zero length', () => {
    const { d } = buildPath('arrow', [0.5, 0.5], [0.5, 0.5]);

    expect(d).toBe('M200 100 L200 100 M200 100 L200 100 L200 100');
  });
});

describe('simplifyStroke', () => {
  it('rounds to three decimals', () => {
    expect(simplifyStroke([[0.12345, 0.6789]])).toEqual([[0.123, 0.679]]);
  });

  it('clamps a point outside the image to its edge', () => {
    expect(simplifyStroke([[-0.2, 1.4]])).toEqual([[0, 1]]);
  });

  it('reduces a long stroke to the maximum point count', () => {
    expect(simplifyStroke(buildLine([0, 0], [1, 1]))).toHaveLength(
      MAX_ANNOTATION_POINT_COUNT,
    );
  });

  it.each<[string, Point]>([
    ['turns a corner', [0.9, 0.9]],
    ['doubles back', [0.3, 0.1]],
  ])(
    'keeps the ends and the turning point of a stroke that %s',
    (_name, end) => {
      const start: Point = [0.1, 0.1];
      const turn: Point = [0.9, 0.1];

      const stroke = simplifyStroke([
        ...buildLine(start, turn),
        ...buildLine(turn, end),
      ]);

      expect(stroke).toEqual(expect.arrayContaining([start, turn, end]));
    },
  );
});

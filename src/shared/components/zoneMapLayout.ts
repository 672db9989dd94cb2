import type { ViewStyle } from 'react-native';

import type { ZoneRegion } from '../../domain/entities/vehicle';
import { ZONE_MAP_HEIGHT, ZONE_MAP_WIDTH } from '../../domain/zoneMapPaths';

/** A rectangle in the units of `ZONE_MAP_SHAPES`. */
interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The full-size map has a margin for the outer regions' icons and touch targets. */
export const FULL_MAP_BOUNDS: Bounds = {
  x: -20,
  y: -19,
  width: ZONE_MAP_WIDTH + 40,
  height: ZONE_MAP_HEIGHT + 38,
};

/** Disjoint rectangles. Their shortest side, 54 units, is 48 points on a phone 320 points wide. */
export const TOUCH_BOUNDS: Record<ZoneRegion, Bounds> = {
  front: { x: 246, y: -19, width: 54, height: 162 },
  leftSide: { x: 34, y: -19, width: 212, height: 54 },
  rightSide: { x: 96, y: 89, width: 150, height: 54 },
  rear: { x: -20, y: -19, width: 54, height: 162 },
  roof: { x: 124, y: 35, width: 58, height: 54 },
  interiorCab: { x: 182, y: 35, width: 64, height: 54 },
  livingArea: { x: 34, y: 35, width: 90, height: 54 },
  tyres: { x: 34, y: 89, width: 62, height: 54 },
};

/** Positions `bounds` in percentages of the full-size map, so no measurement is needed. */
export function getOverlayStyle({ x, y, width, height }: Bounds): ViewStyle {
  const map = FULL_MAP_BOUNDS;
  return {
    position: 'absolute',
    left: `${(100 * (x - map.x)) / map.width}%`,
    top: `${(100 * (y - map.y)) / map.height}%`,
    width: `${(100 * width) / map.width}%`,
    height: `${(100 * height) / map.height}%`,
  };
}

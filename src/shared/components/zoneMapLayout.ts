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
  y: -12,
  width: ZONE_MAP_WIDTH + 40,
  height: ZONE_MAP_HEIGHT + 26,
};

/** Disjoint rectangles, each at least 48 units wide and high. */
export const TOUCH_BOUNDS: Record<ZoneRegion, Bounds> = {
  front: { x: 248, y: -12, width: 52, height: 150 },
  leftSide: { x: 28, y: -12, width: 220, height: 48 },
  rightSide: { x: 96, y: 88, width: 152, height: 50 },
  rear: { x: -20, y: -12, width: 48, height: 150 },
  roof: { x: 124, y: 36, width: 58, height: 52 },
  interiorCab: { x: 182, y: 36, width: 66, height: 52 },
  livingArea: { x: 28, y: 36, width: 96, height: 52 },
  tyres: { x: 28, y: 88, width: 68, height: 50 },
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

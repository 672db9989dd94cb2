import type { ZoneRegion } from './entities/vehicle';

interface ZoneMapShape {
  path: string;
  /** A `line` is stroked with round caps. An `area` is stroked and also tinted. */
  kind: 'line' | 'area';
  strokeWidth: number;
  /** The centre of the region's label or status icon. */
  anchor: { x: number; y: number };
}

/** The van seen from above, with its front to the right. */
export const ZONE_MAP_WIDTH = 280;
export const ZONE_MAP_HEIGHT = 124;
export const ZONE_MAP_VIEW_BOX = `0 0 ${ZONE_MAP_WIDTH} ${ZONE_MAP_HEIGHT}`;
export const ZONE_MAP_AREA_OPACITY = 0.22;

export const ZONE_MAP_BODY_PATH =
  'M26 25H220C244 25 259 39 259 62S244 99 220 99H26Q17 99 17 90V34Q17 25 26 25Z';

export const ZONE_MAP_SHAPES: Record<ZoneRegion, ZoneMapShape> = {
  front: {
    path: 'M251 24C280 43 280 81 251 100',
    kind: 'line',
    strokeWidth: 5.5,
    anchor: { x: 273, y: 62 },
  },
  leftSide: {
    path: 'M23 17.5H233',
    kind: 'line',
    strokeWidth: 5.5,
    anchor: { x: 139, y: 16 },
  },
  rightSide: {
    path: 'M23 106.5H233',
    kind: 'line',
    strokeWidth: 5.5,
    anchor: { x: 139, y: 108 },
  },
  rear: {
    path: 'M7 29V95',
    kind: 'line',
    strokeWidth: 5.5,
    anchor: { x: 7, y: 62 },
  },
  roof: {
    path: 'M141 44H165Q174 44 174 53V71Q174 80 165 80H141Q132 80 132 71V53Q132 44 141 44Z',
    kind: 'area',
    strokeWidth: 2.2,
    anchor: { x: 153, y: 62 },
  },
  interiorCab: {
    path: 'M195 36H219C236 37 246 47 246 62S236 87 219 88H195Q186 88 186 79V45Q186 36 195 36Z',
    kind: 'area',
    strokeWidth: 2.2,
    anchor: { x: 214, y: 62 },
  },
  livingArea: {
    path: 'M39 36H110Q119 36 119 45V79Q119 88 110 88H39Q30 88 30 79V45Q30 36 39 36Z',
    kind: 'area',
    strokeWidth: 2.2,
    anchor: { x: 75, y: 62 },
  },
  tyres: {
    path: 'M51 6H79M199 6H227M51 118H79M199 118H227',
    kind: 'line',
    strokeWidth: 8,
    anchor: { x: 65, y: 122 },
  },
};

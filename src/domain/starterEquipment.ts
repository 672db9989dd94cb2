import type { Zone, ZoneRegion } from './entities/vehicle';

/** What most rental campervans carry. Each `key` has a name under `fleet.starter.item`. */
export const STARTER_EQUIPMENT = [
  { key: 'hookUpCable', region: 'leftSide', expectedQty: 1 },
  { key: 'waterHose', region: 'leftSide', expectedQty: 1 },
  { key: 'gasBottle', region: 'leftSide', expectedQty: 1 },
  { key: 'awningCrank', region: 'rightSide', expectedQty: 1 },
  { key: 'levellingRamps', region: 'rear', expectedQty: 2 },
  { key: 'campingTable', region: 'rear', expectedQty: 1 },
  { key: 'campingChairs', region: 'rear', expectedQty: 2 },
  { key: 'keys', region: 'interiorCab', expectedQty: 1 },
  { key: 'papers', region: 'interiorCab', expectedQty: 1 },
  { key: 'warningTriangle', region: 'interiorCab', expectedQty: 1 },
  { key: 'safetyVests', region: 'interiorCab', expectedQty: 2 },
  { key: 'firstAidKit', region: 'interiorCab', expectedQty: 1 },
  { key: 'fireExtinguisher', region: 'livingArea', expectedQty: 1 },
  { key: 'kettle', region: 'livingArea', expectedQty: 1 },
  { key: 'pans', region: 'livingArea', expectedQty: 2 },
  { key: 'plates', region: 'livingArea', expectedQty: 4 },
  { key: 'mugs', region: 'livingArea', expectedQty: 4 },
  { key: 'cutlery', region: 'livingArea', expectedQty: 4 },
  { key: 'dustpan', region: 'livingArea', expectedQty: 1 },
  { key: 'tyreRepairKit', region: 'tyres', expectedQty: 1 },
] as const satisfies readonly {
  key: string;
  region: ZoneRegion;
  expectedQty: number;
}[];

export type StarterItem = (typeof STARTER_EQUIPMENT)[number];

export interface StarterGroup {
  zone: Zone;
  items: StarterItem[];
}

/** An item whose default zone was removed goes to the first zone. */
export function groupStarterItems(
  items: StarterItem[],
  zones: Zone[],
): StarterGroup[] {
  const findZone = ({ region }: StarterItem) =>
    zones.find(zone => zone.region === region) ?? zones[0];
  return zones
    .map(zone => ({
      zone,
      items: items.filter(item => findZone(item) === zone),
    }))
    .filter(group => group.items.length > 0);
}

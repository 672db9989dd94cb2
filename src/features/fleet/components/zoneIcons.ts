import type { Zone, ZoneRegion } from '../../../domain/entities/vehicle';
import type { IconName } from '../../../shared/components/Icon';

const REGION_ICONS: Record<ZoneRegion, IconName> = {
  front: 'car-outline',
  leftSide: 'arrow-left',
  rightSide: 'arrow-right',
  rear: 'car-back',
  roof: 'arrow-collapse-up',
  interiorCab: 'steering',
  livingArea: 'sofa-outline',
  tyres: 'tire',
};

export function getZoneIcon({ region }: Zone): IconName {
  return region ? REGION_ICONS[region] : 'map-marker-outline';
}

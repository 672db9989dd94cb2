import type { EquipmentItem, Zone } from './entities/vehicle';

export interface ZoneLayout {
  zone: Zone;
  equipmentItems: EquipmentItem[];
}

/** An item whose zone was deleted on another device is listed under the first zone. */
export function groupEquipmentByZone(
  zones: Zone[],
  items: EquipmentItem[],
): ZoneLayout[] {
  const zoneIds = new Set(zones.map(zone => zone.id));
  return zones.map((zone, zoneIndex) => ({
    zone,
    equipmentItems: items.filter(item =>
      zoneIds.has(item.zoneId) ? item.zoneId === zone.id : zoneIndex === 0,
    ),
  }));
}

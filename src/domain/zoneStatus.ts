import type { Photo } from './entities/photo';
import type { Inspection } from './entities/report';
import type { EquipmentEntry, ZoneEntry } from './entities/reportEntries';
import { assertFound } from './errors';

/** `pending` lacks a condition or a photo. */
export type ZoneStatus =
  'pending' | 'ok' | 'repaired' | 'knownDamage' | 'newDamage';

const STATUSES_BY_SEVERITY: ZoneStatus[] = [
  'newDamage',
  'knownDamage',
  'repaired',
  'pending',
  'ok',
];

/** The photos of the zone itself, without those of its equipment. */
export function listZonePhotos(entry: ZoneEntry, photos: Photo[]): Photo[] {
  return photos.filter(
    photo => photo.kind === 'zone' && photo.zoneEntryId === entry.id,
  );
}

export function listEquipmentPhotos(
  entry: EquipmentEntry,
  photos: Photo[],
): Photo[] {
  return photos.filter(photo => photo.equipmentEntryId === entry.id);
}

export function listZoneEquipment(
  entry: ZoneEntry,
  equipmentEntries: EquipmentEntry[],
): EquipmentEntry[] {
  return equipmentEntries.filter(item => item.zoneId === entry.zoneId);
}

/** The photo that best represents a set: the first with annotations, else the first. */
export function findLeadPhoto(photos: Photo[]): Photo | null {
  return (
    photos.find(photo => photo.annotations.length > 0) ?? photos[0] ?? null
  );
}

export function findCoverPhoto(inspection: Inspection): Photo | null {
  const zonePhotos = inspection.zoneEntries.flatMap(entry =>
    listZonePhotos(entry, inspection.photos),
  );
  return zonePhotos[0] ?? null;
}

export function getZoneStatus(entry: ZoneEntry, photos: Photo[]): ZoneStatus {
  if (entry.condition === null || listZonePhotos(entry, photos).length === 0) {
    return 'pending';
  }
  if (entry.condition === 'ok') {
    return entry.knownDamage ? 'repaired' : 'ok';
  }
  return entry.hasNewDamage ? 'newDamage' : 'knownDamage';
}

export function sortBySeverity<Zone extends { status: ZoneStatus }>(
  zones: Zone[],
): Zone[] {
  return STATUSES_BY_SEVERITY.flatMap(status =>
    zones.filter(zone => zone.status === status),
  );
}

export function getZoneEntry(
  { zoneEntries }: Pick<Inspection, 'zoneEntries'>,
  zoneEntryId: string,
): ZoneEntry {
  const entry = zoneEntries.find(({ id }) => id === zoneEntryId);
  assertFound(entry, 'zone entry', zoneEntryId);
  return entry;
}

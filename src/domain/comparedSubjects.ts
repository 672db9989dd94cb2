import type { Comparison, EquipmentChange, ZoneComparison } from './comparison';
import type { Photo } from './entities/photo';
import type { Inspection } from './entities/report';
import { listEquipmentPhotos, listZonePhotos } from './zoneStatus';

/** The photos of one subject in the two reports. */
export interface PhotoSets {
  before: Photo[];
  after: Photo[];
}

export type ComparedZone = ZoneComparison & { photos: PhotoSets };

/** Everything whose photos a comparison shows. */
export interface ComparedSubjects {
  zones: ComparedZone[];
  changedEquipment: (EquipmentChange & { photos: PhotoSets })[];
  dashboard: { photos: PhotoSets };
}

export function listComparedSubjects(
  { zones, equipmentChanges }: Comparison,
  checkin: Inspection,
  checkout: Inspection,
): ComparedSubjects {
  return {
    zones: zones.map(zone => ({
      ...zone,
      photos: {
        before: zone.before ? listZonePhotos(zone.before, checkin.photos) : [],
        after: zone.after ? listZonePhotos(zone.after, checkout.photos) : [],
      },
    })),
    changedEquipment: equipmentChanges.map(item => ({
      ...item,
      photos: {
        before: item.before
          ? listEquipmentPhotos(item.before, checkin.photos)
          : [],
        after: item.after
          ? listEquipmentPhotos(item.after, checkout.photos)
          : [],
      },
    })),
    dashboard: {
      photos: {
        before: checkin.photos.filter(photo => photo.kind === 'odometer'),
        after: checkout.photos.filter(photo => photo.kind === 'odometer'),
      },
    },
  };
}

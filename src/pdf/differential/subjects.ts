import type {
  Comparison,
  EquipmentChange,
  ZoneComparison,
} from '../../domain/comparison';
import type { SignedContent } from '../../domain/entities/report';
import { listEquipmentPhotos, listZonePhotos } from '../../domain/zoneStatus';
import type { PhotoSets } from './columns';

export type ComparedZone = ZoneComparison & { photos: PhotoSets };

/** Everything whose photos the differential PDF prints. */
export interface ComparedSubjects {
  zones: ComparedZone[];
  changedEquipment: (EquipmentChange & { photos: PhotoSets })[];
  dashboard: { photos: PhotoSets };
}

export function listComparedSubjects(
  { zones, equipmentChanges }: Comparison,
  checkin: SignedContent,
  checkout: SignedContent,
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

import type { Photo } from './entities/photo';
import type { SignedContent } from './entities/report';
import type { ZoneEntry } from './entities/reportEntries';
import { findLeadPhoto, listZonePhotos } from './zoneStatus';

/** The earlier state that a zone is compared with. */
export interface ZoneReference {
  source: 'checkin' | 'knownDamage';
  recordedAt: string;
  /** Null when the zone had no damage. */
  damageNote: string | null;
  leadPhoto: Photo | null;
  photos: Photo[];
}

/** Returns the zone in `checkin`, else its known damage, else null. */
export function findZoneReference(
  { zoneId, knownDamage }: ZoneEntry,
  checkin: SignedContent | undefined,
): ZoneReference | null {
  const damageNote = knownDamage?.note ?? null;
  const damagePhotos = knownDamage?.photo ? [knownDamage.photo] : [];
  const checkinEntry = checkin?.zoneEntries.find(
    entry => entry.zoneId === zoneId,
  );

  if (checkin && checkinEntry) {
    const checkinPhotos = listZonePhotos(checkinEntry, checkin.photos);
    const otherPhotos = damagePhotos.filter(
      photo => !checkinPhotos.some(({ id }) => id === photo.id),
    );
    return {
      source: 'checkin',
      recordedAt: checkin.signedAt,
      damageNote,
      leadPhoto: findLeadPhoto(checkinPhotos),
      photos: [...checkinPhotos, ...otherPhotos],
    };
  }
  return (
    knownDamage && {
      source: 'knownDamage',
      recordedAt: knownDamage.firstSeenAt,
      damageNote,
      leadPhoto: knownDamage.photo,
      photos: damagePhotos,
    }
  );
}

import type { Addendum } from './entities/addendum';
import type { SignedContent } from './entities/report';
import type { KnownDamage, ZoneEntry } from './entities/reportEntries';
import { MAX_NOTE_LENGTH } from './limits';
import { sanitiseText } from './text';
import { findLeadPhoto, listZonePhotos } from './zoneStatus';

/** Collects the damage in a signed report and its `addenda`, by zone id. */
export function collectKnownDamage(
  content: SignedContent,
  addenda: Addendum[],
): Map<string, KnownDamage> {
  const damageByZoneId = new Map<string, KnownDamage>();

  for (const entry of content.zoneEntries) {
    if (entry.condition === 'damaged') {
      damageByZoneId.set(entry.zoneId, describeDamage(entry, content));
    }
  }
  for (const { signedContent } of addenda) {
    const { damagedZone, text, photos, signedAt } = signedContent;
    if (damagedZone) {
      const earlier = damageByZoneId.get(damagedZone.zoneId);
      damageByZoneId.set(damagedZone.zoneId, {
        note: joinNotes(earlier?.note ?? '', text),
        photo: findLeadPhoto(photos) ?? earlier?.photo ?? null,
        firstSeenAt: earlier?.firstSeenAt ?? signedAt,
      });
    }
  }
  return damageByZoneId;
}

/** Truncation can split a surrogate pair, so the result is sanitised as stored text is. */
export function joinNotes(first: string, second: string): string {
  return sanitiseText(`${first}\n${second}`.trim().slice(0, MAX_NOTE_LENGTH));
}

function describeDamage(entry: ZoneEntry, content: SignedContent): KnownDamage {
  // Unchanged damage keeps the photo that first showed it, which has the annotations.
  const earlierPhoto = entry.hasNewDamage ? null : entry.knownDamage?.photo;
  return {
    note: entry.note,
    photo: earlierPhoto ?? findLeadPhoto(listZonePhotos(entry, content.photos)),
    firstSeenAt: entry.knownDamage?.firstSeenAt ?? content.signedAt,
  };
}

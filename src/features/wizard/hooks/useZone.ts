import {
  getZoneConfirmation,
  getZoneOutcome,
} from '../../../domain/entryEdits';
import { findZoneReference } from '../../../domain/zoneReference';
import {
  getZoneEntry,
  listZoneEquipment,
  listZonePhotos,
} from '../../../domain/zoneStatus';
import { translateZoneName } from '../../../i18n/domainText';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useDraft } from './useDraft';

export type DraftZone = ReturnType<typeof useZone>;

/** One zone of the open draft. It omits the note, so that typing does not re-render the caller. */
export function useZone(zoneEntryId: string) {
  const language = useLanguage();
  const zone = useDraft(({ document, checkin }) => {
    const entry = getZoneEntry(document, zoneEntryId);
    const items = listZoneEquipment(entry, document.equipmentEntries);
    return {
      id: entry.id,
      name: entry.zoneNameSnapshot,
      plate: document.vehicle.plate,
      outcome: getZoneOutcome(entry),
      confirmation: getZoneConfirmation(entry, items),
      hasKnownDamage: entry.knownDamage !== null,
      photos: listZonePhotos(entry, document.photos),
      items,
      reference: findZoneReference(entry, checkin?.signedContent),
    };
  });

  return { ...zone, name: translateZoneName(zone.name, language) };
}

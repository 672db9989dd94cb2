import type { ReportDocument } from '../../../domain/entities/report';
import type { ZoneEntry } from '../../../domain/entities/reportEntries';
import {
  getZoneConfirmation,
  getZoneOutcome,
} from '../../../domain/entryEdits';
import { assertFound } from '../../../domain/errors';
import { findZoneReference } from '../../../domain/zoneReference';
import { listZoneEquipment, listZonePhotos } from '../../../domain/zoneStatus';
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

export function getZoneEntry(
  { zoneEntries }: ReportDocument,
  zoneEntryId: string,
): ZoneEntry {
  const entry = zoneEntries.find(({ id }) => id === zoneEntryId);
  assertFound(entry, 'zone entry', zoneEntryId);
  return entry;
}

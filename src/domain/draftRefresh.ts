import { splitNote } from './damageWords';
import { getInitialCount } from './draftCreation';
import type { Addendum } from './entities/addendum';
import type { DraftContent, SignedContent } from './entities/report';
import type {
  EquipmentEntry,
  KnownDamage,
  ZoneEntry,
} from './entities/reportEntries';
import { isEquipmentUnchanged } from './equipmentStatus';
import { collectKnownDamage, joinNotes } from './knownDamage';

/**
 * Carries over what a report or addendum recorded after `draft` was started.
 * Returns `draft` itself when it already agrees with `previous` and `addenda`.
 */
export function refreshDraftContent(
  draft: DraftContent,
  previous: SignedContent,
  addenda: Addendum[],
): DraftContent {
  const damageByZoneId = collectKnownDamage(previous, addenda);
  const zoneEntries = draft.zoneEntries.map(entry =>
    refreshZoneEntry(entry, damageByZoneId.get(entry.zoneId) ?? null),
  );
  const equipmentEntries = draft.equipmentEntries.map(entry =>
    refreshEquipmentEntry(entry, previous),
  );
  return hasSameItems(zoneEntries, draft.zoneEntries) &&
    hasSameItems(equipmentEntries, draft.equipmentEntries)
    ? draft
    : { ...draft, zoneEntries, equipmentEntries, ownerSignature: null };
}

/** The user chose the condition without seeing `knownDamage`, so it must be chosen again. */
function refreshZoneEntry(
  entry: ZoneEntry,
  knownDamage: KnownDamage | null,
): ZoneEntry {
  if (
    entry.knownDamage?.note === knownDamage?.note &&
    entry.knownDamage?.photo?.id === knownDamage?.photo?.id
  ) {
    return entry;
  }
  const { newText } = splitNote(entry.note, entry.knownDamage?.note ?? '');
  return {
    ...entry,
    knownDamage,
    condition: null,
    hasNewDamage: false,
    note: joinNotes(knownDamage?.note ?? '', newText.replace(/^[,\s]+/, '')),
  };
}

/** A loss or damage that the user entered stays. Any other count follows `previous`. */
function refreshEquipmentEntry(
  entry: EquipmentEntry,
  previous: SignedContent,
): EquipmentEntry {
  const previousEntry = previous.equipmentEntries.find(
    ({ equipmentId }) => equipmentId === entry.equipmentId,
  );
  if (!previousEntry) {
    return entry;
  }
  const { state, qty } = previousEntry;
  if (entry.previous?.state === state && entry.previous.qty === qty) {
    return entry;
  }
  const keepsCount = entry.state !== 'present' && !isEquipmentUnchanged(entry);
  return {
    ...entry,
    ...(!keepsCount && getInitialCount(entry.expectedQty, previousEntry)),
    previous: { state, qty },
  };
}

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.every((item, index) => item === second[index]);
}

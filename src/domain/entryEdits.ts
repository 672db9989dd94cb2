import type {
  EquipmentEntry,
  EquipmentState,
  ZoneEntry,
} from './entities/reportEntries';
import { isEquipmentUnchanged } from './equipmentStatus';

/** In a zone with known damage, `ok` means repaired. Elsewhere, `unchanged` equals `ok`. */
export type ZoneOutcome = 'ok' | 'unchanged' | 'newDamage';

export function getZoneOutcome(entry: ZoneEntry): ZoneOutcome | null {
  if (entry.condition === 'damaged') {
    return entry.hasNewDamage ? 'newDamage' : 'unchanged';
  }
  return entry.condition;
}

/** What leaving a zone confirms: no damage, its earlier state, or an outcome that the user chose. */
export function getZoneConfirmation(
  entry: ZoneEntry,
  items: EquipmentEntry[],
): 'ok' | 'unchanged' | 'edited' {
  if (entry.hasNewDamage || (entry.knownDamage && entry.condition === 'ok')) {
    return 'edited';
  }
  const faultyItems = items.filter(item => item.state !== 'present');
  if (!faultyItems.every(isEquipmentUnchanged)) {
    return entry.condition === null && !entry.knownDamage ? 'ok' : 'edited';
  }
  return entry.knownDamage || faultyItems.length > 0 ? 'unchanged' : 'ok';
}

export function applyZoneOutcome(
  entry: ZoneEntry,
  outcome: ZoneOutcome,
): ZoneEntry {
  const knownNote = entry.knownDamage?.note ?? '';
  if (outcome === 'ok' || (outcome === 'unchanged' && !entry.knownDamage)) {
    // Only the carried-over note is dropped. Text that the user typed stays.
    const note = entry.note === knownNote ? '' : entry.note;
    return { ...entry, condition: 'ok', hasNewDamage: false, note };
  }
  return {
    ...entry,
    condition: 'damaged',
    hasNewDamage: outcome === 'newDamage',
    note: entry.note || knownNote,
  };
}

/** Sets `state` and adjusts the count so that the two agree. */
export function applyEquipmentState(
  entry: EquipmentEntry,
  state: EquipmentState,
): EquipmentEntry {
  const qtyByState: Record<EquipmentState, number> = {
    present: Math.max(entry.qty, entry.expectedQty),
    missing: Math.min(entry.qty, entry.expectedQty - 1),
    damaged: Math.max(entry.qty, 1),
  };
  return { ...entry, state, qty: qtyByState[state] };
}

/** Sets `qty` and adjusts the state so that the two agree. */
export function applyEquipmentQuantity(
  entry: EquipmentEntry,
  qty: number,
): EquipmentEntry {
  if (entry.state === 'damaged' && qty > 0) {
    return { ...entry, qty };
  }
  return {
    ...entry,
    qty,
    state: qty < entry.expectedQty ? 'missing' : 'present',
  };
}

export function updateById<Item extends { id: string }>(
  items: Item[],
  id: string,
  updateItem: (item: Item) => Item,
): Item[] {
  return items.map(item => (item.id === id ? updateItem(item) : item));
}

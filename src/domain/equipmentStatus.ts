import type { EquipmentEntry } from './entities/reportEntries';

export function isEquipmentComplete({
  state,
  qty,
  expectedQty,
}: EquipmentEntry): boolean {
  return state === 'present' && qty >= expectedQty;
}

/** True when the entry repeats the report that its own report started from. */
export function isEquipmentUnchanged({
  previous,
  state,
  qty,
}: EquipmentEntry): boolean {
  return previous?.state === state && previous.qty === qty;
}

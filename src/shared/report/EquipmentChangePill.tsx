import type { EquipmentChange } from '../../domain/comparison';
import { EquipmentPill } from './EquipmentPill';
import { ZoneChangePill } from './ZoneChangePill';

/** The state of a changed item at the return. */
export function EquipmentChangePill({ change }: { change: EquipmentChange }) {
  return change.after ? (
    <EquipmentPill entry={change.after} />
  ) : (
    <ZoneChangePill change="onlyInCheckin" />
  );
}

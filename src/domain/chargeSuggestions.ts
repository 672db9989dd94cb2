import type {
  Comparison,
  EquipmentChange,
  LevelComparison,
} from './comparison';
import type { ReportDocument } from './entities/report';
import {
  CLEANLINESS_LEVELS,
  FILL_LEVELS,
  PROPOSED_CHARGE_KINDS,
  type Charge,
  type LevelValue,
  type ProposedChargeKind,
} from './entities/reportEntries';
import { proposeCharges } from './settlement';

const CLEANING_LEVEL_KINDS = [
  'insideCleanliness',
  'outsideCleanliness',
  'wasteWater',
  'toilet',
] as const;

/** Both scales run from best to worst for `CLEANING_LEVEL_KINDS`. */
const LEVEL_ORDER: LevelValue[] = [...FILL_LEVELS, ...CLEANLINESS_LEVELS];

/** Something that came back worse than it left. */
export type ChargeableChange =
  | { kind: 'fuel'; differenceEighths: number }
  | { kind: 'damage'; name: string; note: string }
  /** `lostCount` is 0 for an item that is only damaged. */
  | { kind: 'equipment'; name: string; lostCount: number }
  | {
      kind: 'cleaning';
      levelKind: (typeof CLEANING_LEVEL_KINDS)[number];
      level: LevelComparison;
    };

interface RestorableCharge {
  kind: ProposedChargeKind;
  proposal: Charge;
  /** False when the owner edited the line instead. */
  isRemoved: boolean;
}

export function listChargeableChanges({
  fuelDifferenceEighths: differenceEighths,
  zones,
  equipmentChanges,
  levels,
}: Comparison): ChargeableChange[] {
  const changes: ChargeableChange[] = [];
  if (differenceEighths < 0) {
    changes.push({ kind: 'fuel', differenceEighths });
  }
  for (const { change, name, after } of zones) {
    if (change === 'newDamage' && after) {
      changes.push({ kind: 'damage', name, note: after.note });
    }
  }
  changes.push(...equipmentChanges.flatMap(item => findLoss(item) ?? []));
  for (const levelKind of CLEANING_LEVEL_KINDS) {
    const level = levels.find(({ kind }) => kind === levelKind);
    if (level && isDirtier(level)) {
      changes.push({ kind: 'cleaning', levelKind, level });
    }
  }
  return changes;
}

/** Lists the proposed distance and fuel lines that the owner has edited or removed. */
export function listRestorableCharges(
  checkout: ReportDocument,
): RestorableCharge[] {
  if (!checkout.checkin) {
    return [];
  }
  const proposals = proposeCharges(checkout, checkout.checkin, checkout);
  return PROPOSED_CHARGE_KINDS.flatMap(kind => {
    const proposal = proposals[kind];
    const line = checkout.charges.find(charge => charge.kind === kind);
    const followsReadings = line !== undefined && line.quantity !== null;
    return proposal && !followsReadings
      ? { kind, proposal, isRemoved: line === undefined }
      : [];
  });
}

function findLoss({
  name,
  before,
  after,
}: EquipmentChange): ChargeableChange | null {
  if (!before || !after) {
    return null;
  }
  const lostCount = Math.max(0, before.qty - after.qty);
  const isNewlyDamaged =
    after.state === 'damaged' && before.state !== 'damaged';
  return lostCount > 0 || isNewlyDamaged
    ? { kind: 'equipment', name, lostCount }
    : null;
}

function isDirtier({ before, after }: LevelComparison): boolean {
  return before === null || after === null
    ? after === 'dirty'
    : LEVEL_ORDER.indexOf(after) > LEVEL_ORDER.indexOf(before);
}

import type { ReportDocument } from './entities/report';
import type {
  EquipmentEntry,
  LevelValue,
  ZoneEntry,
} from './entities/reportEntries';
import type { LevelKind } from './entities/vehicle';
import { convertEighthsToLitres } from './fuel';
import { collapseWhitespace } from './text';

/** In the order that a comparison lists its zones. */
const ZONE_CHANGES = [
  'newDamage',
  'noteChanged',
  'recordedInAddendum',
  'repaired',
  'onlyInCheckout',
  'onlyInCheckin',
  'unchanged',
] as const;
export type ZoneChange = (typeof ZONE_CHANGES)[number];

/** One side is null for an entry that only the other report has. */
interface EntryPair<Entry> {
  id: string;
  name: string;
  before: Entry | null;
  after: Entry | null;
}

export interface ZoneComparison extends EntryPair<ZoneEntry> {
  change: ZoneChange;
}

export type EquipmentChange = EntryPair<EquipmentEntry>;

export interface LevelComparison {
  kind: LevelKind;
  before: LevelValue | null;
  after: LevelValue | null;
}

export interface Comparison {
  /** The check-in's reading, after any correction that the check-out cites. */
  startKm: number;
  /** Null while a draft check-out has no reading. */
  distanceKm: number | null;
  fuelDifferenceEighths: number;
  /** The magnitude of the difference. Null when litres do not apply. */
  fuelDifferenceLitres: number | null;
  /** Every zone, changed zones first. */
  zones: ZoneComparison[];
  equipmentChanges: EquipmentChange[];
  levels: LevelComparison[];
}

export function compareReports(
  checkin: ReportDocument,
  checkout: ReportDocument,
): Comparison {
  const startKm = checkout.checkin?.odometerKm ?? checkin.odometerKm ?? 0;
  const fuelDifferenceEighths = checkout.fuelEighths - checkin.fuelEighths;

  return {
    startKm,
    distanceKm:
      checkout.odometerKm === null ? null : checkout.odometerKm - startKm,
    fuelDifferenceEighths,
    fuelDifferenceLitres: convertEighthsToLitres(
      fuelDifferenceEighths,
      checkout.vehicle,
    ),
    zones: compareZones(checkin.zoneEntries, checkout.zoneEntries),
    equipmentChanges: listEquipmentChanges(
      checkin.equipmentEntries,
      checkout.equipmentEntries,
    ),
    levels: checkout.levelEntries.map(({ kind, value }) => ({
      kind,
      before:
        checkin.levelEntries.find(level => level.kind === kind)?.value ?? null,
      after: value,
    })),
  };
}

export function isZoneChanged(zone: ZoneComparison): boolean {
  return zone.change !== 'unchanged';
}

function compareZones(
  before: ZoneEntry[],
  after: ZoneEntry[],
): ZoneComparison[] {
  const zones = pairEntries(before, after, entry => ({
    id: entry.zoneId,
    name: entry.zoneNameSnapshot,
  })).map(pair => ({ ...pair, change: getZoneChange(pair) }));

  return ZONE_CHANGES.flatMap(change =>
    zones.filter(zone => zone.change === change),
  );
}

function getZoneChange({ before, after }: EntryPair<ZoneEntry>): ZoneChange {
  if (!before || !after) {
    return before ? 'onlyInCheckin' : 'onlyInCheckout';
  }
  if (after.hasNewDamage) {
    return 'newDamage';
  }
  if (before.condition === 'damaged' && after.condition === 'ok') {
    return 'repaired';
  }
  if (
    before.condition === after.condition &&
    areNotesEqual(before.note, after.note)
  ) {
    return 'unchanged';
  }
  // Known damage that the check-in itself lacks came from an addendum to it.
  return after.knownDamage && areNotesEqual(after.knownDamage.note, after.note)
    ? 'recordedInAddendum'
    : 'noteChanged';
}

export function areNotesEqual(first: string, second: string): boolean {
  return collapseWhitespace(first) === collapseWhitespace(second);
}

function listEquipmentChanges(
  before: EquipmentEntry[],
  after: EquipmentEntry[],
): EquipmentChange[] {
  return pairEntries(before, after, entry => ({
    id: entry.equipmentId,
    name: entry.nameSnapshot,
  })).filter(
    pair =>
      pair.before?.state !== pair.after?.state ||
      pair.before?.qty !== pair.after?.qty,
  );
}

function pairEntries<Entry>(
  before: Entry[],
  after: Entry[],
  identifyEntry: (entry: Entry) => { id: string; name: string },
): EntryPair<Entry>[] {
  const pairs = new Map<string, EntryPair<Entry>>();
  for (const entry of before) {
    const identity = identifyEntry(entry);
    pairs.set(identity.id, { ...identity, before: entry, after: null });
  }
  for (const entry of after) {
    const identity = identifyEntry(entry);
    const earlierEntry = pairs.get(identity.id)?.before ?? null;
    pairs.set(identity.id, { ...identity, before: earlierEntry, after: entry });
  }
  return [...pairs.values()];
}

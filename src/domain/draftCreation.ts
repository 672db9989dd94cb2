import type { Addendum } from './entities/addendum';
import type { Rental } from './entities/rental';
import type {
  DraftContent,
  ReportType,
  SignedContent,
} from './entities/report';
import type {
  EquipmentCount,
  EquipmentEntry,
  KnownDamage,
  ZoneEntry,
} from './entities/reportEntries';
import type { Vehicle } from './entities/vehicle';
import { assertRule } from './errors';
import { collectKnownDamage } from './knownDamage';
import {
  FULL_TANK_EIGHTHS,
  MAX_EQUIPMENT_ENTRY_COUNT,
  MAX_ZONE_ENTRY_COUNT,
} from './limits';
import type { ZoneLayout } from './vehicleLayout';

interface DraftSources {
  type: ReportType;
  rental: Rental;
  vehicle: Vehicle;
  layout: ZoneLayout[];
  /** For a check-out, its check-in. For a check-in, the vehicle's latest signed report. */
  previous: SignedContent | null;
  previousAddenda: Addendum[];
  startedAt: string;
  utcOffsetMinutes: number;
  createUuid: () => string;
}

type ZoneIdentity = Pick<ZoneEntry, 'zoneId' | 'zoneNameSnapshot' | 'region'>;
type EquipmentIdentity = Pick<
  EquipmentEntry,
  'equipmentId' | 'zoneId' | 'nameSnapshot' | 'expectedQty'
>;

export function createDraftContent(sources: DraftSources): DraftContent {
  const { rental, vehicle, startedAt, utcOffsetMinutes } = sources;
  const checkin = getCheckin(sources);
  const levelKinds =
    checkin?.levelEntries.map(level => level.kind) ?? vehicle.levelKinds;

  return {
    startedAt,
    utcOffsetMinutes,
    language: rental.language,
    checkinReportId: checkin?.reportId ?? null,
    odometerKm: null,
    fuelEighths: checkin?.fuelEighths ?? FULL_TANK_EIGHTHS,
    depositCents: checkin?.depositCents ?? rental.depositCents,
    lat: null,
    lng: null,
    zoneEntries: createZoneEntries(sources),
    equipmentEntries: createEquipmentEntries(sources),
    levelEntries: levelKinds.map(kind => ({ kind, value: null })),
    photos: [],
    charges: [],
    waivedChargeKinds: [],
    remarks: '',
    renterComment: '',
    legalNoticesText: null,
    ownerSignature: null,
  };
}

/** Devices that edit a layout offline can together pass a limit that each respected. */
export function assertEntryCounts({
  zoneEntries,
  equipmentEntries,
}: DraftContent): void {
  assertRule(zoneEntries.length > 0, 'lastZone', 'zoneEntries is empty');
  assertRule(
    zoneEntries.length <= MAX_ZONE_ENTRY_COUNT,
    'zoneLimitReached',
    `zone count must be at most ${MAX_ZONE_ENTRY_COUNT}, received ${zoneEntries.length}`,
  );
  assertRule(
    equipmentEntries.length <= MAX_EQUIPMENT_ENTRY_COUNT,
    'equipmentLimitReached',
    `item count must be at most ${MAX_EQUIPMENT_ENTRY_COUNT}, received ${equipmentEntries.length}`,
  );
}

function getCheckin({ type, previous }: DraftSources): SignedContent | null {
  return type === 'checkout' ? previous : null;
}

/** A check-out keeps its check-in's zones and conditions, then adds the zones created since. */
function createZoneEntries(sources: DraftSources): ZoneEntry[] {
  const { layout, previous, previousAddenda, createUuid } = sources;
  const checkinEntries = getCheckin(sources)?.zoneEntries ?? [];
  const damageByZoneId = previous
    ? collectKnownDamage(previous, previousAddenda)
    : new Map<string, KnownDamage>();

  function createEntry(
    { zoneId, zoneNameSnapshot, region }: ZoneIdentity,
    condition: ZoneEntry['condition'],
  ): ZoneEntry {
    const knownDamage = damageByZoneId.get(zoneId) ?? null;
    const note =
      knownDamage?.note ??
      checkinEntries.find(entry => entry.zoneId === zoneId)?.note ??
      '';
    return {
      id: createUuid(),
      zoneId,
      zoneNameSnapshot,
      region,
      condition,
      hasNewDamage: false,
      note,
      knownDamage,
    };
  }

  return [
    ...checkinEntries.map(entry =>
      createEntry(entry, damageByZoneId.has(entry.zoneId) ? 'damaged' : 'ok'),
    ),
    ...layout
      .filter(
        ({ zone }) => !checkinEntries.some(entry => entry.zoneId === zone.id),
      )
      .map(({ zone }) =>
        createEntry(
          { zoneId: zone.id, zoneNameSnapshot: zone.name, region: zone.region },
          null,
        ),
      ),
  ];
}

function createEquipmentEntries(sources: DraftSources): EquipmentEntry[] {
  const { layout, previous, createUuid } = sources;
  const checkinEntries = getCheckin(sources)?.equipmentEntries ?? [];
  const otherItems = layout
    .flatMap(({ zone, equipmentItems }) =>
      equipmentItems.map<EquipmentIdentity>(item => ({
        equipmentId: item.id,
        zoneId: zone.id,
        nameSnapshot: item.name,
        expectedQty: item.expectedQty,
      })),
    )
    .filter(
      item =>
        !checkinEntries.some(entry => entry.equipmentId === item.equipmentId),
    );

  return [...checkinEntries, ...otherItems].map(
    ({ equipmentId, zoneId, nameSnapshot, expectedQty }) => {
      const previousEntry = previous?.equipmentEntries.find(
        entry => entry.equipmentId === equipmentId,
      );
      return {
        id: createUuid(),
        equipmentId,
        zoneId,
        nameSnapshot,
        expectedQty,
        ...getInitialCount(expectedQty, previousEntry),
        previous: previousEntry
          ? { state: previousEntry.state, qty: previousEntry.qty }
          : null,
      };
    },
  );
}

/** Carries a missing or damaged item over, so that the next renter is not charged for it. */
export function getInitialCount(
  expectedQty: number,
  previous?: EquipmentEntry,
): EquipmentCount {
  if (!previous) {
    return { state: 'present', qty: expectedQty };
  }
  const isRestocked =
    previous.state === 'present' && previous.expectedQty !== expectedQty;
  const isWrittenOff =
    previous.state === 'missing' && previous.qty >= expectedQty;
  return isRestocked || isWrittenOff
    ? { state: 'present', qty: expectedQty }
    : { state: previous.state, qty: previous.qty };
}

import { randomBytes, randomUUID } from 'node:crypto';

import type { MediaReference } from '../../src/domain/entities/fields';
import type { Photo } from '../../src/domain/entities/photo';
import type {
  Charge,
  EquipmentEntry,
  ZoneEntry,
} from '../../src/domain/entities/reportEntries';
import type { Signature } from '../../src/domain/entities/snapshot';

export function buildMediaReference(): MediaReference {
  return { mediaId: randomUUID(), sha256: randomBytes(32).toString('hex') };
}

export function buildZoneEntry(overrides: Partial<ZoneEntry> = {}): ZoneEntry {
  return {
    id: randomUUID(),
    zoneId: randomUUID(),
    zoneNameSnapshot: 'Rear',
    region: 'rear',
    condition: 'ok',
    hasNewDamage: false,
    note: '',
    knownDamage: null,
    ...overrides,
  };
}

export function buildEquipmentEntry(
  overrides: Partial<EquipmentEntry> = {},
): EquipmentEntry {
  return {
    id: randomUUID(),
    equipmentId: randomUUID(),
    zoneId: randomUUID(),
    nameSnapshot: 'Levelling ramps',
    expectedQty: 2,
    state: 'present',
    qty: 2,
    previous: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...buildMediaReference(),
    id: randomUUID(),
    kind: 'zone',
    zoneEntryId: null,
    equipmentEntryId: null,
    width: 1600,
    height: 1200,
    takenAt: '2027-06-05T08:07:12.000Z',
    utcOffsetMinutes: 120,
    captureSource: 'camera',
    annotations: [],
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge> = {}): Charge {
  return {
    id: randomUUID(),
    kind: 'cleaning',
    description: '',
    quantity: null,
    unitPriceCents: null,
    amountCents: 6_500,
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    ...buildMediaReference(),
    signerName: 'Alpine Vans',
    signedAt: '2027-06-05T08:15:00.000Z',
    ...overrides,
  };
}

import type { Language } from '../../src/domain/entities/fields';
import type { ZoneEntry } from '../../src/domain/entities/reportEntries';
import { LEVEL_KINDS, ZONE_REGIONS } from '../../src/domain/entities/vehicle';
import * as limits from '../../src/domain/limits';
import { sanitiseText } from '../../src/domain/text';
import { buildBranding, buildRenter, buildVehicle } from './records';
import {
  buildCharge,
  buildEquipmentEntry,
  buildMediaReference,
  buildPhoto,
  buildSignature,
  buildZoneEntry,
} from './reportEntries';
import {
  buildAddendum,
  buildCheckoutReport,
  buildSignedReport,
  buildSnapshot,
} from './reports';

const ZONE_COUNT = 30;
const PHOTO_SIZES = [
  { width: 4032, height: 3024 },
  { width: 3024, height: 4032 },
  { width: 1920, height: 1080 },
  { width: 1080, height: 2400 },
  { width: 8000, height: 900 },
  { width: 1000, height: 1000 },
  { width: 3024, height: 4032 },
];

/** Signed records with 30 zones and 60 items, and every text a long repetition of `pattern`. */
export function buildLargeRental(pattern: string, language: Language) {
  const name = repeatText(pattern, limits.MAX_NAME_LENGTH);
  const note = repeatText(pattern, limits.MAX_NOTE_LENGTH);
  const zoneEntries = buildZones(name, note);
  const equipmentEntries = [...zoneEntries, ...zoneEntries].map(({ zoneId }) =>
    buildEquipmentEntry({ zoneId, nameSnapshot: name }),
  );
  const buildCommonContent = () => ({
    photos: buildPhotos(zoneEntries),
    levelEntries: LEVEL_KINDS.map(kind => ({ kind, value: null })),
    depositCents: limits.MAX_AMOUNT_CENTS,
    remarks: repeatText(pattern, limits.MAX_REMARKS_LENGTH),
    legalNoticesText: note,
    ownerSignature: buildSignature({ signerName: name }),
  });

  const checkin = buildSignedReport({
    ...buildLargeSnapshot(pattern),
    ...buildCommonContent(),
    language,
    zoneEntries,
    equipmentEntries,
    renterSignature: buildSignature({ signerName: name }),
  });
  const checkout = buildCheckoutReport(checkin, {
    ...buildCommonContent(),
    odometerKm: limits.MAX_ODOMETER_KM,
    zoneEntries: zoneEntries.map((zone, index) =>
      index % 4 === 0
        ? { ...zone, condition: 'damaged', hasNewDamage: true, note }
        : zone,
    ),
    equipmentEntries: equipmentEntries.map(item => ({
      ...item,
      state: 'damaged',
      qty: limits.MAX_QUANTITY,
    })),
    charges: zoneEntries.map((_zone, index) =>
      buildCharge({
        description: name,
        amountCents: index % 2 === 0 ? null : limits.MAX_AMOUNT_CENTS,
      }),
    ),
    renterComment: note,
    renterSignature: null,
    declaration: {
      reason: 'declined',
      explanation: note,
      signature: buildSignature({ signerName: name }),
    },
  });
  const addendum = buildAddendum(checkout, {
    text: note,
    damagedZone: { zoneId: zoneEntries[0]!.zoneId, zoneNameSnapshot: name },
    photos: PHOTO_SIZES.map(size =>
      buildPhoto({ ...size, kind: 'annotation' }),
    ),
    signature: buildSignature({ signerName: name }),
  });
  return { checkin, checkout, addendum };
}

function repeatText(pattern: string, length: number): string {
  return sanitiseText(
    pattern.repeat(Math.ceil(length / pattern.length)).slice(0, length),
  );
}

function buildLargeSnapshot(pattern: string) {
  const name = repeatText(pattern, limits.MAX_NAME_LENGTH);
  const identifier = repeatText(pattern, limits.MAX_IDENTIFIER_LENGTH);
  const address = repeatText(pattern, limits.MAX_ADDRESS_LENGTH);
  return buildSnapshot({
    vehicle: buildVehicle({
      name,
      model: name,
      vin: identifier,
      plate: repeatText(pattern, limits.MAX_PLATE_LENGTH),
    }),
    renter: buildRenter({
      fullName: name,
      email: repeatText(pattern, limits.MAX_EMAIL_LENGTH),
      phone: identifier,
      licenceNo: identifier,
      address,
    }),
    branding: buildBranding({
      companyName: name,
      logo: buildMediaReference(),
      contactText: address,
      termsText: repeatText(pattern, 20_000),
    }),
  });
}

function buildZones(name: string, longNote: string): ZoneEntry[] {
  const notes = ['', '', '', name, longNote];
  return Array.from({ length: ZONE_COUNT }, (_, index) =>
    buildZoneEntry({
      zoneNameSnapshot: name,
      region: ZONE_REGIONS[index] ?? null,
      note: notes[index % notes.length],
    }),
  );
}

function buildPhotos(zoneEntries: ZoneEntry[]) {
  return zoneEntries
    .flatMap((zone, index) => (index % 3 === 0 ? [zone, zone, zone] : [zone]))
    .map((zone, index) =>
      buildPhoto({
        ...PHOTO_SIZES[index % PHOTO_SIZES.length],
        zoneEntryId: zone.id,
        captureSource: index % 4 === 0 ? 'gallery' : 'camera',
      }),
    );
}

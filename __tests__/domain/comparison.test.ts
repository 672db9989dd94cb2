import { compareReports } from '../../src/domain/comparison';
import { buildVehicle } from '../../test/factories/records';
import {
  buildEquipmentEntry,
  buildZoneEntry,
} from '../../test/factories/reportEntries';
import { buildSignedContent } from '../../test/factories/reports';

const DENT = { condition: 'damaged', note: 'Dent' } as const;
const KNOWN_DENT = {
  note: 'Dent',
  photo: null,
  firstSeenAt: '2027-06-05T08:15:00.000Z',
};

function compareContents(before, after) {
  return compareReports(buildSignedContent(before), buildSignedContent(after));
}

it.each([
  ['ok to damaged', {}, { ...DENT, hasNewDamage: true }, 'newDamage'],
  [
    'a second dent',
    DENT,
    { ...DENT, hasNewDamage: true, knownDamage: KNOWN_DENT },
    'newDamage',
  ],
  ['another note', { note: 'Dusty' }, { note: 'Muddy' }, 'noteChanged'],
  [
    'other whitespace',
    { note: 'A dent' },
    { note: ' A \n dent ' },
    'unchanged',
  ],
  ['the same damage', DENT, { ...DENT, knownDamage: KNOWN_DENT }, 'unchanged'],
  ['damaged to ok', DENT, { knownDamage: KNOWN_DENT }, 'repaired'],
  [
    'damage from an addendum',
    {},
    { ...DENT, knownDamage: KNOWN_DENT },
    'recordedInAddendum',
  ],
])('classifies %s', (_name, before, after, expectedChange) => {
  const entry = buildZoneEntry();

  const { zones } = compareContents(
    { zoneEntries: [{ ...entry, ...before }] },
    { zoneEntries: [{ ...entry, ...after }] },
  );

  expect(zones.map(zone => zone.change)).toEqual([expectedChange]);
});

it('matches a renamed zone by its id', () => {
  const entry = buildZoneEntry();

  const { zones } = compareContents(
    { zoneEntries: [entry] },
    { zoneEntries: [{ ...entry, zoneNameSnapshot: 'Back' }] },
  );

  expect(zones).toMatchObject([{ name: 'Back', change: 'unchanged' }]);
});

it('lists a zone that only one report has', () => {
  const { zones } = compareContents(
    { zoneEntries: [buildZoneEntry()] },
    { zoneEntries: [buildZoneEntry()] },
  );

  expect(zones.map(zone => zone.change)).toEqual([
    'onlyInCheckout',
    'onlyInCheckin',
  ]);
});

it('lists changed zones first', () => {
  const front = buildZoneEntry({ zoneNameSnapshot: 'Front' });
  const rear = buildZoneEntry();

  const { zones } = compareContents(
    { zoneEntries: [front, rear] },
    { zoneEntries: [front, { ...rear, ...DENT, hasNewDamage: true }] },
  );

  expect(zones.map(zone => zone.name)).toEqual(['Rear', 'Front']);
});

it('lists only equipment whose state or quantity changed', () => {
  const [ramps, cable, chairs] = ['Ramps', 'Cable', 'Chairs'].map(
    nameSnapshot => buildEquipmentEntry({ nameSnapshot }),
  );

  const { equipmentChanges } = compareContents(
    { equipmentEntries: [ramps, cable, chairs] },
    {
      equipmentEntries: [
        { ...ramps, qty: 3 },
        { ...cable, state: 'damaged' },
        chairs,
      ],
    },
  );

  expect(equipmentChanges.map(change => change.name)).toEqual([
    'Ramps',
    'Cable',
  ]);
});

it('subtracts the readings for the distance', () => {
  expect(
    compareContents({ odometerKm: 45_000 }, { odometerKm: 45_620 }).distanceKm,
  ).toBe(620);
});

it.each([
  ['an 80 L tank', { tankLitres: 80 }, 30],
  ['an unknown tank', { tankLitres: null }, null],
  ['an electric vehicle', { fuelType: 'electric' }, null],
])('converts the fuel difference for %s', (_name, vehicle, expectedLitres) => {
  const comparison = compareContents(
    { fuelEighths: 8 },
    { fuelEighths: 5, vehicle: buildVehicle(vehicle) },
  );

  expect(comparison).toMatchObject({
    fuelDifferenceEighths: -3,
    fuelDifferenceLitres: expectedLitres,
  });
});

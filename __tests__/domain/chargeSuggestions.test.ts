import { listChargeableChanges } from '../../src/domain/chargeSuggestions';

function listChanges(comparison) {
  return listChargeableChanges({
    fuelDifferenceEighths: 0,
    zones: [],
    equipmentChanges: [],
    levels: [],
    ...comparison,
  });
}

function listEquipmentChanges(before, after) {
  return listChanges({ equipmentChanges: [{ name: 'Chairs', before, after }] });
}

it('counts only the units lost during this rental', () => {
  const changes = listEquipmentChanges(
    { state: 'missing', qty: 3 },
    { state: 'missing', qty: 2 },
  );

  expect(changes).toEqual([
    { kind: 'equipment', name: 'Chairs', lostCount: 1 },
  ]);
});

it('lists an item that came back damaged', () => {
  const changes = listEquipmentChanges(
    { state: 'present', qty: 2 },
    { state: 'damaged', qty: 2 },
  );

  expect(changes).toEqual([
    { kind: 'equipment', name: 'Chairs', lostCount: 0 },
  ]);
});

it.each([
  [
    'was found again',
    { state: 'missing', qty: 1 },
    { state: 'present', qty: 2 },
  ],
  ['the check-in does not list', null, { state: 'missing', qty: 0 }],
])('ignores an item that %s', (_name, before, after) => {
  expect(listEquipmentChanges(before, after)).toEqual([]);
});

it('ignores a fuller tank', () => {
  expect(listChanges({ fuelDifferenceEighths: 1 })).toEqual([]);
});

it.each([
  ['insideCleanliness', 'clean', 'fair', 1],
  ['insideCleanliness', 'dirty', 'dirty', 0],
  ['outsideCleanliness', null, 'dirty', 1],
  ['outsideCleanliness', 'clean', null, 0],
  ['toilet', 'empty', 'half', 1],
  ['freshWater', 'empty', 'full', 0],
])(
  '%s from %s to %s gives %i cleaning changes',
  (kind, before, after, expectedCount) => {
    expect(listChanges({ levels: [{ kind, before, after }] })).toHaveLength(
      expectedCount,
    );
  },
);

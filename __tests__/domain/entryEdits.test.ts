import {
  applyEquipmentQuantity,
  applyEquipmentState,
  applyZoneOutcome,
  getZoneConfirmation,
} from '../../src/domain/entryEdits';
import {
  buildEquipmentEntry,
  buildZoneEntry,
} from '../../test/factories/reportEntries';

const knownDamage = {
  note: 'Dent',
  photo: null,
  firstSeenAt: '2027-06-05T08:15:00.000Z',
};

it('drops the carried-over note when known damage is repaired', () => {
  const entry = applyZoneOutcome(
    buildZoneEntry({ note: 'Dent', knownDamage }),
    'ok',
  );

  expect(entry).toMatchObject({ condition: 'ok', note: '' });
});

it('keeps a typed note when the zone is set to OK', () => {
  expect(
    applyZoneOutcome(buildZoneEntry({ note: 'New panel', knownDamage }), 'ok')
      .note,
  ).toBe('New panel');
});

it('lowers the count when an item is marked missing', () => {
  expect(
    applyEquipmentState(
      buildEquipmentEntry({ expectedQty: 2, qty: 2 }),
      'missing',
    ).qty,
  ).toBe(1);
});

it('marks an item missing when its count falls below the expected count', () => {
  expect(
    applyEquipmentQuantity(buildEquipmentEntry({ expectedQty: 2 }), 1).state,
  ).toBe('missing');
});

it('keeps an item damaged when its count changes', () => {
  expect(
    applyEquipmentQuantity(buildEquipmentEntry({ state: 'damaged' }), 1).state,
  ).toBe('damaged');
});

describe('getZoneConfirmation', () => {
  const missing = { state: 'missing', qty: 0 } as const;

  it('is unchanged for an item that was already missing', () => {
    const item = buildEquipmentEntry({ ...missing, previous: missing });

    expect(getZoneConfirmation(buildZoneEntry(), [item])).toBe('unchanged');
  });

  it('is edited for a newly missing item beside known damage', () => {
    const entry = buildZoneEntry({ condition: 'damaged', knownDamage });
    const item = buildEquipmentEntry({ ...missing, previous: null });

    expect(getZoneConfirmation(entry, [item])).toBe('edited');
  });

  it('is edited for a repaired zone', () => {
    const entry = buildZoneEntry({ condition: 'ok', knownDamage });

    expect(getZoneConfirmation(entry, [])).toBe('edited');
  });
});

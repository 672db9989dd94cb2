import { createTestPhone } from '../../../test/createTestPhone';
import {
  addAddendum,
  addRental,
  completeReport,
  getZoneEntry,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';

let phone, services, vehicleId, firstRentalId, checkoutId, nextRentalId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId: firstRentalId, vehicleId } = await addRental(phone));
  await completeReport(phone, firstRentalId);
  checkoutId = await completeReport(phone, firstRentalId, 'checkout', {
    damage: { Rear: 'Dent' },
  });
  ({ rentalId: nextRentalId } = await addRental(phone, { vehicleId }));
});

it('starts the next check-in with the note and reference photo, but no condition', async () => {
  const reportId = await services.drafts.startDraft(nextRentalId, 'checkin');

  expect(await getZoneEntry(phone, reportId, 'Rear')).toMatchObject({
    condition: null,
    note: 'Dent',
    knownDamage: { note: 'Dent', photo: { kind: 'zone' } },
  });
});

it('carries over damage from an addendum', async () => {
  const { zoneId } = await getZoneEntry(phone, checkoutId, 'Roof');
  await addAddendum(phone, checkoutId, {
    text: 'Cracked skylight',
    damagedZoneId: zoneId,
  });

  const reportId = await services.drafts.startDraft(nextRentalId, 'checkin');

  expect((await getZoneEntry(phone, reportId, 'Roof')).knownDamage.note).toBe(
    'Cracked skylight',
  );
});

it('keeps confirmed damage as known, not new', async () => {
  const reportId = await prepareDraft(phone, nextRentalId);

  expect(await getZoneEntry(phone, reportId, 'Rear')).toMatchObject({
    condition: 'damaged',
    hasNewDamage: false,
  });
});

it('lists damage once, with the rental in which it first appeared', async () => {
  await completeReport(phone, nextRentalId);

  expect(await services.condition.listDamageHistory(vehicleId)).toMatchObject([
    {
      zoneName: 'Rear',
      rentalId: firstRentalId,
      source: 'checkout',
      repairedAt: null,
    },
  ]);
});

describe('after a repair', () => {
  beforeEach(async () => {
    const reportId = await prepareDraft(phone, nextRentalId);
    await services.inspection.setZoneOutcome(
      reportId,
      (await getZoneEntry(phone, reportId, 'Rear')).id,
      'ok',
    );
    await signReport(phone, reportId);
  });

  it('has no known damage', async () => {
    const zones = await services.condition.listZoneConditions(vehicleId);

    expect(zones.filter(zone => zone.knownDamage)).toEqual([]);
  });

  it('shows the repair in the history', async () => {
    expect(await services.condition.listDamageHistory(vehicleId)).toMatchObject(
      [{ repairedAt: expect.any(String) }],
    );
  });
});

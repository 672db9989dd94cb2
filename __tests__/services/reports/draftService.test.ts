import { MAX_EQUIPMENT_COUNT } from '../../../src/domain/limits';
import { createTestPhone, syncPhones } from '../../../test/createTestPhone';
import {
  addRental,
  completeReport,
  ALL_ROWS,
  getDocument,
  getZoneEntry,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';

let phone, services, rentalId, vehicleId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, vehicleId } = await addRental(phone));
});

it('creates one draft for two simultaneous starts', async () => {
  const [firstId, secondId] = await Promise.all([
    services.drafts.startDraft(rentalId, 'checkin'),
    services.drafts.startDraft(rentalId, 'checkin'),
  ]);

  expect(secondId).toBe(firstId);
});

it('gives a check-in zone no condition until the user chooses one', async () => {
  const reportId = await services.drafts.startDraft(rentalId, 'checkin');

  expect((await getZoneEntry(phone, reportId, 'Rear')).condition).toBeNull();
});

it('records the location in the background', async () => {
  const reportId = await services.drafts.startDraft(rentalId, 'checkin');
  await phone.waitUntilIdle();

  expect(await getDocument(phone, reportId)).toMatchObject({
    lat: 45.8992,
    lng: 6.1294,
  });
});

it('keeps the location empty when permission is denied', async () => {
  phone.adapters.locationProvider.coordinates = null;

  const reportId = await completeReport(phone, rentalId);

  expect(await getDocument(phone, reportId)).toMatchObject({
    lat: null,
    lng: null,
  });
});

it('refuses a second check-in', async () => {
  await completeReport(phone, rentalId);

  await expect(
    services.drafts.startDraft(rentalId, 'checkin'),
  ).rejects.toMatchObject({ code: 'reportAlreadySigned' });
});

it('refuses a second check-out', async () => {
  await completeReport(phone, rentalId);
  await signReport(phone, await prepareDraft(phone, rentalId, 'checkout'));

  await expect(
    services.drafts.startDraft(rentalId, 'checkout'),
  ).rejects.toMatchObject({ code: 'reportAlreadySigned' });
});

it('refuses a check-out before the check-in is finalised', async () => {
  await signReport(phone, await prepareDraft(phone, rentalId));

  await expect(
    services.drafts.startDraft(rentalId, 'checkout'),
  ).rejects.toMatchObject({ code: 'checkinNotFinalised' });
});

it.each([-1, 4.5, 9])('refuses %d eighths of fuel', async fuelEighths => {
  const reportId = await services.drafts.startDraft(rentalId, 'checkin');

  await expect(
    services.inspection.updateFields(reportId, { fuelEighths }),
  ).rejects.toThrow('fuelEighths');
});

it('deletes a draft', async () => {
  await services.drafts.deleteDraft(await prepareDraft(phone, rentalId));
  await phone.waitUntilIdle();

  expect(await services.reports.searchReports({}, ALL_ROWS)).toEqual([]);
});

it('reports no change for an untouched check-out', async () => {
  await completeReport(phone, rentalId, 'checkin', {
    damage: { Rear: 'Dent' },
  });

  const { comparison } = await services.reports.getReport(
    await prepareDraft(phone, rentalId, 'checkout'),
  );

  expect(comparison.zones.map(zone => zone.change)).toEqual(
    Array(8).fill('unchanged'),
  );
});

it('keeps a zone in the check-out that was removed after the check-in', async () => {
  const checkinId = await completeReport(phone, rentalId);
  await services.layout.removeZone(
    (await getZoneEntry(phone, checkinId, 'Roof')).zoneId,
  );

  const checkoutId = await services.drafts.startDraft(rentalId, 'checkout');

  expect((await getDocument(phone, checkoutId)).zoneEntries).toHaveLength(8);
});

it('starts the next check-in with the item that went missing', async () => {
  const [{ zone }] = await services.layout.getLayout(vehicleId);
  await services.layout.addEquipmentItems(vehicleId, [
    { zoneId: zone.id, name: 'Ramps', expectedQty: 2 },
  ]);
  await completeReport(phone, rentalId);
  const checkoutId = await prepareDraft(phone, rentalId, 'checkout');
  const [ramps] = (await getDocument(phone, checkoutId)).equipmentEntries;
  await services.inspection.setEquipmentQuantity(checkoutId, ramps.id, 1);
  await signReport(phone, checkoutId);

  const nextRental = await addRental(phone, { vehicleId });
  const nextCheckinId = await services.drafts.startDraft(
    nextRental.rentalId,
    'checkin',
  );

  expect(
    (await getDocument(phone, nextCheckinId)).equipmentEntries,
  ).toMatchObject([{ state: 'missing', qty: 1 }]);
});

describe('when offline phones edit one layout', () => {
  /** Runs each of `edits` on its own phone, then syncs them all. */
  async function editConcurrently(edits) {
    phone.server.sendsHints = false;
    await phone.syncNow();
    const phones = [];
    for (const editLayout of edits) {
      const otherPhone = await createTestPhone({ server: phone.server });
      await editLayout(otherPhone.services.layout);
      phones.push(otherPhone);
    }
    await syncPhones(...phones, phone);
  }

  async function removeAllZones() {
    const zones = await services.layout.getLayout(vehicleId);
    await editConcurrently(
      [zones.slice(0, 4), zones.slice(4)].map(
        half => layout =>
          Promise.all(half.map(({ zone }) => layout.removeZone(zone.id))),
      ),
    );
  }

  it("starts a check-out from its check-in's zones although none is left", async () => {
    await completeReport(phone, rentalId);
    await removeAllZones();

    const checkoutId = await services.drafts.startDraft(rentalId, 'checkout');

    expect((await getDocument(phone, checkoutId)).zoneEntries).toHaveLength(8);
  });

  it('says that a check-in needs a zone', async () => {
    await removeAllZones();

    await expect(
      services.drafts.startDraft(rentalId, 'checkin'),
    ).rejects.toMatchObject({ code: 'lastZone' });
  });

  it('names the equipment limit that they passed together', async () => {
    const [{ zone }] = await services.layout.getLayout(vehicleId);
    const items = Array(MAX_EQUIPMENT_COUNT).fill({
      zoneId: zone.id,
      name: 'Peg',
      expectedQty: 1,
    });
    await editConcurrently(
      Array(3).fill(layout => layout.addEquipmentItems(vehicleId, items)),
    );

    await expect(
      services.drafts.startDraft(rentalId, 'checkin'),
    ).rejects.toMatchObject({ code: 'equipmentLimitReached' });
  });
});

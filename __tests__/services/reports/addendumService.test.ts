import { createTestPhone } from '../../../test/createTestPhone';
import {
  addAddendum,
  addRental,
  completeReport,
  prepareDraft,
  readPdf,
  signReport,
} from '../../../test/scenarios';

let phone, services, rentalId, vehicleId, checkinId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, vehicleId } = await addRental(phone));
  checkinId = await completeReport(phone, rentalId, 'checkin', {
    odometerKm: 452_000,
  });
});

it('leaves the original report and its PDF unchanged', async () => {
  const { report } = await services.reports.getReport(checkinId);
  const pdf = await readPdf(phone, { kind: 'report', id: checkinId });

  await addAddendum(phone, checkinId, { correctedOdometerKm: 45_200 });

  expect((await services.reports.getReport(checkinId)).report).toEqual(report);
  expect(
    (await readPdf(phone, { kind: 'report', id: checkinId })).equals(pdf),
  ).toBe(true);
});

it("corrects the vehicle's current reading", async () => {
  await addAddendum(phone, checkinId, { correctedOdometerKm: 45_200 });

  expect((await services.fleet.getVehicle(vehicleId)).currentOdometerKm).toBe(
    45_200,
  );
});

it('applies the latest of two corrections', async () => {
  await addAddendum(phone, checkinId, { correctedOdometerKm: 45_900 });

  await addAddendum(phone, checkinId, { correctedOdometerKm: 45_200 });

  expect((await services.fleet.getVehicle(vehicleId)).currentOdometerKm).toBe(
    45_200,
  );
});

it('unblocks a started check-out, which shows 620 km and cites the correction', async () => {
  const checkoutId = await prepareDraft(phone, rentalId, 'checkout', {
    odometerKm: 45_820,
  });

  const addendumId = await addAddendum(phone, checkinId, {
    correctedOdometerKm: 45_200,
  });
  await signReport(phone, checkoutId);

  expect(await services.reports.getReport(checkoutId)).toMatchObject({
    comparison: { distanceKm: 620 },
    document: {
      checkin: { odometerCorrection: { addendumId, originalKm: 452_000 } },
    },
  });
});

describe('after the check-out', () => {
  beforeEach(() =>
    completeReport(phone, rentalId, 'checkout', { odometerKm: 452_700 }),
  );

  it('states the corrected distance itself', async () => {
    const addendumId = await addAddendum(phone, checkinId, {
      correctedOdometerKm: 452_100,
    });

    const { addendum } = await services.addenda.getAddendum(addendumId);
    expect(addendum.signedContent.odometerCorrection).toEqual({
      previousKm: 452_000,
      correctedKm: 452_100,
      correctedDistanceKm: 600,
    });
  });

  it('refuses a check-in reading above the check-out reading', async () => {
    await expect(
      addAddendum(phone, checkinId, { correctedOdometerKm: 452_701 }),
    ).rejects.toMatchObject({ code: 'odometerAboveCheckout' });
  });
});

it('requires text', async () => {
  await expect(
    addAddendum(phone, checkinId, { text: ' ' }),
  ).rejects.toMatchObject({ code: 'addendumTextRequired' });
});

it('keeps an unsigned addendum across a relaunch', async () => {
  await services.addenda.updateDraft(checkinId, { text: 'Crack' });

  await phone.relaunch();

  expect((await phone.services.addenda.getDraft(checkinId)).text).toBe('Crack');
});

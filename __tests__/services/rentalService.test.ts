import { createTestPhone } from '../../test/createTestPhone';
import { buildRates, buildRental } from '../../test/factories/records';
import {
  addRental,
  addRenter,
  completeReport,
  ALL_ROWS,
  getDocument,
  prepareDraft,
  signReport,
} from '../../test/scenarios';

let phone, services, rentalId, vehicleId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, vehicleId } = await addRental(phone));
});

async function getStatus() {
  return (await services.rentals.getRental(rentalId)).status;
}

describe('status', () => {
  it('starts as planned', async () => {
    expect(await getStatus()).toBe('planned');
  });

  it('stays planned while the signed check-in has no PDF', async () => {
    await signReport(phone, await prepareDraft(phone, rentalId));

    expect(await getStatus()).toBe('planned');
  });

  it('becomes active with a finalised check-in', async () => {
    await completeReport(phone, rentalId);

    expect(await getStatus()).toBe('active');
  });

  it('becomes closed with a finalised check-out', async () => {
    await completeReport(phone, rentalId);

    await completeReport(phone, rentalId, 'checkout');

    expect(await getStatus()).toBe('closed');
  });
});

describe('cancelling and deleting', () => {
  it('cancels a planned rental', async () => {
    await services.rentals.cancelRental(rentalId);

    expect(await getStatus()).toBe('cancelled');
  });

  it('refuses to cancel an active rental', async () => {
    await completeReport(phone, rentalId);

    await expect(services.rentals.cancelRental(rentalId)).rejects.toMatchObject(
      { code: 'rentalNotPlanned' },
    );
  });

  it('refuses to start a report for a cancelled rental', async () => {
    await services.rentals.cancelRental(rentalId);

    await expect(
      services.drafts.startDraft(rentalId, 'checkin'),
    ).rejects.toMatchObject({ code: 'rentalCancelled' });
  });

  it('deletes a planned rental with no reports', async () => {
    await services.rentals.deleteRental(rentalId);

    expect(await services.rentals.listRentals({}, ALL_ROWS)).toEqual([]);
  });

  it('refuses to delete a rental that has a draft', async () => {
    await services.drafts.startDraft(rentalId, 'checkin');

    await expect(services.rentals.deleteRental(rentalId)).rejects.toMatchObject(
      { code: 'rentalHasReports' },
    );
  });
});

describe('validation', () => {
  it('refuses an end that is not after the start', async () => {
    const startAt = '2027-07-01T08:00:00.000Z';

    await expect(addRental(phone, { startAt, endAt: startAt })).rejects.toThrow(
      'endAt must be after startAt',
    );
  });

  it('refuses a negative deposit', async () => {
    await expect(addRental(phone, { depositCents: -1 })).rejects.toThrow(
      'depositCents',
    );
  });

  it('refuses another renter once a report exists', async () => {
    await services.drafts.startDraft(rentalId, 'checkin');
    const changes = { renterId: await addRenter(phone) };

    await expect(
      services.rentals.updateRental(rentalId, changes),
    ).rejects.toMatchObject({ code: 'rentalHasReports' });
  });
});

it.each([
  ['EUR', 30],
  ['SEK', null],
])(
  'gives a check-in in %s the default price %s of an account in EUR',
  async (currency, expectedPriceCents) => {
    await services.branding.updateBranding({
      rates: buildRates({ extraKmPriceCents: 30 }),
    });
    await services.rentals.updateRental(rentalId, { currency });

    const reportId = await services.drafts.startDraft(rentalId, 'checkin');

    const { rental } = await getDocument(phone, reportId);
    expect(rental.rates.extraKmPriceCents).toBe(expectedPriceCents);
  },
);

describe('warnings', () => {
  it('warns about an overlapping rental of the same vehicle', async () => {
    const warnings = await services.rentals.listWarnings(
      buildRental({ vehicleId, startAt: '2027-06-09T08:00:00.000Z' }),
    );

    expect(warnings).toMatchObject([
      { kind: 'overlap', otherRental: { rental: { id: rentalId } } },
    ]);
  });

  it('accepts a rental that starts when the previous one ends', async () => {
    const input = buildRental({
      vehicleId,
      startAt: '2027-06-10T08:00:00.000Z',
      endAt: '2027-06-12T08:00:00.000Z',
    });

    expect(await services.rentals.listWarnings(input)).toEqual([]);
  });

  it('warns about a licence that expires before the return', async () => {
    const input = buildRental({
      renterId: await addRenter(phone, { licenceExpiry: '2027-06-09' }),
    });

    expect(await services.rentals.listWarnings(input)).toEqual([
      { kind: 'licenceExpiry', licenceExpiry: '2027-06-09' },
    ]);
  });
});

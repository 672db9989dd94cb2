import { createTestPhone } from '../../../test/createTestPhone';
import {
  addRental,
  addRenter,
  addVehicle,
  completeReport,
  ALL_ROWS,
} from '../../../test/scenarios';

let phone, horizon, summit;

async function addRentalOf(vehicle, fullName) {
  return addRental(phone, {
    vehicleId: await addVehicle(phone, vehicle),
    renterId: await addRenter(phone, { fullName }),
  });
}

beforeEach(async () => {
  phone = await createTestPhone();
  horizon = await addRentalOf(
    { name: 'Horizon', plate: 'AB-123-CD' },
    'Sean O’Brien',
  );
  summit = await addRentalOf(
    { name: 'Summit', plate: 'FT-907-PN' },
    'Lucía Ortega',
  );
  await completeReport(phone, horizon.rentalId, 'checkin', {
    damage: { Rear: '50% of the "tail_light" is cracked' },
  });
  phone.adapters.clock.advanceTo('2027-06-05T22:30:00.000Z');
  await phone.services.drafts.startDraft(summit.rentalId, 'checkin');
});

async function findVehicleNames(filter, page = ALL_ROWS) {
  const reports = await phone.services.reports.searchReports(filter, page);
  return reports.map(report => report.vehicleName);
}

it.each([
  ['ab12', ['Horizon']],
  ['AB 12', ['Horizon']],
  ['lucia', ['Summit']],
  ["o'brien", ['Horizon']],
  ['CRACKED', ['Horizon']],
  ['pn', ['Summit']],
  [' - ', ['Summit', 'Horizon']],
])(
  'ignores case, accents, spaces and hyphens in %s',
  async (searchTerm, expected) => {
    expect(await findVehicleNames({ searchTerm })).toEqual(expected);
  },
);

it.each([
  ['%', ['Horizon']],
  ['_', ['Horizon']],
  ['"tail', ['Horizon']],
  ['s%t', []],
  ['ab OR ft', []],
])('treats %s as ordinary characters', async (searchTerm, expected) => {
  expect(await findVehicleNames({ searchTerm })).toEqual(expected);
});

it('filters by vehicle', async () => {
  expect(await findVehicleNames({ vehicleId: horizon.vehicleId })).toEqual([
    'Horizon',
  ]);
});

it('filters by renter', async () => {
  expect(await findVehicleNames({ renterId: summit.renterId })).toEqual([
    'Summit',
  ]);
});

it('filters by type', async () => {
  await phone.services.drafts.startDraft(horizon.rentalId, 'checkout');

  expect(await findVehicleNames({ type: 'checkout' })).toEqual(['Horizon']);
});

it('filters by the date where the report was made', async () => {
  expect(
    await findVehicleNames({ fromDate: '2027-06-06', toDate: '2027-06-06' }),
  ).toEqual(['Summit']);
});

it('pages from newest to oldest', async () => {
  expect(await findVehicleNames({}, { offset: 1, limit: 1 })).toEqual([
    'Horizon',
  ]);
});

it("finds a draft by its vehicle's new name", async () => {
  await phone.services.fleet.updateVehicle(summit.vehicleId, {
    name: 'Coastline',
  });

  expect(await findVehicleNames({ searchTerm: 'coast' })).toEqual([
    'Coastline',
  ]);
});

it('finds a renter without accents', async () => {
  expect(
    await phone.services.renters.listRenters('lucia', ALL_ROWS),
  ).toMatchObject([{ renter: { id: summit.renterId } }]);
});

import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../src/domain/summaries';
import type { StackRoutes } from '../../../src/shared/types/navigation';
import { createTestPhone } from '../../../test/createTestPhone';
import { buildRates } from '../../../test/factories/records';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import {
  addRental,
  addRenter,
  addVehicle,
  FIRST_PAGE,
} from '../../../test/scenarios';
import { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openForm(params?: StackRoutes['RentalForm']) {
  await renderApp(phone);
  await openScreen('RentalForm', params);
}

/** Opens a new rental that can be saved as it is. */
async function openCompleteForm() {
  await openForm({
    vehicleId: await addVehicle(phone),
    renterId: await addRenter(phone),
  });
}

async function readStoredRental() {
  await closeApp(phone);
  const [summary] = await phone.services.rentals.listRentals({}, FIRST_PAGE);
  return summary?.rental;
}

async function saveRental() {
  await pressControl('Save rental');
  return readStoredRental();
}

async function selectDay(fieldName: RegExp, day: RegExp) {
  await pressControl(fieldName);
  await pressControl(day, 'radio');
  await pressControl('Done');
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('vehicle and renter', () => {
  it('preselects an only vehicle', async () => {
    await addVehicle(phone);

    await openForm();

    expect(await findButton(/^Vehicle, Horizon 600/)).toBeOnTheScreen();
  });

  it('asks for a vehicle and a renter', async () => {
    await addVehicle(phone);
    await addVehicle(phone, { name: 'Coastline' });
    await openForm();

    await pressControl('Save rental');

    expect(screen.getByText('Choose a vehicle.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a renter.')).toBeOnTheScreen();
  });

  it('adds the first vehicle and renter in place, and keeps what was typed', async () => {
    await openForm();
    await typeText('Notes', 'Arrives by train');

    await pressControl('Vehicle, Add your first vehicle');
    await typeText('Name', 'Van A');
    await typeText('Plate', 'AB123CD');
    await pressControl('Save vehicle');
    await pressControl('Renter, Add the renter');
    await typeText('Full name', 'Lucía Ortega');
    await pressControl('Save renter');
    await pressControl('Save rental');

    expect(await findButton('Start check-in')).toBeOnTheScreen();
    for (const text of ['Van A', 'Lucía Ortega', 'Arrives by train']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('finds a renter beyond the first page', async () => {
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      await addRenter(phone, { fullName: `Alex ${index}` });
    }
    await addRenter(phone, { fullName: 'Zoé Müller' });
    await openForm();

    await pressControl('Renter, Choose a renter');
    await typeText('Name, e-mail or phone', 'zoe');
    await pressControl(/Zoé Müller/, 'radio');

    expect(await findButton('Renter, Zoé Müller')).toBeOnTheScreen();
  });

  it('gives a new renter the name that was searched for', async () => {
    await openCompleteForm();
    await pressControl(/^Renter, /);
    await typeText('Name, e-mail or phone', 'Tom Hale');

    await pressControl('New renter');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
      'Tom Hale',
    );
  });

  it('locks both once the rental has a report', async () => {
    const { rentalId } = await addRental(phone);
    await phone.services.drafts.startDraft(rentalId, 'checkin');

    await openForm({ rentalId });

    expect(await findButton(/^Vehicle, Horizon/)).toBeDisabled();
    expect(await findButton(/^Renter, Camille/)).toBeDisabled();
  });
});

describe('dates', () => {
  it('moves the proposed return with the pick-up', async () => {
    await openCompleteForm();

    await selectDay(/^Pick-up, /, /\b8 June 2027/);

    expect(await saveRental()).toMatchObject({
      startAt: '2027-06-08T08:00:00.000Z',
      endAt: '2027-06-15T08:00:00.000Z',
    });
  });

  it('keeps a return that the user chose', async () => {
    await openCompleteForm();

    await selectDay(/^Return, /, /20 June 2027/);
    await selectDay(/^Pick-up, /, /\b8 June 2027/);

    expect((await saveRental()).endAt).toBe('2027-06-20T08:00:00.000Z');
  });

  it('refuses a return that is not after the pick-up', async () => {
    await openCompleteForm();

    await selectDay(/^Return, /, /\b5 June 2027/);

    expect(
      screen.getByText('The return has to be after the pick-up.'),
    ).toBeOnTheScreen();
    expect(await saveRental()).toBeUndefined();
  });
});

describe('warnings', () => {
  it('names an overlapping rental', async () => {
    const { vehicleId, renterId } = await addRental(phone);
    await openForm({ vehicleId, renterId });

    await pressControl('Save rental');

    expect(
      screen.getByText(
        'This vehicle is also booked for Camille Martin from 5 Jun 10:00 to 10 Jun 10:00.',
      ),
    ).toBeOnTheScreen();
  });

  it('saves nothing while the licence expires before the return', async () => {
    await addVehicle(phone);
    await openForm({
      renterId: await addRenter(phone, { licenceExpiry: '2027-06-07' }),
    });

    await pressControl('Save rental');

    expect(screen.getByText(/valid only until 7 June 2027/)).toBeOnTheScreen();
    expect(await readStoredRental()).toBeUndefined();
  });

  it('saves when the user accepts', async () => {
    await addVehicle(phone);
    const renterId = await addRenter(phone, { licenceExpiry: '2027-06-07' });
    await openForm({ renterId });

    await pressControl('Save rental');
    await pressControl('Save anyway');

    expect(await readStoredRental()).toMatchObject({ renterId });
  });

  it('does not repeat them for an edit of the notes', async () => {
    const renterId = await addRenter(phone, { licenceExpiry: '2027-06-07' });
    const { rentalId } = await addRental(phone, { renterId });
    await openForm({ rentalId });

    await typeText('Notes', 'Brings a dog');

    expect((await saveRental()).notes).toBe('Brings a dog');
  });
});

describe('deposit', () => {
  it.each(['150000', '1 500,00', '1,500.00'])(
    'reads %s as €1,500.00',
    async text => {
      await openCompleteForm();

      await typeText('Deposit', text);

      expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('€1,500.00');
      expect((await saveRental()).depositCents).toBe(150_000);
    },
  );

  it('starts from the latest rental of the selected vehicle', async () => {
    await addRental(phone, { depositCents: 80_000 });
    await addVehicle(phone, { name: 'Coastline' });
    await openForm();

    await pressControl(/^Vehicle, /);
    await pressControl(/Horizon 600/, 'radio');

    expect(await screen.findByDisplayValue('€800.00')).toBeOnTheScreen();
  });

  it('keeps a typed amount when the vehicle is selected', async () => {
    await addRental(phone, { depositCents: 80_000 });
    await addVehicle(phone, { name: 'Coastline' });
    await openForm();
    await typeText('Deposit', '50000');

    await pressControl(/^Vehicle, /);
    await pressControl(/Horizon 600/, 'radio');

    await findButton(/^Vehicle, Horizon 600/);
    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('€500.00');
  });

  it('uses the currency of the account', async () => {
    await phone.services.branding.updateBranding({ currency: 'GBP' });
    await openCompleteForm();

    expect((await saveRental()).currency).toBe('GBP');
  });

  it('stores another currency', async () => {
    await openCompleteForm();

    await pressControl('Currency, EUR');
    await pressControl(/Swiss franc/, 'radio');

    expect((await saveRental()).currency).toBe('CHF');
  });
});

describe('rates and language', () => {
  it('stores own rates, starting from those of the account', async () => {
    await phone.services.branding.updateBranding({
      rates: buildRates({ fuelLitrePriceCents: 190 }),
    });
    await openCompleteForm();

    await setSwitch('Own rates for this rental', true);
    await typeText('Distance included a day', '100');
    await typeText('Price for each extra km', '30');

    expect((await saveRental()).rates).toEqual({
      includedKmPerDay: 100,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: 190,
    });
  });

  it('ignores invalid rates that were switched off again', async () => {
    await openCompleteForm();
    await setSwitch('Own rates for this rental', true);
    await typeText('Distance included a day', '100.5');

    await setSwitch('Own rates for this rental', false);

    expect((await saveRental()).rates).toBeNull();
  });

  it('stores the language of the renter', async () => {
    await openCompleteForm();

    await pressControl('Renter’s language, English');
    await pressControl('Deutsch', 'radio');

    expect((await saveRental()).language).toBe('de');
  });
});

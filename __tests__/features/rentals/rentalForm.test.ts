import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../src/domain/summaries';
import { createTestPhone } from '../../../test/createTestPhone';
import { pressControl, typeText } from '../../../test/renderApp';
import {
  openCompleteRentalForm,
  openRentalForm,
  readStoredRental,
  saveRental,
} from '../../../test/rentalFormSteps';
import { addRental, addRenter, addVehicle } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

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

    await openRentalForm(phone);

    expect(await findButton(/^Vehicle, Horizon 600/)).toBeOnTheScreen();
  });

  it('asks for a vehicle and a renter', async () => {
    await addVehicle(phone);
    await addVehicle(phone, { name: 'Coastline' });
    await openRentalForm(phone);

    await pressControl('Save rental');

    expect(screen.getByText('Choose a vehicle.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a renter.')).toBeOnTheScreen();
  });

  it('adds the first vehicle and renter in place, and keeps what was typed', async () => {
    await openRentalForm(phone);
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
    await openRentalForm(phone);

    await pressControl('Renter, Choose a renter');
    await typeText('Name, e-mail or phone', 'zoe');
    await pressControl(/Zoé Müller/, 'radio');

    expect(await findButton('Renter, Zoé Müller')).toBeOnTheScreen();
  });

  it('gives a new renter the name that was searched for', async () => {
    await openCompleteRentalForm(phone);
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

    await openRentalForm(phone, { rentalId });

    expect(await findButton(/^Vehicle, Horizon/)).toBeDisabled();
    expect(await findButton(/^Renter, Camille/)).toBeDisabled();
  });
});

describe('dates', () => {
  it('moves the proposed return with the pick-up', async () => {
    await openCompleteRentalForm(phone);

    await selectDay(/^Pick-up, /, /\b8 June 2027/);

    expect(await saveRental(phone)).toMatchObject({
      startAt: '2027-06-08T08:00:00.000Z',
      endAt: '2027-06-15T08:00:00.000Z',
    });
  });

  it('keeps a return that the user chose', async () => {
    await openCompleteRentalForm(phone);

    await selectDay(/^Return, /, /20 June 2027/);
    await selectDay(/^Pick-up, /, /\b8 June 2027/);

    expect((await saveRental(phone)).endAt).toBe('2027-06-20T08:00:00.000Z');
  });

  it('refuses a return that is not after the pick-up', async () => {
    await openCompleteRentalForm(phone);

    await selectDay(/^Return, /, /\b5 June 2027/);

    expect(
      screen.getByText('The return has to be after the pick-up.'),
    ).toBeOnTheScreen();
    expect(await saveRental(phone)).toBeUndefined();
  });
});

describe('warnings', () => {
  it('names an overlapping rental', async () => {
    const { vehicleId, renterId } = await addRental(phone);
    await openRentalForm(phone, { vehicleId, renterId });

    await pressControl('Save rental');

    expect(
      screen.getByText(
        'This vehicle is also booked for Camille Martin from 5 Jun 10:00 to 10 Jun 10:00.',
      ),
    ).toBeOnTheScreen();
  });

  it('saves nothing while the licence expires before the return', async () => {
    await addVehicle(phone);
    await openRentalForm(phone, {
      renterId: await addRenter(phone, { licenceExpiry: '2027-06-07' }),
    });

    await pressControl('Save rental');

    expect(screen.getByText(/valid only until 7 June 2027/)).toBeOnTheScreen();
    expect(await readStoredRental(phone)).toBeUndefined();
  });

  it('saves when the user accepts', async () => {
    await addVehicle(phone);
    const renterId = await addRenter(phone, { licenceExpiry: '2027-06-07' });
    await openRentalForm(phone, { renterId });

    await pressControl('Save rental');
    await pressControl('Save anyway');

    expect(await readStoredRental(phone)).toMatchObject({ renterId });
  });

  it('does not repeat them for an edit of the notes', async () => {
    const renterId = await addRenter(phone, { licenceExpiry: '2027-06-07' });
    const { rentalId } = await addRental(phone, { renterId });
    await openRentalForm(phone, { rentalId });

    await typeText('Notes', 'Brings a dog');

    expect((await saveRental(phone)).notes).toBe('Brings a dog');
  });
});

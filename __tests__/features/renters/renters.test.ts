import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addRental, addRenter, ALL_ROWS } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openList() {
  await renderApp(phone);
  await pressControl('Renters', 'tab');
}

async function openRenter(renterId: string) {
  await renderApp(phone);
  await openScreen('Renter', { renterId });
}

async function listStoredRenters() {
  await closeApp(phone);
  const summaries = await phone.services.renters.listRenters('', ALL_ROWS);
  return summaries.map(({ renter }) => renter);
}

describe('list', () => {
  it('ignores case and accents in a search', async () => {
    await addRenter(phone);
    await addRenter(phone, { fullName: 'Lucía Ortega' });
    await openList();

    await typeText('Name, e-mail or phone', 'lucia');

    expect(screen.getByText('Lucía Ortega')).toBeOnTheScreen();
    expect(screen.queryByText('Camille Martin')).toBeNull();
  });

  it.each(['%', '_', '"'])(
    'searches for %s as an ordinary character',
    async searchTerm => {
      await addRenter(phone);
      await openList();

      await typeText('Name, e-mail or phone', searchTerm);

      expect(await screen.findByText('No results')).toBeOnTheScreen();
    },
  );
});

describe('form', () => {
  beforeEach(async () => {
    await openList();
    await pressControl('Add renter');
    await typeText('Full name', 'Tom Hale');
  });

  it('needs only a name', async () => {
    await pressControl('Save renter');

    expect(await listStoredRenters()).toMatchObject([
      { fullName: 'Tom Hale', email: '', phone: null },
    ]);
  });

  it('trims and lower-cases the e-mail address', async () => {
    await typeText('E-mail', ' Tom.Hale@Mail.Example ');

    await pressControl('Save renter');

    expect(await listStoredRenters()).toMatchObject([
      { email: 'tom.hale@mail.example' },
    ]);
  });

  it('refuses an invalid e-mail address', async () => {
    await typeText('E-mail', 'tom@');

    await pressControl('Save renter');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an e-mail address/,
    );
    expect(await listStoredRenters()).toEqual([]);
  });

  it('stores a licence expiry chosen in the calendar', async () => {
    await pressControl(/^Licence expiry/);
    await pressControl(/20 June 2027/, 'radio');

    await pressControl('Save renter');

    expect(await listStoredRenters()).toMatchObject([
      { licenceExpiry: '2027-06-20' },
    ]);
  });

  it('asks before discarding what was typed', async () => {
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('details', () => {
  it.each([
    ['Call', 'tel:+33639981234'],
    ['E-mail', 'mailto:camille@mail.example'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    await openRenter(await addRenter(phone, { phone: '+33 6 39 98 12 34' }));

    await pressControl(buttonName);

    expect(phone.adapters.device.openedUrls).toEqual([expectedUrl]);
  });

  it('lists the rentals of the renter', async () => {
    const { renterId } = await addRental(phone);

    await openRenter(renterId);

    expect(
      await screen.findByRole('button', { name: /Horizon 600/ }),
    ).toHaveTextContent(/5 Jun – 10 Jun 2027/);
  });

  it('points out an expired licence', async () => {
    await openRenter(await addRenter(phone, { licenceExpiry: '2027-06-04' }));

    expect(
      await screen.findByText('The driving licence expired on 4 June 2027.'),
    ).toBeOnTheScreen();
  });

  it('shows an edit after saving', async () => {
    await openRenter(await addRenter(phone));
    await pressControl('Edit renter');

    await typeText('Licence number', '15AF48203');
    await pressControl('Save renter');

    expect(await screen.findByText('15AF48203')).toBeOnTheScreen();
  });

  it('deletes a renter who has no rental', async () => {
    await openRenter(await addRenter(phone));

    await pressControl('Delete renter');
    await pressControl('Delete');

    expect(await listStoredRenters()).toEqual([]);
  });
});

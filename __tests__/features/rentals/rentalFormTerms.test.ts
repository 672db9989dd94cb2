import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import { buildRates } from '../../../test/factories/records';
import { pressControl, setSwitch, typeText } from '../../../test/renderApp';
import {
  openCompleteRentalForm,
  openRentalForm,
  saveRental,
} from '../../../test/rentalFormSteps';
import { addRental, addVehicle } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('deposit', () => {
  it.each(['150000', '1 500,00', '1,500.00'])(
    'reads %s as €1,500.00',
    async text => {
      await openCompleteRentalForm(phone);

      await typeText('Deposit', text);

      expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('€1,500.00');
      expect((await saveRental(phone)).depositCents).toBe(150_000);
    },
  );

  it('starts from the latest rental of the selected vehicle', async () => {
    await addRental(phone, { depositCents: 80_000 });
    await addVehicle(phone, { name: 'Coastline' });
    await openRentalForm(phone);

    await pressControl(/^Vehicle, /);
    await pressControl(/Horizon 600/, 'radio');

    expect(await screen.findByDisplayValue('€800.00')).toBeOnTheScreen();
  });

  it('keeps a typed amount when the vehicle is selected', async () => {
    await addRental(phone, { depositCents: 80_000 });
    await addVehicle(phone, { name: 'Coastline' });
    await openRentalForm(phone);
    await typeText('Deposit', '50000');

    await pressControl(/^Vehicle, /);
    await pressControl(/Horizon 600/, 'radio');

    await screen.findByRole('button', { name: /^Vehicle, Horizon 600/ });
    expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('€500.00');
  });

  it('uses the currency of the account', async () => {
    await phone.services.branding.updateBranding({ currency: 'GBP' });
    await openCompleteRentalForm(phone);

    expect((await saveRental(phone)).currency).toBe('GBP');
  });

  it('stores another currency', async () => {
    await openCompleteRentalForm(phone);

    await pressControl('Currency, EUR');
    await pressControl(/Swiss franc/, 'radio');

    expect((await saveRental(phone)).currency).toBe('CHF');
  });
});

describe('rates and language', () => {
  it('stores own rates, starting from those of the account', async () => {
    await phone.services.branding.updateBranding({
      rates: buildRates({ fuelLitrePriceCents: 190 }),
    });
    await openCompleteRentalForm(phone);

    await setSwitch('Own rates for this rental', true);
    await typeText('Distance included a day', '100');
    await typeText('Price for each extra km', '30');

    expect((await saveRental(phone)).rates).toEqual({
      includedKmPerDay: 100,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: 190,
    });
  });

  it('ignores invalid rates that were switched off again', async () => {
    await openCompleteRentalForm(phone);
    await setSwitch('Own rates for this rental', true);
    await typeText('Distance included a day', '100.5');

    await setSwitch('Own rates for this rental', false);

    expect((await saveRental(phone)).rates).toBeNull();
  });

  it('stores the language of the renter', async () => {
    await openCompleteRentalForm(phone);

    await pressControl('Renter’s language, English');
    await pressControl('Deutsch', 'radio');

    expect((await saveRental(phone)).language).toBe('de');
  });
});

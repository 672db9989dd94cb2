import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../test/createTestPhone';
import { closeApp, pressControl, renderApp } from '../../test/renderApp';
import { addRental } from '../../test/scenarios';

it('refuses to delete a renter who is linked to a rental, and explains why', async () => {
  const phone = await createTestPhone();
  const { renterId } = await addRental(phone);
  await renderApp(phone);
  await pressControl('Renters', 'tab');
  await pressControl(/Camille Martin/);

  await pressControl('Delete renter');

  expect(screen.getByText('Camille Martin can’t be deleted')).toBeOnTheScreen();
  expect(
    screen.getByText(/This renter is linked to a rental/),
  ).toBeOnTheScreen();
  await closeApp(phone);
  const { renter } = await phone.services.renters.getRenter(renterId);
  expect(renter.deleted).toBe(false);
});

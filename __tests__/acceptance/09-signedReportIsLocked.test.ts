import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../test/createTestPhone';
import { openScreen, renderApp } from '../../test/renderApp';
import { addRental, completeReport } from '../../test/scenarios';

it('disables Edit and Delete on a signed report and gives the reason', async () => {
  const phone = await createTestPhone();
  const { rentalId } = await addRental(phone);
  const reportId = await completeReport(phone, rentalId);
  await renderApp(phone);

  await openScreen('Report', { reportId });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  expect(screen.getByText(/can’t be edited or deleted/)).toBeOnTheScreen();
});

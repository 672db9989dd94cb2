import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../test/createTestPhone';
import { pressControl, renderApp, typeText } from '../../test/renderApp';
import { addRental, addVehicle, completeReport } from '../../test/scenarios';

it('lists only the report whose plate matches "AB12"', async () => {
  const phone = await createTestPhone();
  for (const plate of ['AB-123-CD', 'GH-482-KL', 'AB-912-PN']) {
    const vehicleId = await addVehicle(phone, { plate });
    const { rentalId } = await addRental(phone, { vehicleId });
    await completeReport(phone, rentalId);
  }
  await renderApp(phone);
  await pressControl('History', 'tab');
  expect(screen.getAllByRole('button', { name: /Check-in/ })).toHaveLength(3);

  await typeText('Plate, vehicle, renter or note', 'AB12');

  expect(screen.getByRole('button', { name: /Check-in/ })).toHaveTextContent(
    /AB-123-CD/,
  );
});

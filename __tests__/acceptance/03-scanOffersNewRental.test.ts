import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../src/domain/qrCode';
import { createTestPhone } from '../../test/createTestPhone';
import {
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import { addVehicle } from '../../test/scenarios';

it('offers a new rental with the scanned vehicle preselected', async () => {
  const phone = await createTestPhone();
  await addVehicle(phone, { name: 'Coastline', plate: 'GH-482-KL' });
  const vehicleId = await addVehicle(phone, {
    name: 'Van A',
    plate: 'AB123CD',
  });
  const { vehicle } = await phone.services.fleet.getVehicle(vehicleId);
  await renderApp(phone);
  await openScreen('Scan');

  await performAction(() =>
    phone.adapters.camera.scanCode(buildQrPayload(vehicle.qrToken)),
  );
  await pressControl('New rental');

  expect(
    await screen.findByRole('button', { name: 'Vehicle, Van A · AB123CD' }),
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../../src/domain/qrCode';
import { createTestPhone } from '../../../test/createTestPhone';
import { buildVehicle } from '../../../test/factories/records';
import {
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { addRental, addVehicle, completeReport } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openScanner() {
  await renderApp(phone);
  await openScreen('Scan');
}

function scanCode(payload: string) {
  return performAction(() => phone.adapters.camera.scanCode(payload));
}

async function scanVehicle(vehicleId: string) {
  const { vehicle } = await phone.services.fleet.getVehicle(vehicleId);
  await openScanner();
  await scanCode(buildQrPayload(vehicle.qrToken));
}

it('opens the active rental rather than an earlier planned one', async () => {
  const { rentalId, vehicleId } = await addRental(phone);
  await completeReport(phone, rentalId);
  await addRental(phone, { vehicleId, startAt: '2027-06-01T08:00:00.000Z' });

  await scanVehicle(vehicleId);

  expect(
    await screen.findByRole('button', { name: 'Start check-out' }),
  ).toBeOnTheScreen();
});

it('opens the earliest planned rental when none is active', async () => {
  const { vehicleId } = await addRental(phone, {
    startAt: '2027-06-08T08:00:00.000Z',
  });
  await addRental(phone, { vehicleId, notes: 'The earlier one' });

  await scanVehicle(vehicleId);

  expect(await screen.findByText('The earlier one')).toBeOnTheScreen();
});

it.each([
  ['another app', 'https://example.com/menu', 'That isn’t a Vanproof code'],
  [
    'another account',
    buildQrPayload(buildVehicle().qrToken),
    'That vehicle isn’t in your fleet',
  ],
])(
  'explains a code from %s and keeps scanning',
  async (_origin, payload, expectedMessage) => {
    await openScanner();

    await scanCode(payload);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.adapters.camera.isActive).toBe(true);
  },
);

it('offers no rental for an archived vehicle', async () => {
  const vehicleId = await addVehicle(phone);
  await phone.services.fleet.updateVehicle(vehicleId, { archived: true });

  await scanVehicle(vehicleId);

  expect(screen.getByText('This vehicle is archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New rental' })).toBeNull();
});

it('releases the camera while it offers a new rental', async () => {
  await scanVehicle(await addVehicle(phone));

  expect(screen.getByText('No rental planned')).toBeOnTheScreen();
  expect(phone.adapters.camera.isActive).toBe(false);
});

it('turns the torch on', async () => {
  await openScanner();

  await pressControl('Turn the torch on');

  expect(phone.adapters.camera.isTorchOn).toBe(true);
});

describe('with the camera denied', () => {
  beforeEach(() => {
    phone.adapters.camera.permission = 'denied';
  });

  it('opens the rental of a vehicle chosen from the list', async () => {
    await addRental(phone, { notes: 'Arrives by train' });
    await openScanner();

    await pressControl(/Horizon 600/);

    expect(await screen.findByText('Arrives by train')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    await openScanner();

    await pressControl('Open settings');

    expect(phone.adapters.device.settingsOpenCount).toBe(1);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { StackRoutes } from '../../../src/shared/types/navigation';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  closeApp,
  openScreen,
  performAction,
  pressControl,
  renderApp,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import {
  addRental,
  addVehicle,
  completeReport,
  ALL_ROWS,
} from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function fillNewVehicle(params?: StackRoutes['VehicleForm']) {
  await renderApp(phone);
  await openScreen('VehicleForm', params);
  await typeText('Name', 'Van A');
  await typeText('Plate', 'XY987Z');
}

async function findStoredVehicle(searchTerm = 'Van A') {
  await closeApp(phone);
  const [summary] = await phone.services.fleet.listVehicles(
    { searchTerm },
    ALL_ROWS,
  );
  return summary?.vehicle;
}

it.each([
  ['Odometer', '45000', { odometerKm: 45_000 }],
  ['Odometer', '45 000', { odometerKm: 45_000 }],
  ['Odometer', '45,000', { odometerKm: 45_000 }],
  ['Odometer', '45.000', { odometerKm: 45_000 }],
  ['Tank', '72,5', { tankLitres: 72.5 }],
  ['Tank', '72.5', { tankLitres: 72.5 }],
  ['Plate', ' ab-123 cd ', { plate: 'AB-123 CD' }],
])('stores %s typed as "%s"', async (label, text, expectedFields) => {
  await fillNewVehicle();

  await typeText(label, text);
  await pressControl('Save vehicle');

  expect(await findStoredVehicle()).toMatchObject(expectedFields);
});

it.each([
  ['Name', ' ', /Enter a name/],
  ['Plate', 'A', /2 to 12 characters/],
  ['Plate', 'ABCDEFGHIJKLM', /2 to 12 characters/],
  ['Odometer', '45000.5', /whole kilometres/],
  ['Odometer', '2000001', /0 to 2,000,000/],
  ['Year', '24', /four-digit year/],
  ['Tank', '0', /Enter the litres/],
])('refuses %s typed as "%s"', async (label, text, expectedMessage) => {
  await fillNewVehicle();

  await typeText(label, text);
  await pressControl('Save vehicle');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('stores the campervan levels that are switched on', async () => {
  await fillNewVehicle();

  await setSwitch('Gas', true);
  await setSwitch('Fresh water', true);
  await pressControl('Save vehicle');

  expect((await findStoredVehicle()).levelKinds).toEqual(['freshWater', 'gas']);
});

it('stores no tank size for an electric vehicle', async () => {
  await fillNewVehicle();
  await typeText('Tank', '80');

  await pressControl('Electric', 'radio');
  await pressControl('Save vehicle');

  expect(await findStoredVehicle()).toMatchObject({
    fuelType: 'electric',
    tankLitres: null,
  });
});

it('creates one vehicle for a double tap', async () => {
  await fillNewVehicle();
  const saveButton = screen.getByRole('button', { name: 'Save vehicle' });

  await performAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await closeApp(phone);
  expect(
    await phone.services.fleet.getVehicleCount({ isArchived: false }),
  ).toBe(1);
});

describe('a duplicate plate', () => {
  beforeEach(async () => {
    await addVehicle(phone);
    await fillNewVehicle();
    await typeText('Plate', 'ab123cd');
    await pressControl('Save vehicle');
  });

  it('gets a warning before anything is saved', async () => {
    expect(
      screen.getByText('Horizon 600 already has the plate AB-123-CD.'),
    ).toBeOnTheScreen();
    expect(await findStoredVehicle()).toBeUndefined();
  });

  it('is saved when the user accepts the warning', async () => {
    await pressControl('Save anyway');

    expect((await findStoredVehicle()).plate).toBe('AB123CD');
  });
});

it('duplicates the model and zones of a vehicle, but not its identity', async () => {
  const sourceVehicleId = await addVehicle(phone, { vin: 'ZFA250' });
  await phone.services.layout.addZone(sourceVehicleId, 'Awning');
  await fillNewVehicle({ sourceVehicleId });

  await pressControl('Save vehicle');

  expect(await screen.findByText('Awning')).toBeOnTheScreen();
  expect(await findStoredVehicle()).toMatchObject({
    model: 'Ducato',
    tankLitres: 80,
    vin: null,
    odometerKm: 0,
  });
});

describe('with a signed reading above the typed one', () => {
  beforeEach(async () => {
    const { rentalId, vehicleId } = await addRental(phone);
    await completeReport(phone, rentalId, 'checkin', { odometerKm: 452_000 });
    await renderApp(phone);
    await openScreen('VehicleForm', { vehicleId });
  });

  it('keeps the typed reading when another field is edited', async () => {
    await typeText('Name', 'Van A');
    await pressControl('Save vehicle');

    expect((await findStoredVehicle()).odometerKm).toBe(45_000);
  });

  it('warns that a lower reading has no effect', async () => {
    await typeText('Odometer', '45200');
    await pressControl('Save vehicle');

    expect(
      screen.getByText(/A signed report records 452,000 km/),
    ).toBeOnTheScreen();
  });
});

import type { StackRoutes } from '../src/shared/types/navigation';
import { closeApp, openScreen, pressControl, renderApp } from './renderApp';
import { addRenter, addVehicle, ALL_ROWS } from './scenarios';
import type { TestPhone } from './testPhone';

export async function openRentalForm(
  phone: TestPhone,
  params?: StackRoutes['RentalForm'],
) {
  await renderApp(phone);
  await openScreen('RentalForm', params);
}

/** Opens a new rental that can be saved as it is. */
export async function openCompleteRentalForm(phone: TestPhone) {
  await openRentalForm(phone, {
    vehicleId: await addVehicle(phone),
    renterId: await addRenter(phone),
  });
}

export async function readStoredRental(phone: TestPhone) {
  await closeApp(phone);
  const [summary] = await phone.services.rentals.listRentals({}, ALL_ROWS);
  return summary?.rental;
}

export async function saveRental(phone: TestPhone) {
  await pressControl('Save rental');
  return readStoredRental(phone);
}

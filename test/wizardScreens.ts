/** Steps that drive the report wizard through its screens. */
import { screen } from '@testing-library/react-native';

import { ZONE_REGIONS } from '../src/domain/entities/vehicle';
import { createTestPhone } from './createTestPhone';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from './renderApp';
import {
  addRental,
  addVehicle,
  completeReport,
  getDocument,
} from './scenarios';
import { signPad } from './signingScreens';
import type { TestPhone } from './testPhone';

type VehicleOverrides = Parameters<typeof addVehicle>[1];
type CheckinOptions = Parameters<typeof completeReport>[3];

/** A phone with a planned rental of a van that has two ramps in its Front zone. */
export async function createRentalPhone(vehicle: VehicleOverrides = {}) {
  const phone = await createTestPhone();
  const { layout } = phone.services;
  const vehicleId = await addVehicle(phone, vehicle);
  const [front] = await layout.getLayout(vehicleId);
  await layout.addEquipmentItems(vehicleId, [
    { zoneId: front!.zone.id, name: 'Ramps', expectedQty: 2 },
  ]);
  return { phone, ...(await addRental(phone, { vehicleId })) };
}

export async function createCheckinDraft(vehicle: VehicleOverrides = {}) {
  const { phone, rentalId } = await createRentalPhone(vehicle);
  const reportId = await phone.services.drafts.startDraft(rentalId, 'checkin');
  return { phone, reportId };
}

/** The check-in was made at 45,000 km. */
export async function createCheckoutDraft(checkin: CheckinOptions = {}) {
  const { phone, rentalId } = await createRentalPhone();
  await completeReport(phone, rentalId, 'checkin', checkin);
  const reportId = await phone.services.drafts.startDraft(rentalId, 'checkout');
  return { phone, reportId };
}

export async function openWizard(phone: TestPhone, reportId: string) {
  await renderApp(phone);
  await openScreen('Wizard', { reportId });
}

async function submitReadings(odometerText = '45000') {
  await typeText('Odometer', odometerText);
  await pressControl('Start walk-around');
}

/** Opens a new draft at the camera of its first zone. */
export async function openWalkAround(phone: TestPhone, reportId: string) {
  await openWizard(phone, reportId);
  await submitReadings();
}

export async function confirmZones(zoneCount: number) {
  for (let index = 0; index < zoneCount; index += 1) {
    await pressControl('Take photo');
    await pressControl('OK, next');
  }
}

/** From Review, through both signatures, to the PDF. */
export async function signOnScreen(phone: TestPhone) {
  await pressControl('Sign');
  for (const submitLabel of ['Sign and continue', 'Agree and sign']) {
    await screen.findByRole('button', { name: submitLabel });
    await signPad(phone, submitLabel);
  }
  await screen.findByRole('button', {
    name: 'Send to renter',
    disabled: false,
  });
}

/** From Home to the PDF of an undamaged van with the default zones. */
export async function completeCheckinOnScreen(phone: TestPhone) {
  await pressControl(/^Start check-in/);
  await submitReadings();
  await confirmZones(ZONE_REGIONS.length);
  await signOnScreen(phone);
}

/** `name` is a zone, `Readings` or `Review`. */
export async function goToStep(name: string) {
  await pressControl('Go to a zone or step');
  await pressControl(name);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** Kills the app and returns what it had stored. */
export async function readStoredDocument(phone: TestPhone, reportId: string) {
  await closeApp(phone);
  return getDocument(phone, reportId);
}

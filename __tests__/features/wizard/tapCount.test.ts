import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { addRental, prepareDraft } from '../../../test/scenarios';
import { confirmZones, signOnScreen } from '../../../test/wizardScreens';

const ZONE_COUNT = 8;
const ITEM_COUNT = 20;

async function createEquippedRental() {
  const phone = await createTestPhone();
  const { rentalId, vehicleId } = await addRental(phone);
  const layout = await phone.services.layout.getLayout(vehicleId);
  await phone.services.layout.addEquipmentItems(
    vehicleId,
    Array.from({ length: ITEM_COUNT }, (_, index) => ({
      zoneId: layout[index % ZONE_COUNT]!.zone.id,
      name: `Item ${index}`,
      expectedQty: 1,
    })),
  );
  return { phone, rentalId };
}

/** Counts the presses and keystrokes that `runFlow` makes. */
async function countTaps(runFlow: () => Promise<void>) {
  const presses = jest.spyOn(fireEvent, 'press');
  const keystrokes = jest.spyOn(fireEvent, 'changeText');
  await runFlow();
  const tapCount = presses.mock.calls.length + keystrokes.mock.calls.length;
  presses.mockRestore();
  keystrokes.mockRestore();
  return tapCount;
}

async function typeOdometerDigits(digits: string) {
  for (const digit of digits) {
    const field = await screen.findByLabelText('Odometer');
    await typeText('Odometer', field.props.value + digit);
  }
}

it('takes 27 taps from Home to Send for an undamaged van', async () => {
  const { phone } = await createEquippedRental();
  await renderApp(phone);

  const tapCount = await countTaps(async () => {
    await pressControl(/^Start check-in/);
    await typeOdometerDigits('45120');
    await pressControl('Start walk-around');
    await confirmZones(ZONE_COUNT);
    await signOnScreen(phone);
    await pressControl('Send to renter');
  });

  expect(phone.adapters.shareSheet.mails).toHaveLength(1);
  expect(tapCount).toBe(27);
});

it('takes 5 taps with a prepared draft', async () => {
  const { phone, rentalId } = await createEquippedRental();
  await prepareDraft(phone, rentalId);
  await renderApp(phone);

  const tapCount = await countTaps(async () => {
    await pressControl(/^Continue check-in/);
    await signOnScreen(phone);
    await pressControl('Send to renter');
  });

  expect(phone.adapters.shareSheet.mails).toHaveLength(1);
  expect(tapCount).toBe(5);
});

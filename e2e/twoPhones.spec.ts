import { expect, test } from './support/fixtures';
import { readPdfText } from './support/pdfText';
import {
  getButton,
  getField,
  inspectZones,
  signAndSendReport,
  waitUntilSynced,
} from './support/reportSteps';

test('one phone checks out offline what another checked in', async ({
  phone: pickUpPhone,
  launchPhone,
}) => {
  await pickUpPhone.signIn();
  await pickUpPhone.seed(async ({ addRental, addReport }) => {
    const period = {
      startAt: '2020-06-05T08:00:00Z',
      endAt: '2020-06-12T08:00:00Z',
    };
    await addReport(await addRental(period), 'checkin');
  });
  await waitUntilSynced(pickUpPhone);
  const returnPhone = await launchPhone();
  await returnPhone.signIn();
  await waitUntilSynced(returnPhone);

  await test.step('the second phone builds the differential PDF offline', async () => {
    await returnPhone.setConditions({ isOffline: true });
    await getButton(returnPhone, /^Start check-out/).click();
    await getField(returnPhone, 'Odometer').fill('45620');
    await inspectZones(returnPhone);

    const [, differentialPdf] = await signAndSendReport(returnPhone);

    expect(await readPdfText(differentialPdf!)).toContain('620 km');
  });

  await test.step('the first phone receives the check-out live', async () => {
    await pickUpPhone.page.getByRole('tab', { name: 'History' }).click();

    await returnPhone.setConditions({ isOffline: false });

    await expect(
      getButton(pickUpPhone, /Check-out · Camille Martin/),
    ).toBeVisible({ timeout: 60_000 });
  });
});

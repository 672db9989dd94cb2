import { screen } from '@testing-library/react-native';

import { closeApp, pressControl, typeText } from '../../../test/renderApp';
import {
  addZonePhoto,
  buildSignatureInput,
  completeReport,
  ALL_ROWS,
  getDocument,
  prepareDraft,
} from '../../../test/scenarios';
import {
  confirmZones,
  createCheckinDraft,
  createRentalPhone,
  findHeading,
  goToStep,
  openWalkAround,
  openWizard,
  readStoredDocument,
  signOnScreen,
} from '../../../test/wizardScreens';

async function openReview(options: Parameters<typeof prepareDraft>[3] = {}) {
  const { phone, rentalId } = await createRentalPhone({ odometerKm: 45_000 });
  const reportId = await prepareDraft(phone, rentalId, 'checkin', options);
  await openWizard(phone, reportId);
  return { phone, reportId };
}

describe('zones', () => {
  it('lists damaged zones first', async () => {
    await openReview({ damage: { Roof: 'Hail' } });

    const [firstName] = await screen.findAllByText(/^(Front|Roof)$/);

    expect(firstName).toHaveTextContent('Roof');
  });

  it('points out damage that has no note', async () => {
    await openReview({ damage: { Roof: '' } });

    await pressControl('Add a note on the damage');

    expect(await findHeading('Roof')).toBeOnTheScreen();
  });

  it('returns to Review after the missing photo is taken', async () => {
    const { phone, rentalId } = await createRentalPhone();
    const reportId = await prepareDraft(phone, rentalId);
    const [frontPhoto] = (await getDocument(phone, reportId)).photos;
    await phone.services.photos.removePhoto(
      { kind: 'draft', reportId },
      frontPhoto!.id,
    );
    await openWizard(phone, reportId);
    await goToStep('Review');

    await pressControl('Front needs a photo');
    await confirmZones(1);

    expect(await screen.findByText('8 OK')).toBeOnTheScreen();
  });

  it('opens the details of a zone that has no condition', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await addZonePhoto(phone, reportId, 'Rear');
    await openWalkAround(phone, reportId);
    await goToStep('Review');

    await pressControl('Rear needs a condition');

    expect(await findHeading('Rear')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'OK' })).not.toBeChecked();
  });
});

describe('an unlikely reading', () => {
  it.each([
    [452_000, 'That is 407,000 km above the last reading of 45,000 km.'],
    [44_000, 'That is 1,000 km below the last reading of 45,000 km.'],
  ])('asks to confirm %i km', async (odometerKm, expectedMessage) => {
    await openReview({ odometerKm });

    await pressControl('Sign');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('continues to the signatures once confirmed', async () => {
    await openReview({ odometerKm: 60_000 });
    await pressControl('Sign');

    await pressControl('Yes, it’s right');

    expect(await findHeading('Owner’s signature')).toBeOnTheScreen();
  });

  it('can be corrected without repeating the walk-around', async () => {
    await openReview({ odometerKm: 452_000 });
    await pressControl('Sign');

    await pressControl('Correct the reading');
    await typeText('Odometer', '452,00');
    await pressControl('Back to Review');

    expect(screen.getByText('45,200 km · Fuel 8/8')).toBeOnTheScreen();
  });
});

it('saves remarks and legal notices as they are typed', async () => {
  const { phone, reportId } = await openReview();
  await pressControl('Remarks');

  await typeText('Remarks', 'Two keys');
  await typeText('Legal notices', 'No pets.');

  expect(await readStoredDocument(phone, reportId)).toMatchObject({
    remarks: 'Two keys',
    legalNoticesText: 'No pets.',
  });
});

it('shows the deposit balance at check-out', async () => {
  const { phone, rentalId } = await createRentalPhone();
  await completeReport(phone, rentalId, 'checkin', { depositCents: 150_000 });
  const reportId = await prepareDraft(phone, rentalId, 'checkout');
  await phone.services.inspection.saveCharge(reportId, {
    kind: 'cleaning',
    description: '',
    amountCents: 6_500,
  });

  await openWizard(phone, reportId);

  expect(
    await screen.findByText('To return €1,435.00 · 1 charge'),
  ).toBeOnTheScreen();
});

it('says when the phone is offline', async () => {
  const { phone, reportId } = await createCheckinDraft();
  await phone.setConnected(false);

  await openWizard(phone, reportId);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('resumes at the renter’s signature when the owner has signed', async () => {
  const { phone, rentalId } = await createRentalPhone();
  const reportId = await prepareDraft(phone, rentalId);
  await phone.services.signing.signAsOwner(reportId, buildSignatureInput());

  await openWizard(phone, reportId);

  expect(await findHeading('Renter’s signature')).toBeOnTheScreen();
});

it('deletes the draft and its stored step after a confirmation', async () => {
  const { phone, reportId } = await openReview();
  await pressControl('Delete draft');
  const { items } = phone.adapters.preferenceStore;
  expect(items.get('wizard')).toContain(reportId);

  await pressControl('Delete');

  await closeApp(phone);
  expect(await phone.services.reports.searchReports({}, ALL_ROWS)).toEqual([]);
  expect(items.get('wizard')).not.toContain(reportId);
});

it('forgets the stored step once the report is signed', async () => {
  const { phone, reportId } = await openReview();

  await signOnScreen(phone);

  expect(phone.adapters.preferenceStore.items.get('wizard')).not.toContain(
    reportId,
  );
});

import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  closeApp,
  performAction,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import {
  addAddendum,
  completeReport,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';
import {
  createCheckinDraft,
  createCheckoutDraft,
  createRentalPhone,
  findHeading,
  openWizard,
  readStoredDocument,
} from '../../../test/wizardScreens';

describe('odometer', () => {
  it('opens the keypad by itself', async () => {
    const { phone, reportId } = await createCheckinDraft();

    await openWizard(phone, reportId);

    expect(await screen.findByLabelText('Odometer')).toHaveProp(
      'autoFocus',
      true,
    );
  });

  it('counts digits typed before the input shows the formatted reading', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);
    await typeText('Odometer', '1450');

    await typeText('Odometer', '1,4500');
    await typeText('Odometer', '1,45001');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('145,001');
  });

  it('says "Not saved" when storing the reading fails', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);
    await phone.adapters.databaseDriver.dropConnections();

    await typeText('Odometer', '45000');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('asks for a reading before the walk-around', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);

    await pressControl('Start walk-around');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter the odometer reading.',
    );
  });

  it('asks for whole kilometres', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);

    await typeText('Odometer', '45000.5');

    expect(screen.getByRole('alert')).toHaveTextContent(/whole kilometres/);
  });

  it('resumes at the typed reading after the app is killed', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);
    await typeText('Odometer', '45 120');

    await closeApp(phone);
    await openWizard(phone, reportId);

    expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue(
      '45,120',
    );
  });

  it('shows no error while a check-out reading is half typed', async () => {
    const { phone, reportId } = await createCheckoutDraft();
    await openWizard(phone, reportId);

    await typeText('Odometer', '456');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('refuses to continue with a half-typed check-out reading', async () => {
    const { phone, reportId } = await createCheckoutDraft();
    await openWizard(phone, reportId);
    await typeText('Odometer', '456');

    await pressControl('Start walk-around');

    expect(screen.getByRole('alert')).toHaveTextContent(/below the check-in/);
  });

  it('leaves the wizard for the check-in when its reading was mistyped', async () => {
    const { phone, reportId } = await createCheckoutDraft({
      odometerKm: 452_000,
    });
    await openWizard(phone, reportId);
    await typeText('Odometer', '45820');
    await pressControl('Start walk-around');

    await pressControl('Check-in reading mistyped?');
    await pressControl('Open the check-in');

    expect(await screen.findByText('452,000')).toBeOnTheScreen();
  });

  it('measures the distance from a corrected check-in reading', async () => {
    const { phone, rentalId } = await createRentalPhone();
    const checkinId = await completeReport(phone, rentalId, 'checkin', {
      odometerKm: 452_000,
    });
    await addAddendum(phone, checkinId, { correctedOdometerKm: 45_200 });
    await openWizard(
      phone,
      await phone.services.drafts.startDraft(rentalId, 'checkout'),
    );

    await typeText('Odometer', '45820');

    expect(screen.getByText('620 km driven')).toBeOnTheScreen();
  });

  it('adds a dashboard photo', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);

    await pressControl('Add a dashboard photo');
    await pressControl('Take photo');
    await pressControl('Done');

    expect(
      await screen.findByRole('button', { name: 'Dashboard, photo 1' }),
    ).toBeOnTheScreen();
  });
});

describe('fuel', () => {
  it('saves the slider in eighths', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);
    const slider = await screen.findByLabelText('Fuel');

    await performAction(() => fireEvent(slider, 'valueChange', 5));

    expect(await readStoredDocument(phone, reportId)).toMatchObject({
      fuelEighths: 5,
    });
  });

  it('reads Charge, without litres, for an electric van', async () => {
    const { phone, reportId } = await createCheckinDraft({
      fuelType: 'electric',
    });

    await openWizard(phone, reportId);

    expect(await findHeading('Charge')).toBeOnTheScreen();
    expect(screen.queryByText(/^about/)).toBeNull();
  });
});

describe('levels', () => {
  it('records a level in one tap', async () => {
    const { phone, reportId } = await createCheckinDraft({
      levelKinds: ['freshWater', 'gas'],
    });
    await openWizard(phone, reportId);
    const gas = within(await screen.findByLabelText('Gas'));

    await performAction(() =>
      fireEvent.press(gas.getByRole('radio', { name: '¾' })),
    );

    expect((await readStoredDocument(phone, reportId)).levelEntries).toEqual([
      { kind: 'freshWater', value: null },
      { kind: 'gas', value: 'threeQuarters' },
    ]);
  });

  it('shows the check-in value at return', async () => {
    const { phone, rentalId } = await createRentalPhone({
      levelKinds: ['insideCleanliness'],
    });
    const { drafts, inspection, pdfs } = phone.services;
    const checkinId = await prepareDraft(phone, rentalId);
    await inspection.setLevel(checkinId, {
      kind: 'insideCleanliness',
      value: 'clean',
    });
    await signReport(phone, checkinId);
    await pdfs.buildPendingPdfs();

    await openWizard(phone, await drafts.startDraft(rentalId, 'checkout'));

    expect(await screen.findByText('Clean at check-in')).toBeOnTheScreen();
  });
});

it('saves an edited deposit', async () => {
  const { phone, reportId } = await createCheckinDraft();
  await openWizard(phone, reportId);

  await pressControl('Deposit');
  await typeText('Amount held', '800.00');

  expect(await readStoredDocument(phone, reportId)).toMatchObject({
    depositCents: 80_000,
  });
});

it('saves an edited time in the offset of the report', async () => {
  const { phone, reportId } = await createCheckinDraft();
  await openWizard(phone, reportId);

  await pressControl('Date and time');
  await pressControl('10:00', 'radio');
  await pressControl(/14$/, 'radio');
  await pressControl('Done');

  expect(await readStoredDocument(phone, reportId)).toMatchObject({
    startedAt: '2027-06-05T12:00:00.000Z',
  });
});

describe('location', () => {
  it('is recorded on a retry', async () => {
    const { phone, rentalId } = await createRentalPhone();
    const { locationProvider } = phone.adapters;
    locationProvider.coordinates = null;
    await openWizard(
      phone,
      await phone.services.drafts.startDraft(rentalId, 'checkin'),
    );
    locationProvider.coordinates = { lat: 45.9, lng: 6.1 };

    await pressControl('Try again');

    expect(screen.getByText('Recorded')).toBeOnTheScreen();
  });

  it('offers the settings when a retry fails', async () => {
    const { phone, rentalId } = await createRentalPhone();
    phone.adapters.locationProvider.coordinates = null;
    await openWizard(
      phone,
      await phone.services.drafts.startDraft(rentalId, 'checkin'),
    );

    await pressControl('Try again');
    await pressControl('Open settings');

    expect(phone.adapters.device.settingsOpenCount).toBe(1);
  });
});

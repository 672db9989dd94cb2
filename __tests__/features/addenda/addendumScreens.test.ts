import { screen } from '@testing-library/react-native';

import { formatFingerprint } from '../../../src/domain/fingerprint';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  closeApp,
  openScreen,
  performAction,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  addAddendum,
  addRental,
  completeReport,
  readPdf,
} from '../../../test/scenarios';

const TEXT_LABEL = 'What did you find?';
const ODOMETER_LABEL = 'Corrected odometer (optional)';

let phone, rentalId;

beforeEach(async () => {
  phone = await createTestPhone();
  ({ rentalId } = await addRental(phone));
});

async function launchAtForm(reportId) {
  await renderApp(phone);
  await openScreen('Report', { reportId });
  await pressControl('Add addendum');
}

async function signAddendum() {
  await pressControl('Review and sign');
  await performAction(() => phone.adapters.drawSignature());
  await pressControl('Sign addendum');
  await screen.findByRole('button', { name: 'Share' });
}

it('dates a later finding and leaves the original PDF unchanged', async () => {
  await completeReport(phone, rentalId);
  phone.adapters.clock.advanceTo('2027-06-10T22:40:00+02:00');
  const id = await completeReport(phone, rentalId, 'checkout');
  const originalPdf = await readPdf(phone, { kind: 'report', id });
  phone.adapters.clock.advanceTo('2027-06-11T08:10:00+02:00');
  await launchAtForm(id);

  await typeText(TEXT_LABEL, 'Crack in the rear light');
  await pressControl(/^Damaged zone/);
  await pressControl('Rear', 'radio');
  await signAddendum();

  expect(phone.adapters.readDisplayedPdfText()).toMatch(
    /Addendum 11 June 2027, 08:10.*Rear Damage recorded after signing Crack in the rear light/,
  );
  await closeApp(phone);
  expect(originalPdf.equals(await readPdf(phone, { kind: 'report', id }))).toBe(
    true,
  );
});

it('counts the distance from a corrected check-in reading and cites the correction', async () => {
  await launchAtForm(
    await completeReport(phone, rentalId, 'checkin', { odometerKm: 452_000 }),
  );

  await typeText(TEXT_LABEL, 'One zero too many');
  await typeText(ODOMETER_LABEL, '45 200');
  await signAddendum();

  await closeApp(phone);
  const reportId = await completeReport(phone, rentalId, 'checkout', {
    odometerKm: 45_820,
  });
  await renderApp(phone);
  await openScreen('Comparison', { reportId });
  expect(screen.getByText('620')).toBeOnTheScreen();
  expect(screen.getByText(/was corrected/)).toHaveTextContent(
    /from 452,000 km to 45,200 km/,
  );
});

describe('the form', () => {
  let reportId;

  beforeEach(async () => {
    await completeReport(phone, rentalId);
    reportId = await completeReport(phone, rentalId, 'checkout');
    await launchAtForm(reportId);
    await typeText(TEXT_LABEL, 'Crack in the rear light');
  });

  it('keeps each change when the app is killed', async () => {
    await typeText(ODOMETER_LABEL, '45,700');

    await relaunchApp(phone);
    await openScreen('Report', { reportId });
    await pressControl('Continue addendum');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'Crack in the rear light',
    );
    expect(screen.getByLabelText(ODOMETER_LABEL)).toHaveDisplayValue('45700');
  });

  it.each([
    [TEXT_LABEL, ' ', /Describe what you found/],
    [ODOMETER_LABEL, '45700.5', /whole kilometres/],
    [ODOMETER_LABEL, '44900', /can’t be below the check-in/],
  ])(
    'stops before the signature when "%s" is "%s"',
    async (label, text, expectedError) => {
      await typeText(label, text);

      await pressControl('Review and sign');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    },
  );

  it('prints a captured photo in the PDF', async () => {
    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Done');

    await signAddendum();

    expect(phone.adapters.readDisplayedPdfText()).toContain('Photo 1');
  });

  it('discards the draft after confirmation', async () => {
    await pressControl('Discard');
    await pressControl('Discard addendum');

    await pressControl('Add addendum');
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });

  it('refuses an empty signature', async () => {
    await pressControl('Review and sign');

    await pressControl('Sign addendum');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Sign in the white box/,
    );
  });

  it('returns from the PDF to the report, which lists the addendum', async () => {
    await signAddendum();

    await pressControl('Close');

    expect(screen.getByText('Crack in the rear light')).toBeOnTheScreen();
    expect(screen.getByText('Add addendum')).toBeOnTheScreen();
  });
});

describe('a signed addendum', () => {
  let addendum;

  beforeEach(async () => {
    const reportId = await completeReport(phone, rentalId);
    const addendumId = await addAddendum(phone, reportId, {
      text: 'Torn awning',
    });
    ({ addendum } = await phone.services.addenda.getAddendum(addendumId));
    await renderApp(phone);
    await openScreen('Report', { reportId });
    await pressControl('Torn awning');
  });

  it('shows its own fingerprint', () => {
    expect(
      screen.getByText(formatFingerprint(addendum.fingerprint)),
    ).toBeOnTheScreen();
  });

  it('sends its own PDF', async () => {
    await pressControl('Send to renter');

    expect(phone.adapters.shareSheet.mails[0].attachments).toMatchObject([
      { path: expect.stringContaining('Addendum-AB-123-CD') },
    ]);
  });
});

import { screen } from '@testing-library/react-native';

import { closeApp, pressControl, typeText } from '../../../test/renderApp';
import { completeReport, prepareDraft } from '../../../test/scenarios';
import {
  drawSignature,
  readCheckoutPdfTexts,
  signPad,
} from '../../../test/signingScreens';
import { createRentalPhone, openWizard } from '../../../test/wizardScreens';

let phone, rentalId, reportId;

beforeEach(async () => {
  ({ phone, rentalId } = await createRentalPhone());
  await completeReport(phone, rentalId, 'checkin', { fuelEighths: 8 });
  reportId = await prepareDraft(phone, rentalId, 'checkout', {
    fuelEighths: 5,
    damage: { Rear: 'Scratch on the right door' },
  });
  await openWizard(phone, reportId);
  await pressControl('Sign');
  await signPad(phone, 'Sign and continue');
});

async function fillDeclaration(
  reason = 'Absent',
  explanation = 'Keys left in the box',
) {
  await pressControl('Renter absent or declining');
  await pressControl(reason, 'radio');
  await typeText('Witness’s name', 'Sam Weber');
  await typeText('What happened', explanation);
  await pressControl('Continue');
}

it('summarises the distance, fuel, changes and balance', () => {
  for (const text of [
    '620',
    '−3/8',
    'Scratch on the right door',
    '€1,500.00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('prints the renter’s comment in both PDFs', async () => {
  await pressControl('Add a comment');
  await typeText('Your comment', 'It was there before.');
  await pressControl('Done');

  await signPad(phone, 'Agree and sign');

  for (const text of await readCheckoutPdfTexts(phone, reportId)) {
    expect(text).toContain('It was there before.');
  }
});

it.each([
  ['Absent', 'Keys left in the box', 'The renter did not sign: absent'],
  ['Declining', 'Disputes the scratch', 'The renter did not sign: declined'],
])(
  '%s: both PDFs say that the renter did not sign, and why',
  async (reason, explanation, expectedStatement) => {
    await fillDeclaration(reason, explanation);

    await signPad(phone, 'Sign as witness');

    for (const text of await readCheckoutPdfTexts(phone, reportId)) {
      expect(text).toContain(expectedStatement);
      expect(text).toContain(explanation);
      expect(text).toContain('Sam Weber');
    }
  },
);

it('closes the rental once the witness has signed', async () => {
  await fillDeclaration();

  await signPad(phone, 'Sign as witness');

  await closeApp(phone);
  const { status } = await phone.services.rentals.getRental(rentalId);
  expect(status).toBe('closed');
});

it('asks for the witness’s name and an explanation', async () => {
  await pressControl('Renter absent or declining');

  await pressControl('Continue');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Say briefly what happened.')).toBeOnTheScreen();
});

it('starts the witness’s pad without the renter’s strokes', async () => {
  await drawSignature(phone);
  await fillDeclaration();

  await pressControl('Sign as witness');

  expect(screen.getByText('Sign in the white box first.')).toBeOnTheScreen();
});

it('keeps the typed declaration after Back to the renter’s step', async () => {
  await fillDeclaration();

  await pressControl('Back');
  await pressControl('Renter absent or declining');

  expect(screen.getByDisplayValue('Keys left in the box')).toBeOnTheScreen();
});

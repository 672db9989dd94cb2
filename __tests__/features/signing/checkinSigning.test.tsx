import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { TabNavigator } from '../../../src/navigation/TabNavigator';
import { createTestPhone } from '../../../test/createTestPhone';
import { encodeFakeSignature } from '../../../test/fakes/fakeSignaturePad';
import {
  closeApp,
  performAction,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { getDocument, prepareDraft } from '../../../test/scenarios';
import {
  confirmOwner,
  drawSignature,
  signPad,
} from '../../../test/signingScreens';
import { flushMicrotasks } from '../../../test/testPhone';
import {
  createRentalPhone,
  findHeading,
  openWizard,
  readStoredDocument,
} from '../../../test/wizardScreens';

const REFUSAL = 'Sign in the white box first.';

let phone, reportId;

beforeEach(async () => {
  const rental = await createRentalPhone();
  phone = rental.phone;
  const { branding, inspection } = phone.services;
  await branding.updateBranding({
    companyName: 'Alpine Vans',
    termsText: 'No smoking in the van.',
    rates: {
      includedKmPerDay: 100,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: null,
    },
  });
  reportId = await prepareDraft(phone, rental.rentalId, 'checkin', {
    damage: { Rear: 'Dent in the door' },
  });
  const [ramps] = (await getDocument(phone, reportId)).equipmentEntries;
  await inspection.setEquipmentQuantity(reportId, ramps.id, 1);
  await openWizard(phone, reportId);
  await pressControl('Sign');
});

function listRoutes() {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return navigation.getState().routes;
}

async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

async function addComment(text) {
  await pressControl('Add a comment');
  await typeText('Your comment', text);
  await pressControl('Done');
}

async function switchToFrench() {
  await pressControl('Language: English');
  await pressControl('Français', 'radio');
}

function openKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  return performAction(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }),
  );
}

function updateBrandingOnOtherPhone(changes) {
  return act(async () => {
    const otherPhone = await createTestPhone({ server: phone.server });
    await otherPhone.services.branding.updateBranding(changes);
    await otherPhone.syncNow();
    await flushMicrotasks();
  });
}

describe('owner’s step', () => {
  it('signs with an edited name', async () => {
    await drawSignature(phone);

    await pressControl('Change name: Alpine Vans');
    await typeText('Your name', ' Alex Roux ');
    await pressControls('Save', 'Sign and continue');

    const { ownerSignature } = await readStoredDocument(phone, reportId);
    expect(ownerSignature.signerName).toBe('Alex Roux');
  });

  it('refuses a blank name', async () => {
    await pressControl('Change name: Alpine Vans');
    await typeText('Your name', ' ');
    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('refuses a dot', async () => {
    await drawSignature(phone, encodeFakeSignature(0.01));
    await pressControl('Sign and continue');

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  it('refuses a cleared pad', async () => {
    await drawSignature(phone);
    await pressControls('Clear', 'Sign and continue');

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  it('goes straight back to Review', async () => {
    await pressControl('Back');

    expect(await findHeading('Review')).toBeOnTheScreen();
  });
});

describe('renter’s step', () => {
  beforeEach(() => signPad(phone, 'Sign and continue'));

  it('summarises the reading, deposit, rates, damage and missing items', () => {
    for (const text of [
      '45,000',
      '€1,500.00',
      '€0.30',
      'Dent in the door',
      '1 of 2 missing',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('offers no declaration at a pick-up', () => {
    expect(screen.queryByText('Renter absent or declining')).toBeNull();
  });

  it('starts without the owner’s strokes', async () => {
    await pressControl('Agree and sign');

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  });

  it('resumes with the comment after the app is killed', async () => {
    await addComment('The dent is deep.');

    await closeApp(phone);
    await openWizard(phone, reportId);

    expect(await findHeading('Renter’s signature')).toBeOnTheScreen();
    expect(screen.getByText('The dent is deep.')).toBeOnTheScreen();
  });

  it('leaves only the tabs under the PDF', async () => {
    await signPad(phone, 'Agree and sign');

    expect(listRoutes()).toMatchObject([
      { name: 'Tabs' },
      { name: 'Pdf', params: { source: { kind: 'report', id: reportId } } },
    ]);
  });

  it('stores one signature after a double tap', async () => {
    const trimImage = jest.spyOn(
      phone.adapters.imageProcessor,
      'trimTransparentEdges',
    );
    await drawSignature(phone);
    const button = screen.getByRole('button', { name: 'Agree and sign' });

    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(trimImage).toHaveBeenCalledTimes(1);
  });

  it('shows the terms and photos in the renter’s language', async () => {
    await switchToFrench();

    await pressControl(/^Lire l’état des lieux/);
    expect(screen.getByText('No smoking in the van.')).toBeOnTheScreen();
    await pressControl(/^Arrière/);

    expect(screen.getByRole('button', { name: 'Agrandir' })).toBeOnTheScreen();
  });

  it.each([
    ['the keyboard', openKeyboard],
    ['a language switch', switchToFrench],
    ['a comment', () => addComment('Seen.')],
    [
      'reading the terms',
      () => pressControls(/^Read the full report/, 'Back to signing'),
    ],
    ['an accidental Back', () => pressControls('Back', 'Back to signing')],
  ])('keeps the strokes through %s', async (_name, interruptSigning) => {
    await drawSignature(phone);

    await interruptSigning();
    await pressControl(/^(Agree and sign|Accepter et signer)$/);

    const { renterSignature } = await readStoredDocument(phone, reportId);
    expect(renterSignature.signerName).toBe('Camille Martin');
  });

  it('answers Back with a request to hand the phone back', async () => {
    await pressControl('Back');

    expect(await findHeading('Please hand the phone back')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Edit the report' }),
    ).toBeDisabled();
    expect(listRoutes().at(-1).name).toBe('Signing');
  });

  it('returns the owner to Review', async () => {
    await confirmOwner();

    await pressControl('Edit the report');

    expect(await findHeading('Review')).toBeOnTheScreen();
  });

  it('lets the owner sign again', async () => {
    await confirmOwner();

    await pressControl('Redo my signature');

    expect(await findHeading('Owner’s signature')).toBeOnTheScreen();
  });
});

describe('after the renter signs', () => {
  beforeEach(async () => {
    await signPad(phone, 'Sign and continue');
    await switchToFrench();
    await signPad(phone, 'Accepter et signer');
  });

  it('asks for the phone back in the renter’s language', async () => {
    expect(
      await screen.findByText('C’est signé. Merci de rendre le téléphone.'),
    ).toBeOnTheScreen();
  });

  it('keeps Home closed to the renter', async () => {
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Go to Home' })).toBeDisabled();
    expect(listRoutes().at(-1).name).toBe('Pdf');
  });

  it('opens Home for the owner', async () => {
    await confirmOwner('Close');

    await pressControl('Go to Home');

    expect(await findHeading('Today')).toBeOnTheScreen();
  });

  it('opens Home with no confirmation once the report is sent', async () => {
    await pressControls('Send to renter', 'Mark as sent', 'Done');

    expect(await findHeading('Today')).toBeOnTheScreen();
  });
});

describe('when another phone changes the terms during the renter’s step', () => {
  beforeEach(async () => {
    await signPad(phone, 'Sign and continue');
    await updateBrandingOnOtherPhone({ termsText: 'No pets.' });
    await signPad(phone, 'Agree and sign');
  });

  it('asks the renter to check the report again', () => {
    expect(screen.getByText(/^The report has just changed/)).toBeOnTheScreen();
  });

  it('signs the new terms at the next attempt', async () => {
    await pressControl('Agree and sign');

    expect(await readStoredDocument(phone, reportId)).toMatchObject({
      branding: { termsText: 'No pets.' },
      renterSignature: { signerName: 'Camille Martin' },
    });
  });
});

it('returns to the owner’s step when another phone changes the rates', async () => {
  await signPad(phone, 'Sign and continue');

  await updateBrandingOnOtherPhone({
    rates: {
      includedKmPerDay: 50,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: null,
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Sign and continue' }),
  ).toBeOnTheScreen();
});

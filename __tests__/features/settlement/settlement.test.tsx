import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressControl, typeText } from '../../../test/renderApp';
import {
  completeReport,
  getDocument,
  prepareDraft,
} from '../../../test/scenarios';
import { readCheckoutPdfTexts, signPad } from '../../../test/signingScreens';
import {
  createRentalPhone,
  openWizard,
  readStoredDocument,
} from '../../../test/wizardScreens';

const RATES = {
  includedKmPerDay: 100,
  extraKmPriceCents: 30,
  fuelLitrePriceCents: 190,
};

let phone, reportId;

/** A five-day return: 620 km, 30 L used, a scratch, one ramp lost and a dirty interior. */
async function openSettlement({ hasRates = true, language = 'en' } = {}) {
  const rental = await createRentalPhone({ levelKinds: ['insideCleanliness'] });
  phone = rental.phone;
  const { branding, inspection } = phone.services;
  if (hasRates) {
    await branding.updateBranding({ rates: RATES });
  }
  await completeReport(phone, rental.rentalId, 'checkin', { fuelEighths: 8 });
  reportId = await prepareDraft(phone, rental.rentalId, 'checkout', {
    language,
    fuelEighths: 5,
    damage: { Rear: 'Scratch' },
  });
  const [ramps] = (await getDocument(phone, reportId)).equipmentEntries;
  await inspection.setEquipmentQuantity(reportId, ramps.id, 1);
  await inspection.setLevel(reportId, {
    kind: 'insideCleanliness',
    value: 'dirty',
  });
  await openWizard(phone, reportId);
  await pressControl(/^Deposit and charges/);
}

async function saveAmount(rowName, centsText) {
  await pressControl(rowName);
  await typeText('Amount', centsText);
  await pressControl('Save');
}

async function removeLine(rowName) {
  await pressControl(rowName);
  await pressControl('Remove charge');
  await pressControl('Remove');
}

it('returns €1,342.00 after distance, fuel and €65 of cleaning', async () => {
  await openSettlement();

  await saveAmount('Cleaning · Inside', '6500');
  expect(screen.getByText('€1,342.00')).toBeOnTheScreen();
  await pressControl('Done');
  await pressControl('Sign');
  await signPad(phone, 'Sign and continue');
  expect(screen.getAllByText('€1,342.00')).not.toHaveLength(0);
  await signPad(phone, 'Agree and sign');

  for (const text of await readCheckoutPdfTexts(phone, reportId)) {
    expect(text).toContain('To return €1,342.00');
  }
});

it('shows how each proposed line is worked out', async () => {
  await openSettlement();

  expect(screen.getByText('120 km × €0.30')).toBeOnTheScreen();
  expect(screen.getByText('30 L × €1.90')).toBeOnTheScreen();
});

it('edits a proposed line', async () => {
  await openSettlement();

  await saveAmount('Fuel', '4000');

  expect(screen.getByText('€1,424.00')).toBeOnTheScreen();
});

it('keeps the calculation of a proposed line that is saved untouched', async () => {
  await openSettlement();

  await pressControl('Fuel');
  await pressControl('Save');

  expect(screen.getByText('30 L × €1.90')).toBeOnTheScreen();
});

it('returns an edited line to the agreed rate', async () => {
  await openSettlement();
  await saveAmount('Fuel', '4000');

  await pressControl('Fuel');
  await pressControl('Use the agreed rate again');

  expect(screen.getByText('€1,407.00')).toBeOnTheScreen();
});

it('restores a removed line', async () => {
  await openSettlement();
  await removeLine('Extra distance');
  expect(screen.getByText('€1,443.00')).toBeOnTheScreen();

  await pressControl('Restore Extra distance');

  expect(screen.getByText('€1,407.00')).toBeOnTheScreen();
});

it('shows charges above the deposit as an amount due', async () => {
  await openSettlement();

  await saveAmount('Damage · Rear', '160000');

  expect(screen.getByText('Amount due')).toBeOnTheScreen();
  expect(screen.getByText('€193.00')).toBeOnTheScreen();
});

it('marks the balance as provisional while an estimate is to follow', async () => {
  await openSettlement();

  await pressControl('Damage · Rear');
  await performAction(() =>
    fireEvent(screen.getByLabelText('Estimate to follow'), 'valueChange', true),
  );
  await pressControl('Save');

  expect(screen.getByText(/^Provisional/)).toBeOnTheScreen();
  expect(screen.getByText('€1,407.00')).toBeOnTheScreen();
});

it('stops suggesting a change once it has a line', async () => {
  await openSettlement();

  await saveAmount('Equipment · Ramps × 1', '2500');

  expect(screen.getByText('Ramps × 1')).toBeOnTheScreen();
  expect(screen.queryByText('Equipment · Ramps × 1')).toBeNull();
});

it('words a suggested line in the language of the report', async () => {
  await openSettlement({ language: 'de' });

  await saveAmount('Damage · Rear', '18000');

  const { charges } = await readStoredDocument(phone, reportId);
  expect(charges.at(-1).description).toBe('Heck');
});

it('asks for an amount', async () => {
  await openSettlement();

  await pressControl('Add a charge');
  await pressControl('Save');

  expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen();
});

it('asks what a charge of kind Other is for', async () => {
  await openSettlement();

  await pressControl('Add a charge');
  await pressControl('Other', 'radio');
  await typeText('Amount', '1000');
  await pressControl('Save');

  expect(screen.getByText('Say what this charge is for.')).toBeOnTheScreen();
});

it('asks before discarding a typed charge', async () => {
  await openSettlement();

  await pressControl('Add a charge');
  await typeText('Description', 'Awning');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('without rates', () => {
  beforeEach(() => openSettlement({ hasRates: false }));

  it('returns the whole deposit and says why nothing is proposed', () => {
    expect(screen.getByText('€1,500.00')).toBeOnTheScreen();
    expect(screen.getByText('This rental has no rates')).toBeOnTheScreen();
  });

  it('charges fuel by amount, also after such a line was removed', async () => {
    await saveAmount('Fuel', '5000');
    await removeLine('Fuel');

    await saveAmount('Fuel', '6000');

    expect(screen.getByText('€1,440.00')).toBeOnTheScreen();
  });
});

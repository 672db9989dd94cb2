import { screen } from '@testing-library/react-native';

import { MAX_LEGAL_TEXT_LENGTH } from '../../../src/domain/limits';
import { createTestPhone } from '../../../test/createTestPhone';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openBranding(storedChanges = {}) {
  const phone = await createTestPhone();
  await phone.services.branding.updateBranding(storedChanges);
  await renderApp(phone);
  await openScreen('Branding');
  return phone;
}

async function readStoredBranding(phone) {
  await closeApp(phone);
  return phone.services.branding.getBranding();
}

it('keeps the terms of each language apart', async () => {
  const phone = await openBranding();

  await typeText('Terms', 'No smoking.');
  await pressControl('FR', 'radio');
  await typeText('Terms', 'Non fumeur.');
  await pressControl('Save');

  expect(await readStoredBranding(phone)).toMatchObject({
    termsText: 'No smoking.',
    translations: [{ language: 'fr', termsText: 'Non fumeur.' }],
  });
});

it('leaves unedited notices to follow each report’s language', async () => {
  const phone = await openBranding();

  await typeText('Company name', ' Alpine Vans ');
  await pressControl('Save');

  expect(await readStoredBranding(phone)).toMatchObject({
    companyName: 'Alpine Vans',
    legalNoticesText: null,
  });
});

it('restores the standard notices', async () => {
  const phone = await openBranding({ legalNoticesText: 'Our own notices.' });

  await pressControl('Restore the standard notices');
  await pressControl('Save');

  expect((await readStoredBranding(phone)).legalNoticesText).toBeNull();
});

it('previews edits in the selected language without saving them', async () => {
  const phone = await openBranding();
  await pressControl('DE', 'radio');
  await typeText('Terms', 'Rauchen verboten.');

  await pressControl('Preview a sample PDF');

  expect(phone.adapters.readDisplayedPdfText()).toContain('Rauchen verboten.');
  expect((await readStoredBranding(phone)).translations).toEqual([]);
});

it('switches to the language whose text is too long', async () => {
  await openBranding();
  await pressControl('FR', 'radio');
  await typeText('Terms', 'x'.repeat(MAX_LEGAL_TEXT_LENGTH + 1));
  await pressControl('Default', 'radio');

  await pressControl('Save');

  expect(screen.getByRole('radio', { name: 'FR' })).toBeChecked();
  expect(screen.getByText('Use at most 30,000 characters.')).toBeOnTheScreen();
});

it('refuses an unreadable logo', async () => {
  const phone = await openBranding();
  phone.adapters.gallery.queuedImages = [Buffer.from('not an image')];

  await pressControl(/Add your logo/);

  expect(screen.getByText(/That image can’t be read/)).toBeOnTheScreen();
});

it('removes the logo', async () => {
  const phone = await openBranding();
  phone.adapters.gallery.queuedImages = [encodeFakeImage()];
  await pressControl(/Add your logo/);
  await pressControl('Save');
  await openScreen('Branding');

  await pressControl('Remove logo');
  await pressControl('Save');

  expect((await readStoredBranding(phone)).logo).toBeNull();
});

it('asks before discarding edits', async () => {
  await openBranding();
  await typeText('Company name', 'Alpine Vans');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

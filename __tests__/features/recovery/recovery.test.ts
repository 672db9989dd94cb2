import { screen } from '@testing-library/react-native';

import {
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import {
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { addRental } from '../../../test/scenarios';
import { addCheckin } from '../../../test/syncScenarios';

async function deleteAccountElsewhere({ server }) {
  const otherPhone = await createTestPhone({ server });
  await otherPhone.session.deleteAccount(await otherPhone.requestCode());
}

it('shows progress while the session opens', async () => {
  const phone = await createSignedOutPhone();
  let resolveSecret;
  jest
    .spyOn(phone.adapters.secureStore, 'getSecret')
    .mockReturnValueOnce(new Promise(resolve => (resolveSecret = resolve)));

  await renderApp(phone);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await performAction(() => resolveSecret(null));

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

it('names the insecure address of a release build', async () => {
  const phone = await createSignedOutPhone();
  phone.adapters.configuration.isReleaseBuild = true;
  phone.adapters.configuration.apiUrl = 'http://api.vanproof.test';

  await renderApp(phone);

  expect(screen.getByText('This app can’t connect safely')).toBeOnTheScreen();
  expect(screen.getByText('http://api.vanproof.test')).toBeOnTheScreen();
});

it('returns to Home after a screen throws', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const phone = await createTestPhone();
  phone.adapters.PdfView = () => {
    throw new Error('render failed');
  };
  await renderApp(phone);
  await openScreen('Pdf', { source: { kind: 'sample', language: 'en' } });

  await pressControl('Back to Home');
  errorLog.mockRestore();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('a storage error', () => {
  async function launchWithoutDatabaseKey() {
    const phone = await createTestPhone();
    await addRental(phone);
    await phone.syncNow();
    const { secrets } = phone.adapters.secureStore;
    secrets.delete(
      [...secrets.keys()].find(name => name.startsWith('databaseKey')),
    );
    await renderApp(phone);
  }

  it('opens the data when a retry succeeds', async () => {
    const phone = await createTestPhone();
    await addRental(phone);
    phone.adapters.secureStore.isReadable = false;
    await renderApp(phone);

    phone.adapters.secureStore.isReadable = true;
    await pressControl('Try again');

    expect(screen.getByText('Horizon 600')).toBeOnTheScreen();
  });

  it('says so when a retry fails', async () => {
    await launchWithoutDatabaseKey();

    await pressControl('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/It still won’t open/);
  });

  it('warns before a reset, then downloads the synced data', async () => {
    await launchWithoutDatabaseKey();

    await pressControl('Reset app data');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /haven’t synced will be lost/,
    );
    await pressControl('Erase for good');

    expect(await screen.findByText('Horizon 600')).toBeOnTheScreen();
  });
});

describe('an account deleted on another phone', () => {
  it('shares the PDF of an unsynced report', async () => {
    const phone = await createTestPhone();
    phone.server.sendsHints = false;
    await addCheckin(phone);
    await deleteAccountElsewhere(phone);
    await renderApp(phone);

    await pressControl('Share PDFs');

    expect(screen.getByText(/1 signed report hadn’t synced/)).toBeOnTheScreen();
    expect(phone.adapters.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('erases the local data after a confirmation', async () => {
    const phone = await createTestPhone();
    await deleteAccountElsewhere(phone);
    await renderApp(phone);

    await pressControl('Erase and continue');
    await pressControl('Erase for good');

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
    expect(phone.adapters.secureStore.secrets.size).toBe(0);
  });
});

describe('data of a previous account with the same address', () => {
  async function launchWithPreviousData() {
    const phone = await createSignedOutPhone();
    const emptyBackup = phone.server.createBackup();
    await phone.signIn();
    await addRental(phone);
    await phone.session.signOut();
    phone.server.restoreBackup(emptyBackup);
    await phone.signIn();
    await renderApp(phone);
    return phone;
  }

  it('uploads it to the new account', async () => {
    const { server } = await launchWithPreviousData();

    await pressControl('Keep and upload');

    expect(server.listRecords('rental')).toHaveLength(1);
  });

  it('erases it after a confirmation', async () => {
    await launchWithPreviousData();

    await pressControl('Erase earlier data');
    await pressControl('Erase for good');

    expect(
      await screen.findByRole('button', { name: 'Add vehicle' }),
    ).toBeOnTheScreen();
  });
});

import {
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import { listRenterNames } from '../../../test/syncScenarios';

it('opens the stored session offline', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);
  await phone.setConnected(false);

  await phone.relaunch();

  expect(await listRenterNames(phone)).toHaveLength(1);
});

it('clears temporary files', async () => {
  const phone = await createSignedOutPhone();
  phone.adapters.fileStore.addFile('leftover.pdf', Buffer.from('plaintext'));

  await phone.relaunch();

  expect(phone.adapters.fileStore.files.size).toBe(0);
});

it.each([
  [true, 'insecureApiUrl'],
  [false, 'signedOut'],
])(
  'with an HTTP address and isReleaseBuild %s, enters %s',
  async (isReleaseBuild, expectedStatus) => {
    const phone = await createSignedOutPhone();
    const apiUrl = 'http://api.vanproof.test';
    Object.assign(phone.adapters.configuration, { apiUrl, isReleaseBuild });

    await phone.relaunch();

    expect(phone.session.getState().status).toBe(expectedStatus);
  },
);

it('keeps the device id across a sign-out', async () => {
  const phone = await createTestPhone();
  const { deviceId } = phone.services;

  await phone.session.signOut();
  await phone.signIn();

  expect(phone.services.deviceId).toBe(deviceId);
});

describe('after a reinstallation that leaves the keychain', () => {
  async function reinstallApp() {
    const phone = await createTestPhone();
    const previousDeviceId = phone.services.deviceId;
    await phone.dispose();
    await phone.relaunch();
    return { phone, previousDeviceId };
  }

  it('discards the token', async () => {
    const { phone } = await reinstallApp();

    expect(phone.session.getState().status).toBe('signedOut');
  });

  it('has a new device id', async () => {
    const { phone, previousDeviceId } = await reinstallApp();

    await phone.signIn();

    expect(phone.services.deviceId).not.toBe(previousDeviceId);
  });
});

describe('with an unreadable keychain', () => {
  async function launchWithUnreadableKeychain() {
    const phone = await createTestPhone();
    await phone.setConnected(false);
    await addRenter(phone);
    phone.adapters.secureStore.isReadable = false;
    await phone.relaunch();
    return phone;
  }

  it('reports a storage error', async () => {
    const phone = await launchWithUnreadableKeychain();

    expect(phone.session.getState().status).toBe('storageError');
  });

  it('opens the unsynced data on a retry once it is readable', async () => {
    const phone = await launchWithUnreadableKeychain();

    phone.adapters.secureStore.isReadable = true;
    await phone.session.restoreSession();

    expect(await listRenterNames(phone)).toHaveLength(1);
  });

  it('creates no replacement key at sign-in', async () => {
    const phone = await createTestPhone();
    const { secureStore } = phone.adapters;
    await phone.session.signOut();
    const [databaseKey] = secureStore.secrets;
    secureStore.isReadable = false;

    await phone.signIn();

    expect([...secureStore.secrets]).toContainEqual(databaseKey);
  });
});

describe('with a database whose key is gone', () => {
  async function signInWithoutKey() {
    const phone = await createTestPhone();
    await addRenter(phone);
    await phone.syncNow();
    phone.adapters.secureStore.secrets.clear();
    await phone.relaunch();
    await phone.signIn();
    return phone;
  }

  it('reports a storage error', async () => {
    const phone = await signInWithoutKey();

    expect(phone.session.getState().status).toBe('storageError');
  });

  it('downloads the account again after a reset', async () => {
    const phone = await signInWithoutKey();

    await phone.session.eraseLocalData();
    await phone.waitUntilIdle();

    expect(await listRenterNames(phone)).toHaveLength(1);
  });
});

it('erases nothing while the account is open', async () => {
  const phone = await createTestPhone();
  await phone.setConnected(false);
  await addRenter(phone);

  await phone.session.eraseLocalData();

  expect(await listRenterNames(phone)).toHaveLength(1);
});

import { HOUR_MS } from '../../../src/domain/time';
import { hasLocalAccount } from '../../../src/services/session/localAccount';
import {
  createPhonePair,
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import {
  addCheckin,
  getBadgeState,
  listRenterNames,
  listSyncLog,
} from '../../../test/syncScenarios';

describe('with an expired token', () => {
  async function expireToken() {
    const phone = await createTestPhone();
    phone.server.expireTokens();
    await addRenter(phone);
    await phone.syncNow();
    return phone;
  }

  it('asks for sign-in', async () => {
    expect(getBadgeState(await expireToken())).toBe('needsSignIn');
  });

  it('queues further work and counts no attempt', async () => {
    const phone = await expireToken();

    await addRenter(phone);
    await phone.advanceTime(HOUR_MS);

    expect(await listSyncLog(phone)).toMatchObject([
      { attemptCount: 0 },
      { attemptCount: 0 },
    ]);
  });

  it('keeps the open services across the sign-in', async () => {
    const phone = await expireToken();
    const { services } = phone;

    await phone.signIn();

    expect(phone.services).toBe(services);
  });
});

it('uploads nine pending reports after a network error, an expired token and a sign-in', async () => {
  const phone = await createTestPhone();
  for (let index = 0; index < 9; index += 1) {
    await addCheckin(phone);
  }
  const endFault = phone.server.dropRequests();
  await phone.syncNow();
  endFault();
  phone.server.expireTokens();
  await phone.syncNow();

  await phone.signIn();

  expect(phone.server.listRecords('report')).toHaveLength(9);
  expect(getBadgeState(phone)).toBe('synced');
});

describe('when another phone signs this one out', () => {
  async function revokePhoneWithPendingOp() {
    const phone = await createTestPhone();
    const otherPhone = await createTestPhone({ server: phone.server });
    const { listDevices, signOutDevice } = otherPhone.services.devices;
    await addRenter(phone);
    const device = (await listDevices()).find(({ isCurrent }) => !isCurrent);
    await signOutDevice(device!.id);
    await phone.waitUntilIdle();
    return phone;
  }

  it('returns to sign-in with a notice', async () => {
    const phone = await revokePhoneWithPendingOp();

    expect(phone.session.getState()).toEqual({
      status: 'signedOut',
      notice: 'deviceRevoked',
    });
  });

  it('sends the queue after the next sign-in', async () => {
    const phone = await revokePhoneWithPendingOp();

    await phone.signIn();

    expect(phone.server.listRecords('renter')).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  it('removes it from the server and the phone', async () => {
    const phone = await createTestPhone();
    const { account } = phone.services;

    await phone.session.deleteAccount(await phone.requestCode());

    expect(phone.server.getAccount()).toBeUndefined();
    expect(await hasLocalAccount(phone.adapters, account)).toBe(false);
    expect(phone.adapters.secureStore.secrets.size).toBe(0);
  });

  it('keeps the session after a wrong code', async () => {
    const phone = await createTestPhone();
    const { challengeId } = await phone.requestCode();

    await expect(
      phone.session.deleteAccount({ challengeId, code: '000000' }),
    ).rejects.toMatchObject({ code: 'invalidCode' });

    expect(phone.session.getState().status).toBe('signedIn');
  });
});

describe('when another phone deletes the account', () => {
  async function loseAccountWithUnsyncedReport() {
    const { phoneA, phoneB } = await createPhonePair();
    await addCheckin(phoneA);
    await phoneA.syncNow();
    await addCheckin(phoneA);
    await phoneB.session.deleteAccount(await phoneB.requestCode());
    await phoneA.syncNow();
    return phoneA;
  }

  it('says so', async () => {
    const phone = await loseAccountWithUnsyncedReport();

    expect(phone.session.getState().status).toBe('accountDeleted');
  });

  it('shares the PDFs of unsynced reports', async () => {
    const phone = await loseAccountWithUnsyncedReport();

    await phone.services.unsyncedReports.sharePdfs();

    expect(phone.adapters.shareSheet.sharedFiles).toMatchObject([
      { mime: 'application/pdf' },
    ]);
  });

  it('erases the data when the user continues', async () => {
    const phone = await loseAccountWithUnsyncedReport();
    const { account } = phone.services;

    await phone.session.eraseLocalData();

    expect(await hasLocalAccount(phone.adapters, account)).toBe(false);
    expect(phone.session.getState().status).toBe('signedOut');
  });
});

it('stays signed in when a proxy answers 410', async () => {
  const phone = await createTestPhone();
  phone.server.refuseRequests({ status: 410 });

  await phone.syncNow();

  expect(phone.session.getState().status).toBe('signedIn');
});

describe('when sign-in returns a new account id for an address with local data', () => {
  async function signInToNewAccount() {
    const phone = await createSignedOutPhone();
    const backupWithoutAccount = phone.server.createBackup();
    await phone.signIn();
    const { photo } = await addCheckin(phone);
    await phone.syncNow();
    phone.server.restoreBackup(backupWithoutAccount);
    await phone.signIn();
    return { phone, photo };
  }

  it('asks what to do with the data', async () => {
    const { phone } = await signInToNewAccount();

    expect(phone.session.getState().status).toBe('previousDataFound');
  });

  it('asks again after a relaunch', async () => {
    const { phone } = await signInToNewAccount();

    await phone.relaunch();

    expect(phone.session.getState().status).toBe('previousDataFound');
  });

  it('uploads the records and files on request', async () => {
    const { phone, photo } = await signInToNewAccount();

    await phone.session.uploadPreviousData();
    await phone.waitUntilIdle();

    expect(phone.server.listRecords('report')).toHaveLength(1);
    expect(phone.server.getAccount().media.has(photo.mediaId)).toBe(true);
  });

  it('starts empty after erasing', async () => {
    const { phone } = await signInToNewAccount();

    await phone.session.eraseLocalData();

    expect(await listRenterNames(phone)).toEqual([]);
  });
});

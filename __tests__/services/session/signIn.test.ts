import {
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import { listRenterNames } from '../../../test/syncScenarios';

it('signs in with an address and a code as people type them', async () => {
  const phone = await createSignedOutPhone();
  const { challengeId, code } = await phone.requestCode(' Owner@Vans.Example ');
  const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

  await phone.session.verifyCode({ challengeId, code: pastedCode });

  expect(phone.services.account.email).toBe('owner@vans.example');
});

it('refuses an invalid address', async () => {
  const phone = await createSignedOutPhone();

  await expect(phone.requestCode('owner@')).rejects.toMatchObject({
    code: 'invalidEmail',
  });
});

it.each(['000000', '123'])('refuses the code %s', async code => {
  const phone = await createSignedOutPhone();
  const { challengeId } = await phone.requestCode();

  await expect(
    phone.session.verifyCode({ challengeId, code }),
  ).rejects.toMatchObject({ code: 'invalidCode' });
});

it.each([
  ['tooManyAttempts', { status: 429, code: 'tooManyAttempts' }],
  ['rateLimited', { status: 429, code: 'rateLimited' }],
  ['serverUnreachable', { status: 502 }],
] as const)('reports %s after %j', async (expectedCode, refusal) => {
  const phone = await createSignedOutPhone();
  const submission = await phone.requestCode();
  phone.server.refuseRequests(refusal);

  await expect(phone.session.verifyCode(submission)).rejects.toMatchObject({
    code: expectedCode,
  });
});

it('reports an unreachable server', async () => {
  const phone = await createSignedOutPhone();
  await phone.setConnected(false);

  await expect(phone.requestCode()).rejects.toMatchObject({
    code: 'serverUnreachable',
  });
});

it('writes nothing to unencrypted storage', async () => {
  const phone = await createTestPhone();

  expect(phone.adapters.preferenceStore.items.size).toBe(0);
});

describe('sign-out', () => {
  it('works offline and lasts across a relaunch', async () => {
    const phone = await createTestPhone();
    await phone.setConnected(false);

    await phone.session.signOut();
    await phone.relaunch();

    expect(phone.session.getState().status).toBe('signedOut');
  });

  it('revokes the device', async () => {
    const phone = await createTestPhone();
    const otherPhone = await createTestPhone({ server: phone.server });

    await phone.session.signOut();
    await phone.waitUntilIdle();

    expect(await otherPhone.services.devices.listDevices()).toMatchObject([
      { isCurrent: true },
    ]);
  });
});

describe('after switching accounts with a pending op', () => {
  const otherEmail = 'other@vans.example';

  async function switchAccount() {
    const phone = await createTestPhone();
    await addRenter(phone);
    await phone.session.signOut();
    await phone.signIn(otherEmail);
    return phone;
  }

  it('keeps the record out of the other account', async () => {
    const phone = await switchAccount();

    expect(await listRenterNames(phone)).toEqual([]);
    expect(phone.server.listRecords('renter', otherEmail)).toEqual([]);
  });

  it('sends the op when its own account signs in', async () => {
    const phone = await switchAccount();

    await phone.session.signOut();
    await phone.signIn();

    expect(phone.server.listRecords('renter', phone.email)).toHaveLength(1);
  });
});

import { createAccountApi } from '../../src/api/accountApi';
import { createAuthApi, type CodeSubmission } from '../../src/api/authApi';
import { createAuthoriser } from '../../src/api/authoriser';
import {
  requestCode,
  signInDevice,
  type ContractServer,
} from './contractServer';

export function describeAccountContract(server: ContractServer) {
  function verifyCode(submission: CodeSubmission) {
    return createAuthApi(server.adapters).verifyCode(submission, 'Test phone');
  }

  describe('sign-in', () => {
    it('returns the same account to a second device', async () => {
      const { account } = await signInDevice(server);

      const secondDevice = await signInDevice(server, account.email);

      expect(secondDevice.account).toEqual(account);
    });

    it('refuses an invalid address', async () => {
      await expect(requestCode(server, 'owner@')).rejects.toMatchObject({
        status: 422,
        code: 'invalidRequest',
      });
    });

    it('accepts a code only once', async () => {
      const submission = await requestCode(server);
      await verifyCode(submission);

      await expect(verifyCode(submission)).rejects.toMatchObject({
        status: 400,
        code: 'invalidCode',
      });
    });

    it('refuses the correct code after five wrong ones', async () => {
      const submission = await requestCode(server);
      const code = submission.code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(verifyCode({ ...submission, code })).rejects.toMatchObject(
          {
            code: 'invalidCode',
          },
        );
      }

      await expect(verifyCode(submission)).rejects.toMatchObject({
        status: 429,
        code: 'tooManyAttempts',
      });
    });

    it('refuses an unknown token', async () => {
      const api = createAccountApi(
        server.adapters,
        createAuthoriser('unknown'),
      );

      await expect(api.pullPage(null)).rejects.toMatchObject({
        status: 401,
        code: 'tokenInvalid',
      });
    });
  });

  describe('devices', () => {
    it('refuses a device that another one revoked', async () => {
      const lostDevice = await signInDevice(server);
      const device = await signInDevice(server, lostDevice.account.email);
      const listedDevices = await device.listDevices();

      await device.revokeDevice(
        listedDevices.find(item => !item.isCurrent)!.id,
      );

      await expect(lostDevice.pullPage(null)).rejects.toMatchObject({
        status: 401,
        code: 'deviceRevoked',
      });
    });

    it('no longer lists a device that signed out', async () => {
      const formerDevice = await signInDevice(server);
      const device = await signInDevice(server, formerDevice.account.email);

      await formerDevice.revokeCurrentDevice();

      expect(await device.listDevices()).toMatchObject([
        { name: 'Test phone', isCurrent: true },
      ]);
    });
  });

  describe('account deletion', () => {
    it('answers 410 afterwards', async () => {
      const device = await signInDevice(server);

      await device.deleteAccount(
        await requestCode(server, device.account.email),
      );

      await expect(device.pullPage(null)).rejects.toMatchObject({
        status: 410,
        code: 'accountDeleted',
      });
    });

    it('refuses a code for another address', async () => {
      const device = await signInDevice(server);
      const submission = await requestCode(server);

      await expect(device.deleteAccount(submission)).rejects.toMatchObject({
        code: 'invalidCode',
      });
    });
  });
}

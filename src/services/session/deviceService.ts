import type { AccountApi, SignedInDevice } from '../../api/accountApi';
import { throwRequestError } from '../requestErrors';

export type { SignedInDevice };

/** The phones that are signed in to the account. */
export function createDeviceService(api: AccountApi) {
  function listDevices(): Promise<SignedInDevice[]> {
    return api.listDevices().catch(throwRequestError);
  }

  function signOutDevice(deviceId: string): Promise<void> {
    return api.revokeDevice(deviceId).catch(throwRequestError);
  }

  return { listDevices, signOutDevice };
}

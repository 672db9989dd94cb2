import type { AccountStorage } from '../database/accountStorage';
import type { Account } from '../domain/entities/account';
import type { Adapters } from '../interfaces/Adapters';
import type { Texts } from '../interfaces/Texts';

export interface RemoteMedia {
  /** Saves the file to `destinationPath`. Throws `MediaUnavailableError` on failure. */
  downloadMedia(
    mediaId: string,
    destinationPath: string,
  ): Promise<{ mime: string; sha256: string }>;
}

/** What every service of one signed-in account depends on. */
export interface ServiceContext extends AccountStorage {
  account: Account;
  /** Random for each installation. */
  deviceId: string;
  adapters: Adapters;
  texts: Texts;
  remoteMedia: RemoteMedia;
}

import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

import {
  deleteAccountStorage,
  hasAccountStorage,
  openAccountStorage,
  type AccountStorage,
} from '../../database/accountStorage';
import type { Executor } from '../../database/database';
import {
  findLocalSetting,
  writeLocalSetting,
} from '../../database/repositories/localSettingRepository';
import type { Account } from '../../domain/entities/account';
import type { Adapters } from '../../interfaces/Adapters';
import { resetSyncState } from '../sync/pullState';

const ACCOUNT_ID_SETTING = 'accountId';
const DEVICE_ID_SETTING = 'deviceId';

/** The data that this device holds for one address. */
export interface LocalAccount extends AccountStorage {
  /** The server account to which the data belongs. */
  accountId: string;
  /** Stored under a key that never leaves this device, so no backup can clone it. */
  deviceId: string;
}

/** Storage is found by address, because a restored server can give an address a new account id. */
function getStorageId({ email }: Account): string {
  return bytesToHex(sha256(utf8ToBytes(email)));
}

function getKeySecretName(account: Account): string {
  return `databaseKey.${getStorageId(account)}`;
}

export function hasLocalAccount(
  { databaseDriver }: Adapters,
  account: Account,
): Promise<boolean> {
  return hasAccountStorage(databaseDriver, getStorageId(account));
}

/** Opens the address's databases, creating them at its first sign-in. */
export async function openLocalAccount(
  adapters: Adapters,
  account: Account,
): Promise<LocalAccount> {
  const storage = await openAccountStorage(
    adapters.databaseDriver,
    getStorageId(account),
    await getDatabaseKey(adapters, account),
  );
  const newDeviceId = adapters.random.createUuid();
  try {
    return await storage.database.runTransaction(async transaction => ({
      ...storage,
      accountId: await initialiseSetting(
        transaction,
        ACCOUNT_ID_SETTING,
        account.id,
      ),
      deviceId: await initialiseSetting(
        transaction,
        DEVICE_ID_SETTING,
        newDeviceId,
      ),
    }));
  } catch (error) {
    await closeLocalAccount(storage);
    throw error;
  }
}

/** Assigns the data to `account` and queues all of it for upload. */
export async function reassignLocalAccount(
  adapters: Adapters,
  account: Account,
): Promise<void> {
  const localAccount = await openLocalAccount(adapters, account);
  await localAccount.database
    .runTransaction(async transaction => {
      await writeLocalSetting(transaction, ACCOUNT_ID_SETTING, account.id);
      await resetSyncState(transaction);
    })
    .finally(() => closeLocalAccount(localAccount));
}

export async function closeLocalAccount({
  database,
  mediaStore,
}: AccountStorage): Promise<void> {
  await Promise.all([database.close(), mediaStore.close()]);
}

export async function deleteLocalAccount(
  { databaseDriver, secureStore }: Adapters,
  account: Account,
): Promise<void> {
  await deleteAccountStorage(databaseDriver, getStorageId(account));
  await secureStore.deleteSecret(getKeySecretName(account));
}

async function getDatabaseKey(
  adapters: Adapters,
  account: Account,
): Promise<string> {
  const { random, secureStore } = adapters;
  const secretName = getKeySecretName(account);
  const storedKey = await secureStore.getSecret(secretName);
  if (storedKey !== null) {
    return storedKey;
  }
  if (await hasLocalAccount(adapters, account)) {
    throw new Error(`database exists but secret ${secretName} is absent`);
  }
  const newKey = random.createHex(32);
  await secureStore.setSecret(secretName, newKey);
  return newKey;
}

/** Returns the setting, writing `initialValue` when it is absent. */
async function initialiseSetting(
  transaction: Executor,
  key: string,
  initialValue: string,
): Promise<string> {
  const storedValue = await findLocalSetting(transaction, key);
  if (storedValue === null) {
    await writeLocalSetting(transaction, key, initialValue);
  }
  return storedValue ?? initialValue;
}

import { credentialsSchema, type Credentials } from '../../api/authApi';
import type { SecureStore } from '../../interfaces/SecureStore';

const CREDENTIALS_SECRET = 'credentials';

export type CredentialStore = ReturnType<typeof createCredentialStore>;

/** Keeps the token and its account, which includes the address, in the keystore. */
export function createCredentialStore(secureStore: SecureStore) {
  let currentCredentials: Credentials | null = null;

  async function loadCredentials(): Promise<Credentials | null> {
    const json = await secureStore.getSecret(CREDENTIALS_SECRET);
    currentCredentials =
      json === null ? null : credentialsSchema.parse(JSON.parse(json));
    return currentCredentials;
  }

  async function saveCredentials(credentials: Credentials): Promise<void> {
    const json = JSON.stringify(credentials);
    await secureStore.setSecret(CREDENTIALS_SECRET, json);
    currentCredentials = credentials;
  }

  async function deleteCredentials(): Promise<void> {
    await secureStore.deleteSecret(CREDENTIALS_SECRET);
    currentCredentials = null;
  }

  return {
    loadCredentials,
    saveCredentials,
    deleteCredentials,
    /** The credentials that were last loaded or saved. */
    getCurrentCredentials: () => currentCredentials,
  };
}

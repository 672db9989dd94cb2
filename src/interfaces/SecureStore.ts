/** The platform keystore. */
export interface SecureStore {
  /** Resolves to null when `key` is absent, and rejects when it is unreadable. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

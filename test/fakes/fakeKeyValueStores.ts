import type { PreferenceStore } from '../../src/interfaces/PreferenceStore';
import type { SecureStore } from '../../src/interfaces/SecureStore';

export class FakeSecureStore implements SecureStore {
  readonly secrets = new Map<string, string>();
  isReadable = true;

  async getSecret(key: string) {
    if (!this.isReadable) {
      throw new Error(`secret ${key} is unreadable`);
    }
    return this.secrets.get(key) ?? null;
  }

  async setSecret(key: string, value: string) {
    this.secrets.set(key, value);
  }

  async deleteSecret(key: string) {
    this.secrets.delete(key);
  }
}

export class FakePreferenceStore implements PreferenceStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

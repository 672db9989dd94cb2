import type { SecureStore } from '../../src/interfaces/SecureStore';

export const secureStore: SecureStore = {
  getSecret: async key => localStorage.getItem(`secret:${key}`),
  setSecret: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  deleteSecret: async key => localStorage.removeItem(`secret:${key}`),
};

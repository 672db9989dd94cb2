import type { PreferenceStore } from '../../src/interfaces/PreferenceStore';

export const preferenceStore: PreferenceStore = {
  getItem: async key => localStorage.getItem(`preference:${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`preference:${key}`, value),
  removeItem: async key => localStorage.removeItem(`preference:${key}`),
};

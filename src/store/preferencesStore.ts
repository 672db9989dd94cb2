import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Language } from '../domain/entities/fields';

export interface PreferencesState {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  setTheme: (theme: PreferencesState['theme']) => void;
  setLanguage: (language: PreferencesState['language']) => void;
}

/** Settings of this phone, which apply to every account and do not sync. */
export function createPreferencesStore(storage: StateStorage) {
  return createStore<PreferencesState>()(
    persist(
      set => ({
        theme: 'system',
        language: 'system',
        setTheme: theme => set({ theme }),
        setLanguage: language => set({ language }),
      }),
      { name: 'preferences', storage: createJSONStorage(() => storage) },
    ),
  );
}

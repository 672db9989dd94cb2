import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Mail } from '../src/interfaces/ShareSheet';
import {
  CONDITIONS_STORAGE_KEY,
  DEFAULT_CONDITIONS,
  type PhoneConditions,
} from './phoneConditions';

export interface Share {
  action: 'share' | 'mail' | 'print';
  files: File[];
  mail?: Omit<Mail, 'attachments'>;
}

export interface PhoneState extends PhoneConditions {
  /** An image or PDF label in front of the QR scanner. A scan removes it. */
  qrFile: File | null;
  shares: Share[];
  openedUrls: string[];
}

/** The simulated phone's surroundings. The panel and tests write it; the stand-ins read it. */
export const phoneStore = createStore<PhoneState>()(
  persist(
    (): PhoneState => ({
      ...DEFAULT_CONDITIONS,
      qrFile: null,
      shares: [],
      openedUrls: [],
    }),
    {
      name: CONDITIONS_STORAGE_KEY,
      partialize: state =>
        Object.fromEntries(
          Object.entries(state).filter(([key]) => key in DEFAULT_CONDITIONS),
        ),
    },
  ),
);

/** Calls `listener` each time the value at `key` changes. */
export function subscribeToPhoneState<Key extends keyof PhoneState>(
  key: Key,
  listener: (value: PhoneState[Key]) => void,
): () => void {
  return phoneStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

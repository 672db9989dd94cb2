import type { StoreApi } from 'zustand';

import type { Adapters } from '../src/interfaces/Adapters';
import { createDemoEmail, seedDemoAccount } from './demo/demoAccount';
import { phoneStore, type PhoneState } from './phoneStore';
import { runSeeder, type Seeder } from './seed/seeder';
import { signInWithMailedCode } from './seed/signIn';

/** How the panel and the Playwright tests operate the simulated phone. */
export interface PhoneControls {
  store: StoreApi<PhoneState>;
  relaunchApp(): void;
  loadDemoAccount(): Promise<void>;
  signIn(email: string): Promise<void>;
  seed<Result>(
    seedAccount: (seeder: Seeder) => Promise<Result>,
  ): Promise<Result>;
}

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

export function createPhoneControls(
  adapters: Adapters,
  setAppMounted: (isMounted: boolean) => void,
): PhoneControls {
  /** A database has one connection at a time, and unmounting closes the app's. */
  async function runWithoutApp<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    setAppMounted(false);
    try {
      return await task();
    } finally {
      setAppMounted(true);
    }
  }

  return {
    store: phoneStore,
    relaunchApp: () => window.location.reload(),
    loadDemoAccount: () =>
      runWithoutApp(async () => {
        await signInWithMailedCode(adapters, createDemoEmail());
        await runSeeder(adapters, seedDemoAccount);
      }),
    signIn: email => runWithoutApp(() => signInWithMailedCode(adapters, email)),
    seed: seedAccount => runWithoutApp(() => runSeeder(adapters, seedAccount)),
  };
}

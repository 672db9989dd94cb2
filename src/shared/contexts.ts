import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Adapters } from '../interfaces/Adapters';
import type { AccountServices } from '../services/session/openAccount';
import type { PreferencesState } from '../store/preferencesStore';
import type { SessionStore, SessionStoreState } from '../store/sessionStore';
import type { SyncStore, SyncStoreState } from '../store/syncStore';
import type { WizardStore, WizardStoreState } from '../store/wizardStore';

/** Exists for as long as the app runs. */
interface AppDependencies {
  adapters: Adapters;
  preferencesStore: StoreApi<PreferencesState>;
  sessionStore: SessionStore;
}

/** Exists while an account is open. */
interface AccountDependencies {
  services: AccountServices;
  syncStore: SyncStore;
  wizardStore: WizardStore;
}

export const AppContext = createContext<AppDependencies | null>(null);
export const AccountContext = createContext<AccountDependencies | null>(null);

export function useAdapters(): Adapters {
  return useAppDependencies().adapters;
}

export function usePreferences<Value>(
  selector: (state: PreferencesState) => Value,
): Value {
  return useStore(useAppDependencies().preferencesStore, selector);
}

export function useSession<Value>(
  selector: (state: SessionStoreState) => Value,
): Value {
  return useStore(useAppDependencies().sessionStore, selector);
}

export function useServices(): AccountServices {
  return useAccountDependencies().services;
}

export function useSyncStatus<Value>(
  selector: (state: SyncStoreState) => Value,
): Value {
  return useStore(useAccountDependencies().syncStore, selector);
}

export function useWizardStore<Value>(
  selector: (state: WizardStoreState) => Value,
): Value {
  return useStore(useAccountDependencies().wizardStore, selector);
}

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no provider');
  }
  return dependencies;
}

function useAccountDependencies(): AccountDependencies {
  const dependencies = useContext(AccountContext);
  if (!dependencies) {
    throw new Error('AccountContext has no provider');
  }
  return dependencies;
}

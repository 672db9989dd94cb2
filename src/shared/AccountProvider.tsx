import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';

import type { AccountServices } from '../services/session/openAccount';
import { createSyncStore } from '../store/syncStore';
import { createWizardStore } from '../store/wizardStore';
import { AccountContext, useAdapters } from './contexts';
import {
  createQueryClient,
  refreshRecordQueries,
  retryFailedMediaQueries,
} from './queryClient';

interface AccountProviderProps {
  services: AccountServices;
  children: ReactNode;
}

/** Gives each account its own query cache, and keeps it current. */
export function AccountProvider({ services, children }: AccountProviderProps) {
  const { preferenceStore } = useAdapters();
  const account = useMemo(
    () => ({
      services,
      syncStore: createSyncStore(services.sync),
      wizardStore: createWizardStore(preferenceStore, services.drafts),
      queryClient: createQueryClient(),
    }),
    [services, preferenceStore],
  );
  const { queryClient, syncStore, wizardStore } = account;

  useEffect(
    () => services.subscribeToChanges(() => refreshRecordQueries(queryClient)),
    [services, queryClient],
  );
  useEffect(
    () =>
      services.subscribeToChanges(() => {
        // After a failure, the next commit prunes again.
        wizardStore
          .getState()
          .pruneSteps()
          .catch(() => undefined);
      }),
    [services, wizardStore],
  );
  useEffect(
    () =>
      syncStore.subscribe((status, previousStatus) => {
        if (status.lastSyncedAt !== previousStatus.lastSyncedAt) {
          retryFailedMediaQueries(queryClient);
        }
      }),
    [syncStore, queryClient],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

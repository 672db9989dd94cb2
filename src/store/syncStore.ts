import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getSyncBadgeState,
  hasClockWarning,
  type SyncBadgeState,
  type SyncStatus,
} from '../domain/syncStatus';
import type { SyncService } from '../services/sync/syncService';

export interface SyncStoreState extends SyncStatus {
  badgeState: SyncBadgeState;
  hasClockWarning: boolean;
}

export type SyncStore = StoreApi<SyncStoreState>;

/** The store follows `sync` for as long as its account is open. */
export function createSyncStore(sync: SyncService): SyncStore {
  const store = createStore(() => deriveState(sync.getStatus()));
  sync.subscribeToStatus(status => store.setState(deriveState(status)));
  return store;
}

function deriveState(status: SyncStatus): SyncStoreState {
  return {
    ...status,
    badgeState: getSyncBadgeState(status),
    hasClockWarning: hasClockWarning(status),
  };
}

import type { StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '../../api/accountApi';
import type { SyncStatus } from '../../domain/syncStatus';
import { toTimestamp } from '../../domain/time';
import type { ServiceContext } from '../serviceContext';

export interface SyncContext extends ServiceContext {
  api: AccountApi;
  status: StoreApi<SyncStatus>;
  /** Aborted when the account closes. */
  closeSignal: AbortSignal;
}

export interface LoopContext extends SyncContext {
  /** Called when a version from the server changes a record on this device. */
  onRecordsChanged(): void;
}

export function canSendRequests({ status, closeSignal }: SyncContext): boolean {
  const { isOffline, needsSignIn } = status.getState();
  return !isOffline && !needsSignIn && !closeSignal.aborted;
}

export function getDeviceTimestamp({ adapters }: SyncContext): string {
  return toTimestamp(adapters.clock.getTimeMs());
}

/** Corrects the device's clock by the skew that the latest pull measured. */
export function getServerTimeMs({ adapters, status }: SyncContext): number {
  return adapters.clock.getTimeMs() - status.getState().clockSkewMs;
}

import type { Unsubscribe } from './Clock';

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

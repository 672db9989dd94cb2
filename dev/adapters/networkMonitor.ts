import type { NetworkMonitor } from '../../src/interfaces/NetworkMonitor';
import { phoneStore, subscribeToPhoneState } from '../phoneStore';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(!phoneStore.getState().isOffline);
    queueMicrotask(reportState);
    return subscribeToPhoneState('isOffline', reportState);
  },
};

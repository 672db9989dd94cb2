import type NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../interfaces/NetworkMonitor';

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): NetworkMonitor {
  // By default the library polls a Google server. Configuring later would drop listeners.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return netInfo.addEventListener(state => {
        // An unknown state counts as connected, so that it never blocks a sync.
        const isConnected = state.isConnected ?? true;
        // The library also emits changes of signal strength and network type.
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}

import type { AppState, Linking, Platform } from 'react-native';

import type { Device } from '../interfaces/Device';

interface DeviceModules {
  appState: Pick<typeof AppState, 'addEventListener'>;
  linking: Pick<typeof Linking, 'canOpenURL' | 'openSettings' | 'openURL'>;
  platform: typeof Platform;
}

export function createDevice({
  appState,
  linking,
  platform,
}: DeviceModules): Device {
  return {
    // React Native exposes neither the model nor the user's name for an iPhone.
    getName: () =>
      platform.OS === 'android'
        ? platform.constants.Model
        : `iPhone (iOS ${platform.Version})`,

    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,

    openSettings: () => linking.openSettings(),

    async openUrl(url) {
      try {
        await linking.openURL(url);
      } catch (error) {
        // iOS also rejects when the user cancels the prompt for a `tel:` URL.
        if (!(await linking.canOpenURL(url))) {
          throw error;
        }
      }
    },

    subscribeToForeground(listener) {
      const subscription = appState.addEventListener('change', state => {
        // iOS reports `inactive` while a system prompt covers the visible app.
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}

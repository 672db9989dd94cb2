import type { Device } from '../../src/interfaces/Device';
import { phoneStore, subscribeToPhoneState } from '../phoneStore';

export const device: Device = {
  getName: () => 'Preview phone',
  getLocale: () => navigator.language,
  openSettings: () => recordOpenedUrl('app-settings:'),
  openUrl: recordOpenedUrl,
  subscribeToForeground(listener) {
    const reportVisibility = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    // A user changes a permission by leaving for the system settings and returning.
    const unsubscribe = subscribeToPhoneState('isCameraDenied', () => {
      listener(false);
      setTimeout(() => listener(true));
    });
    return () => {
      document.removeEventListener('visibilitychange', reportVisibility);
      unsubscribe();
    };
  },
};

async function recordOpenedUrl(url: string): Promise<void> {
  phoneStore.setState(({ openedUrls }) => ({
    openedUrls: [...openedUrls, url],
  }));
}

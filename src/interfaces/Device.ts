import type { Unsubscribe } from './Clock';

export interface Device {
  /** A name for the list of signed-in phones, such as "Pixel 9". */
  getName(): string;
  /** A BCP 47 tag such as `fr-CH`. */
  getLocale(): string;
  openSettings(): Promise<void>;
  /** Opens a `tel:`, `mailto:` or `https:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

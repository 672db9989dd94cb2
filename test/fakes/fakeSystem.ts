import type { Device } from '../../src/interfaces/Device';
import type { Gallery } from '../../src/interfaces/Gallery';
import type {
  Coordinates,
  LocationProvider,
} from '../../src/interfaces/LocationProvider';
import type { NetworkMonitor } from '../../src/interfaces/NetworkMonitor';
import type {
  Mail,
  SharedFile,
  ShareSheet,
} from '../../src/interfaces/ShareSheet';
import type { FakeFileStore } from './fakeFileStore';

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

export class FakeDevice implements Device {
  locale = 'en-GB';
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  getName() {
    return 'Test phone';
  }

  getLocale() {
    return this.locale;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setForeground(isForeground: boolean) {
    [...this.listeners].forEach(listener => listener(isForeground));
  }
}

export class FakeGallery implements Gallery {
  /** What the user picks next. Empty means that they cancel. */
  queuedImages: Buffer[] = [];
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async pickImages(maxCount: number) {
    return this.queuedImages
      .splice(0, maxCount)
      .map(image => this.fileStore.addFile('picked.jpg', image));
  }
}

export class FakeLocationProvider implements LocationProvider {
  /** Null means that the user denies permission. */
  coordinates: Coordinates | null = { lat: 45.8992, lng: 6.1294 };

  async requestCoordinates() {
    return this.coordinates;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly mails: Mail[] = [];
  readonly printedPaths: string[] = [];

  async shareFiles(files: SharedFile[]) {
    this.sharedFiles.push(...files);
  }

  async composeMail(mail: Mail) {
    this.mails.push(mail);
  }

  async printPdf(path: string) {
    this.printedPaths.push(path);
  }
}

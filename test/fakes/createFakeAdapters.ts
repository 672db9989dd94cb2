import { randomBytes, randomUUID } from 'node:crypto';

import type { HttpTransport } from '../../src/interfaces/HttpTransport';
import type { ImageProcessor } from '../../src/interfaces/ImageProcessor';
import { createFakeCamera } from './fakeCamera';
import { FakeClock } from './fakeClock';
import { FakeDatabaseDriver } from './fakeDatabaseDriver';
import { FakeFileStore } from './fakeFileStore';
import { FakeImageProcessor } from './fakeImageProcessor';
import { FakePreferenceStore, FakeSecureStore } from './fakeKeyValueStores';
import { createFakePdfView, FakePdfRenderer } from './fakePdf';
import { createFakeSignaturePad } from './fakeSignaturePad';
import {
  FakeDevice,
  FakeGallery,
  FakeLocationProvider,
  FakeNetworkMonitor,
  FakeShareSheet,
} from './fakeSystem';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One phone's adapters, with the controls that tests use to act on it. */
export function createFakeAdapters(
  createTransport: (
    networkMonitor: FakeNetworkMonitor,
    fileStore: FakeFileStore,
  ) => HttpTransport,
) {
  const fileStore = new FakeFileStore();
  const networkMonitor = new FakeNetworkMonitor();

  return {
    configuration: {
      apiUrl: 'https://api.vanproof.test',
      appVersion: '1.0.0',
      isReleaseBuild: false,
    },
    clock: new FakeClock(),
    random: {
      createUuid: (): string => randomUUID(),
      createHex: (byteCount: number) => randomBytes(byteCount).toString('hex'),
    },
    device: new FakeDevice(),
    databaseDriver: new FakeDatabaseDriver(),
    secureStore: new FakeSecureStore(),
    preferenceStore: new FakePreferenceStore(),
    fileStore,
    imageProcessor: new FakeImageProcessor() as ImageProcessor,
    camera: createFakeCamera(fileStore),
    gallery: new FakeGallery(fileStore),
    ...createFakeSignaturePad(),
    pdfRenderer: new FakePdfRenderer(fileStore),
    ...createFakePdfView(fileStore),
    shareSheet: new FakeShareSheet(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor,
    httpTransport: createTransport(networkMonitor, fileStore),
  };
}

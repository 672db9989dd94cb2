import type { ComponentType } from 'react';

import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DatabaseDriver } from './DatabaseDriver';
import type { Device } from './Device';
import type { FileStore } from './FileStore';
import type { Gallery } from './Gallery';
import type { HttpTransport } from './HttpTransport';
import type { ImageProcessor } from './ImageProcessor';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PdfRenderer, PdfViewProps } from './Pdf';
import type { PreferenceStore } from './PreferenceStore';
import type { RandomSource } from './RandomSource';
import type { SecureStore } from './SecureStore';
import type { ShareSheet } from './ShareSheet';
import type { SignaturePadProps } from './SignaturePad';

export interface Configuration {
  /** The API's origin, with no trailing slash. */
  apiUrl: string;
  appVersion: string;
  isReleaseBuild: boolean;
}

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Adapters {
  configuration: Configuration;
  clock: Clock;
  random: RandomSource;
  device: Device;
  databaseDriver: DatabaseDriver;
  secureStore: SecureStore;
  preferenceStore: PreferenceStore;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  camera: Camera;
  gallery: Gallery;
  SignaturePad: ComponentType<SignaturePadProps>;
  pdfRenderer: PdfRenderer;
  PdfView: ComponentType<PdfViewProps>;
  shareSheet: ShareSheet;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  httpTransport: HttpTransport;
}

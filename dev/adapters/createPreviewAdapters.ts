import { version } from '../../package.json';
import { randomSource } from '../../src/adapters/randomSource';
import type { Adapters } from '../../src/interfaces/Adapters';
import { API_PROXY_PATH } from '../routes';
import { camera } from './camera';
import { clock } from './clock';
import { createDatabaseDriver } from './databaseDriver';
import { device } from './device';
import { fileStore } from './fileStore';
import { gallery } from './gallery';
import { httpTransport } from './httpTransport';
import { imageProcessor } from './imageProcessor';
import { locationProvider } from './locationProvider';
import { networkMonitor } from './networkMonitor';
import { pdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { preferenceStore } from './preferenceStore';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { SignaturePad } from './SignaturePad';

export function createPreviewAdapters(): Adapters {
  return {
    configuration: {
      apiUrl: window.location.origin + API_PROXY_PATH,
      appVersion: version,
      isReleaseBuild: false,
    },
    clock,
    random: randomSource,
    device,
    databaseDriver: createDatabaseDriver(),
    secureStore,
    preferenceStore,
    fileStore,
    imageProcessor,
    camera,
    gallery,
    SignaturePad,
    pdfRenderer,
    PdfView,
    shareSheet,
    locationProvider,
    networkMonitor,
    httpTransport,
  };
}

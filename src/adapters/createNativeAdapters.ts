import * as sqlite from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Skia } from '@shopify/react-native-skia';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { Config } from 'react-native-config';
import fileSystem from 'react-native-fs';
import geolocation from 'react-native-geolocation-service';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import NativePdf from 'react-native-pdf';
import share, { Social } from 'react-native-share';
import SignatureCanvas from 'react-native-signature-canvas';
import * as visionCamera from 'react-native-vision-camera';

import { version } from '../../package.json';
import type { Adapters } from '../interfaces/Adapters';
import { createCamera } from './camera/camera';
import { createConfiguration } from './configuration';
import { createDatabaseDriver } from './databaseDriver';
import { createDevice } from './device';
import { createFileStore } from './fileStore';
import { readFontBase64 } from './fileSystem';
import { createGallery } from './gallery';
import { createHttpTransport } from './httpTransport';
import { createImageProcessor } from './imageProcessor';
import { createLocationProvider } from './locationProvider';
import { createNetworkMonitor } from './networkMonitor';
import { createPdfRenderer } from './pdfRenderer';
import { createPdfView } from './pdfView';
import { randomSource } from './randomSource';
import { createSecureStore } from './secureStore';
import { createShareSheet } from './shareSheet';
import { createSignaturePad } from './signaturePad';
import { systemClock } from './systemClock';

/** The only module that imports the device libraries. The adapters receive them as parameters. */
export function createNativeAdapters(): Adapters {
  const operatingSystem = Platform.OS === 'ios' ? 'ios' : 'android';
  const fileStore = createFileStore(fileSystem, randomSource);

  return {
    configuration: createConfiguration(Config, {
      appVersion: version,
      isReleaseBuild: !__DEV__,
    }),
    clock: systemClock,
    random: randomSource,
    device: createDevice({
      appState: AppState,
      linking: Linking,
      platform: Platform,
    }),
    databaseDriver: createDatabaseDriver(sqlite, fileSystem),
    secureStore: createSecureStore(keychain),
    // The default instance is excluded from iOS backups, so a restore never clones the device id.
    preferenceStore: AsyncStorage,
    fileStore,
    imageProcessor: createImageProcessor(Skia, fontName =>
      readFontBase64(fileSystem, operatingSystem, `${fontName}.ttf`),
    ),
    camera: createCamera(visionCamera, operatingSystem),
    gallery: createGallery(launchImageLibrary, operatingSystem),
    SignaturePad: createSignaturePad(SignatureCanvas),
    pdfRenderer: createPdfRenderer(generatePDF, fileStore),
    PdfView: createPdfView(NativePdf),
    shareSheet: createShareSheet(
      { share, emailTarget: Social.Email, androidIntents: blobUtil.android },
      operatingSystem,
    ),
    locationProvider: createLocationProvider(
      { geolocation, androidPermissions: PermissionsAndroid },
      operatingSystem,
    ),
    networkMonitor: createNetworkMonitor(NetInfo),
    httpTransport: createHttpTransport({ fetch, blobUtil, WebSocket }),
  };
}

import type { PermissionStatus } from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../../interfaces/Camera';
import type { OperatingSystem } from '../operatingSystem';
import { createAndroidQrScannerView } from './androidQrScannerView';
import { addSessionRecovery } from './androidSessionRecovery';
import type { CameraLibrary } from './CameraLibrary';
import { createCameraView } from './cameraView';
import { createIosQrScannerView } from './iosQrScannerView';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  // Android also reports this after one denial, while it may still ask again.
  'not-determined': 'undetermined',
};

export function createCamera(
  library: CameraLibrary,
  operatingSystem: OperatingSystem,
): Camera {
  const { VisionCamera } = library;

  return {
    ...createViewfinders(library, operatingSystem),
    frameOrientation: 'portrait',
    getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission();
      return isGranted ? 'granted' : 'denied';
    },
  };
}

function createViewfinders(
  library: CameraLibrary,
  operatingSystem: OperatingSystem,
): Pick<Camera, 'CameraView' | 'QrScannerView'> {
  const CameraView = createCameraView(library);
  return operatingSystem === 'ios'
    ? { CameraView, QrScannerView: createIosQrScannerView(library) }
    : {
        CameraView: addSessionRecovery(CameraView),
        QrScannerView: addSessionRecovery(createAndroidQrScannerView(library)),
      };
}

import type { Camera } from '../../src/interfaces/Camera';
import { phoneStore } from '../phoneStore';
import { CameraView } from './CameraView';
import { QrScannerView } from './QrScannerView';

export const camera: Camera = {
  CameraView,
  QrScannerView,
  frameOrientation: 'landscape',
  getPermission,
  requestPermission: getPermission,
};

async function getPermission(): Promise<'granted' | 'denied'> {
  return phoneStore.getState().isCameraDenied ? 'denied' : 'granted';
}

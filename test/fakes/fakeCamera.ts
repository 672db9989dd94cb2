import { useEffect, useImperativeHandle, type ReactNode } from 'react';

import type {
  Camera,
  CameraPermission,
  CameraViewProps,
  QrScannerViewProps,
  ViewfinderProps,
} from '../../src/interfaces/Camera';
import type { FakeFileStore } from './fakeFileStore';
import { encodeFakeImage } from './fakeImageProcessor';

export function createFakeCamera(fileStore: FakeFileStore) {
  const mountedScanners = new Set<QrScannerViewProps>();

  function useViewfinder({ isActive, isTorchOn, onReady }: ViewfinderProps) {
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
    }, [isTorchOn]);
    useEffect(() => {
      camera.isActive = isActive;
      if (isActive) {
        onReady({ hasTorch: true });
      }
      return () => {
        camera.isActive = false;
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a real camera reports readiness once for each start
    }, [isActive]);
  }

  function CameraView({ ref, ...viewfinderProps }: CameraViewProps): ReactNode {
    useViewfinder(viewfinderProps);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () =>
        fileStore.addFile('capture.jpg', encodeFakeImage()),
    }));
    return null;
  }

  function QrScannerView(props: QrScannerViewProps) {
    useViewfinder(props);
    useEffect(() => {
      mountedScanners.add(props);
      return () => {
        mountedScanners.delete(props);
      };
    });
    return null;
  }

  const camera = {
    CameraView,
    QrScannerView,
    frameOrientation: 'portrait' as const,
    permission: 'granted' as CameraPermission,
    isActive: false,
    isTorchOn: false,

    getPermission: async (): Promise<CameraPermission> => camera.permission,

    async requestPermission(): Promise<'granted' | 'denied'> {
      camera.permission = camera.permission === 'denied' ? 'denied' : 'granted';
      return camera.permission;
    },

    scanCode(value: string) {
      [...mountedScanners].find(scanner => scanner.isActive)?.onScan(value);
    },
  };
  return camera satisfies Camera;
}

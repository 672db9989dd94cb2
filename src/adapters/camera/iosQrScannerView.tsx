import type { ComponentType } from 'react';
import type { ScannedObjectType } from 'react-native-vision-camera';

import type { QrScannerViewProps } from '../../interfaces/Camera';
import type { CameraLibrary } from './CameraLibrary';
import { useScanHandler } from './useScanHandler';
import { useViewfinder } from './useViewfinder';

// A new array would recreate the native output on each render.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

export function createIosQrScannerView({
  Camera,
  isScannedCode,
  useObjectOutput,
}: CameraLibrary): ComponentType<QrScannerViewProps> {
  return function IosQrScannerView({
    onScan,
    ...viewfinderProps
  }: QrScannerViewProps) {
    const { cameraProps } = useViewfinder(viewfinderProps);
    const handleScan = useScanHandler(onScan);
    const objectOutput = useObjectOutput({
      types: SCANNED_TYPES,
      onObjectsScanned(objects) {
        const value = objects.find(isScannedCode)?.value;
        if (value) {
          handleScan(value);
        }
      },
    });

    return <Camera {...cameraProps} outputs={[objectOutput]} />;
  };
}

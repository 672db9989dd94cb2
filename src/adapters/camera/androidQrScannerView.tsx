import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import type { CameraRef } from 'react-native-vision-camera';

import type { QrScannerViewProps } from '../../interfaces/Camera';
import type { CameraLibrary } from './CameraLibrary';
import { decodeQrSnapshot } from './decodeQrSnapshot';
import { useScanHandler } from './useScanHandler';
import { useViewfinder } from './useViewfinder';

// Leaves the JavaScript thread idle between frames, so that taps are handled.
const SNAPSHOT_DELAY_MS = 200;

/** Decodes preview snapshots, because the library's Android scanner needs Google's ML Kit. */
export function createAndroidQrScannerView({
  Camera,
}: CameraLibrary): ComponentType<QrScannerViewProps> {
  return function AndroidQrScannerView({
    onScan,
    ...viewfinderProps
  }: QrScannerViewProps) {
    const { cameraRef, cameraProps } = useViewfinder(viewfinderProps);
    const handleScan = useEffectEvent(useScanHandler(onScan));
    const handleError = useEffectEvent(viewfinderProps.onError);
    const [isStreaming, setIsStreaming] = useState(false);
    const isScanning = isStreaming && viewfinderProps.isActive;

    useEffect(() => {
      const camera = cameraRef.current;
      if (!isScanning || !camera) {
        return undefined;
      }
      const controller = new AbortController();
      scanSnapshots(camera, controller.signal, value =>
        handleScan(value),
      ).catch(error => handleError(error));
      return () => controller.abort();
    }, [cameraRef, isScanning]);

    return (
      <Camera
        {...cameraProps}
        // Snapshots of the default SurfaceView block the UI thread on a pixel copy.
        implementationMode="compatible"
        onPreviewStarted={() => setIsStreaming(true)}
        onPreviewStopped={() => setIsStreaming(false)}
      />
    );
  };
}

async function scanSnapshots(
  camera: CameraRef,
  signal: AbortSignal,
  onScan: (value: string) => void,
): Promise<void> {
  while (!signal.aborted) {
    // `takeSnapshot` rejects while the preview has no frame.
    const snapshot = await camera.preview?.takeSnapshot().catch(() => null);
    const value = snapshot && (await decodeQrSnapshot(snapshot));
    if (value && !signal.aborted) {
      onScan(value);
    }
    await new Promise<void>(resolve => setTimeout(resolve, SNAPSHOT_DELAY_MS));
  }
}

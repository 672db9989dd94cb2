import { useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraRef, CameraViewProps } from 'react-native-vision-camera';

import type { ViewfinderProps } from '../../interfaces/Camera';

interface Viewfinder {
  cameraRef: RefObject<CameraRef | null>;
  /** The props that every use of the library's `Camera` shares. */
  cameraProps: CameraViewProps;
}

export function useViewfinder({
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): Viewfinder {
  const cameraRef = useRef<CameraRef>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  // Android also calls `onStarted` when another session opens the same camera.
  const isRunning = isActive && isCameraOpen;

  // Android rejects a torch request that precedes the session or is superseded.
  // The `torchMode` prop would report that rejection as a camera failure.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  function handleStarted(): void {
    setIsCameraOpen(true);
    onReady({
      hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false,
    });
  }

  return {
    cameraRef,
    cameraProps: {
      ref: cameraRef,
      // Without a back camera, configuring the session calls `onError`.
      device: 'back',
      isActive,
      enableNativeTapToFocusGesture: true,
      onStarted: handleStarted,
      onStopped: () => setIsCameraOpen(false),
      onError,
      style: StyleSheet.absoluteFill,
    },
  };
}

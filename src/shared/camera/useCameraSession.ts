import { useEffect, useState } from 'react';

import type { ViewfinderProps } from '../../interfaces/Camera';
import { useAdapters } from '../contexts';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useCameraPermission } from './useCameraPermission';

export interface CameraSession {
  /** Mount the viewfinder only while this is `granted`. */
  status: 'undetermined' | 'granted' | 'denied' | 'failed';
  isReady: boolean;
  hasTorch: boolean;
  toggleTorch: () => void;
  restartCamera: () => void;
  viewfinderProps: ViewfinderProps;
}

/**
 * Runs the camera while its screen is focused, the app is in the foreground and `isPaused` is false.
 * Stopping aborts a capture, so `isCapturing` delays a pause or a loss of focus.
 */
export function useCameraSession(
  isPaused: boolean,
  isCapturing = false,
): CameraSession {
  const { device } = useAdapters();
  const permission = useCameraPermission();
  const isFocused = useIsScreenFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isActive = isForeground && (isCapturing || (isFocused && !isPaused));

  useEffect(() => device.subscribeToForeground(setIsForeground), [device]);

  // Each activation reports its own result, so an interruption such as a call is not permanent.
  if (!isActive && (isReady || hasFailed)) {
    setIsReady(false);
    setHasFailed(false);
  }

  return {
    status: hasFailed ? 'failed' : permission,
    isReady,
    hasTorch,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setHasFailed(false),
    viewfinderProps: {
      isActive,
      isTorchOn,
      onReady(capabilities) {
        setIsReady(true);
        setHasTorch(capabilities.hasTorch);
      },
      onError() {
        setIsReady(false);
        setHasTorch(false);
        setHasFailed(true);
      },
    },
  };
}

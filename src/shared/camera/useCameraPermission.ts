import { useEffect, useState } from 'react';

import type { CameraPermission } from '../../interfaces/Camera';
import { useAdapters } from '../contexts';

/** Requests permission once, and reads it again when the app returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, device } = useAdapters();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    camera
      .getPermission()
      .then(current =>
        current === 'undetermined' ? camera.requestPermission() : current,
      )
      .then(setPermission, () => setPermission('denied'));

    return device.subscribeToForeground(async isForeground => {
      // Android's permission dialog also causes this event, so requesting here would loop.
      if (isForeground && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
  }, [camera, device]);

  return permission;
}

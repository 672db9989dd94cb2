import { useRef } from 'react';

import type { CameraHandle } from '../../../interfaces/Camera';
import type { CapturedFile } from '../../../services/media/captureService';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import type { PhotoQueue, PhotoSubject } from './usePhotoQueue';

/** The shutter and the gallery import. Neither waits for `queue` to store a photo. */
export function usePhotoCapture(queue: PhotoQueue, subject: PhotoSubject) {
  const { gallery } = useAdapters();
  const { photos } = useServices();
  const cameraRef = useRef<CameraHandle>(null);

  const shutter = useAction(async () => {
    if (!cameraRef.current) {
      return;
    }
    const file = cameraRef.current
      .capturePhoto()
      .then((path): CapturedFile => ({ path, captureSource: 'camera' }));
    queue.addPhoto(subject, file);
    // The queue reports a failure.
    await Promise.allSettled([file]);
  });

  const { runAction: importPhotos } = useAction(async () => {
    const maxCount = await photos.requireCapacity(queue.owner);
    addInOrder(await gallery.pickImages(maxCount));
  });

  /** Every photo is pending at once, but only one is in memory at a time. */
  function addInOrder(paths: string[]): void {
    let previousCompletion = Promise.resolve();
    for (const path of paths) {
      const file: CapturedFile = { path, captureSource: 'gallery' };
      previousCompletion = queue.addPhoto(
        subject,
        previousCompletion.then(() => file),
      );
    }
  }

  return {
    cameraRef,
    isCapturing: shutter.isRunning,
    capturePhoto: shutter.runAction,
    importPhotos,
  };
}

import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { CameraViewProps } from '../../src/interfaces/Camera';
import { phoneStore } from '../phoneStore';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'isActive' | 'isTorchOn' | 'onReady' | 'onError'
> {
  imageUrl: string;
  label: string;
}

/** Shows the whole frame, as the phone's camera does, over a blurred copy. */
export function Viewfinder({
  imageUrl,
  label,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps) {
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);
  const isFailing = useStore(phoneStore, state => state.isCameraFailing);

  useEffect(() => {
    if (isActive && isFailing) {
      reportError(new Error('camera unavailable: isCameraFailing is true'));
    } else if (isActive) {
      reportReady({ hasTorch: true });
    }
  }, [isActive, isFailing]);

  return (
    <div
      className="fill-parent viewfinder"
      data-active={isActive}
      data-torch={isTorchOn}
    >
      <img className="fill-parent viewfinder-backdrop" src={imageUrl} alt="" />
      <img
        className="fill-parent viewfinder-frame"
        src={imageUrl}
        alt={label}
      />
    </div>
  );
}

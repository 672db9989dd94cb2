import { useEffect, useEffectEvent } from 'react';

import type { CameraViewProps } from '../../src/interfaces/Camera';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'isActive' | 'isTorchOn' | 'onReady'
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
}: ViewfinderProps) {
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (isActive) {
      reportReady({ hasTorch: true });
    }
  }, [isActive]);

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

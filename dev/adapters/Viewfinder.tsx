import { useEffect, useEffectEvent } from 'react';

import type { CameraViewProps } from '../../src/interfaces/Camera';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'isActive' | 'isTorchOn' | 'onReady'
> {
  imageUrl: string;
  label: string;
}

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
    <img
      className="fill-parent viewfinder"
      src={imageUrl}
      alt={label}
      draggable={false}
      data-active={isActive}
      data-torch={isTorchOn}
    />
  );
}

import { useEffect, useReducer, type ComponentType } from 'react';

import type { ViewfinderProps } from '../../interfaces/Camera';

const remountCallbacks = new Set<() => void>();

/**
 * Remounts `Viewfinder` after any other viewfinder unmounts. On Android, the library's
 * sessions share one CameraX provider. Each unbinds all the others when it is
 * configured or closed, and an unbound session never starts again.
 */
export function addSessionRecovery<Props extends ViewfinderProps>(
  Viewfinder: ComponentType<Props>,
): ComponentType<Props> {
  return function RecoveringViewfinder(props: Props) {
    const [remountCount, remountViewfinder] = useReducer(
      (previousCount: number) => previousCount + 1,
      0,
    );

    useEffect(() => {
      remountCallbacks.add(remountViewfinder);
      return () => {
        remountCallbacks.delete(remountViewfinder);
        remountCallbacks.forEach(callback => callback());
      };
    }, []);

    return <Viewfinder key={remountCount} {...props} />;
  };
}

import { useState } from 'react';
import type { NativeTouchEvent } from 'react-native';

import type { Position } from '../../../domain/imageViewport';

interface TouchLocator {
  /** Call with a gesture's first touch, whose target must be the view itself. */
  recordOrigin(touch: NativeTouchEvent): void;
  locateTouch(touch: NativeTouchEvent): Position;
}

/**
 * Locates touches from their page coordinates. On Android, `locationX` becomes
 * relative to another view once the finger leaves the one that it pressed.
 */
export function useTouchLocator(): TouchLocator {
  const [locator] = useState(createTouchLocator);
  return locator;
}

function createTouchLocator(): TouchLocator {
  let origin: Position = { x: 0, y: 0 };
  return {
    recordOrigin({ pageX, pageY, locationX, locationY }) {
      origin = { x: pageX - locationX, y: pageY - locationY };
    },
    locateTouch: ({ pageX, pageY }) => ({
      x: pageX - origin.x,
      y: pageY - origin.y,
    }),
  };
}

import { useRef, useState } from 'react';
import type { GestureResponderHandlers, NativeTouchEvent } from 'react-native';

import type { Point } from '../../../domain/entities/photo';
import {
  convertToImagePoint,
  type Viewport,
} from '../../../domain/imageViewport';
import { useTouchLocator } from './useTouchLocator';

/** Follows the first finger of a gesture in image coordinates, and ignores any other. */
export function useStrokeGesture(
  viewport: Viewport,
  onStrokeEnd: (points: Point[]) => void,
): { points: Point[]; responderHandlers: GestureResponderHandlers } {
  const { recordOrigin, locateTouch } = useTouchLocator();
  const [points, setPoints] = useState<Point[]>([]);
  // The release can arrive before the last move has rendered.
  const latestPoints = useRef<Point[]>([]);
  const touchId = useRef<NativeTouchEvent['identifier']>(null);

  function updatePoints(nextPoints: Point[]) {
    latestPoints.current = nextPoints;
    setPoints(nextPoints);
  }

  function appendPoint(touch: NativeTouchEvent) {
    const point = convertToImagePoint(locateTouch(touch), viewport);
    updatePoints([...latestPoints.current, point]);
  }

  return {
    points,
    responderHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        touchId.current = nativeEvent.identifier;
        recordOrigin(nativeEvent);
        appendPoint(nativeEvent);
      },
      onResponderMove({ nativeEvent }) {
        nativeEvent.touches
          .filter(touch => touch.identifier === touchId.current)
          .forEach(appendPoint);
      },
      onResponderRelease() {
        onStrokeEnd(latestPoints.current);
        updatePoints([]);
      },
      // The system took the gesture, as for a back swipe from the screen's edge.
      onResponderTerminate: () => updatePoints([]),
    },
  };
}

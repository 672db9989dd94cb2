import { useEffect, useRef, useState } from 'react';
import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';

import type { Position } from '../../../domain/imageViewport';
import { useTouchLocator } from './useTouchLocator';

const MAX_TAP_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 60;
const DOUBLE_TAP_INTERVAL_MS = 350;

interface GestureListeners {
  onMove(previousTouches: Position[], touches: Position[]): void;
  onDoubleTap(position: Position): void;
  /** `indexOffset` is 1 for a swipe to the left and -1 for one to the right. */
  onSwipe(indexOffset: number): void;
}

export function useViewerGestures(
  listeners: GestureListeners,
): GestureResponderHandlers {
  const { recordOrigin, locateTouch } = useTouchLocator();
  // A PanResponder holds its gesture's state, so one instance must outlive renders.
  const latestListeners = useRef(listeners);
  useEffect(() => {
    latestListeners.current = listeners;
  });

  const [{ panHandlers }] = useState(() => {
    let touches: Position[] = [];
    let isPinch = false;
    let lastTapTimeMs = -Infinity;

    function recordTouches({ nativeEvent }: GestureResponderEvent) {
      touches = nativeEvent.touches.map(locateTouch);
      isPinch ||= touches.length > 1;
    }

    function handleTap({ nativeEvent }: GestureResponderEvent) {
      if (nativeEvent.timestamp - lastTapTimeMs <= DOUBLE_TAP_INTERVAL_MS) {
        lastTapTimeMs = -Infinity;
        latestListeners.current.onDoubleTap(locateTouch(nativeEvent));
      } else {
        lastTapTimeMs = nativeEvent.timestamp;
      }
    }

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant({ nativeEvent }) {
        isPinch = false;
        recordOrigin(nativeEvent);
      },
      onPanResponderStart: recordTouches,
      onPanResponderMove(event) {
        const previousTouches = touches;
        recordTouches(event);
        latestListeners.current.onMove(previousTouches, touches);
      },
      onPanResponderRelease(event, { dx, dy }) {
        if (isPinch) {
          return;
        }
        if (Math.hypot(dx, dy) <= MAX_TAP_DISTANCE) {
          handleTap(event);
        } else if (Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy))) {
          latestListeners.current.onSwipe(-Math.sign(dx));
        }
      },
    });
  });

  return panHandlers;
}

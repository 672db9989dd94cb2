import { useRef, useState } from 'react';
import { Animated, useAnimatedValue } from 'react-native';

import {
  applyTouchMove,
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  transformZoom,
  type Position,
  type Viewport,
  type Zoom,
} from '../../../domain/imageViewport';
import { useReducedMotion } from '../../../shared/theme/ReducedMotionProvider';

const ZOOM_STEP_FACTOR = 2.5;
const ZOOM_DURATION_MS = 200;
const ZOOM_KEYS = ['x', 'y', 'scale'] as const;

/** Drives `transform` without rendering. Only reaching or leaving a scale limit renders. */
export function useZoom(viewport: Viewport) {
  const isMotionReduced = useReducedMotion();
  const zoom = useRef(INITIAL_ZOOM);
  const values = {
    x: useAnimatedValue(INITIAL_ZOOM.x),
    y: useAnimatedValue(INITIAL_ZOOM.y),
    scale: useAnimatedValue(INITIAL_ZOOM.scale),
  };
  const [isZoomed, setIsZoomed] = useState(false);
  const [isAtMaxScale, setIsAtMaxScale] = useState(false);
  const { width, height } = viewport.viewSize;
  const centre = { x: width / 2, y: height / 2 };

  function storeZoom(nextZoom: Zoom) {
    zoom.current = nextZoom;
    setIsZoomed(nextZoom.scale > 1);
    setIsAtMaxScale(nextZoom.scale === MAX_ZOOM_SCALE);
  }

  function followTouches(previousTouches: Position[], touches: Position[]) {
    storeZoom(applyTouchMove(zoom.current, previousTouches, touches, viewport));
    ZOOM_KEYS.forEach(key => values[key].setValue(zoom.current[key]));
  }

  function animateScale(factor: number, anchor: Position) {
    const change = { factor, from: anchor, to: anchor };
    storeZoom(transformZoom(zoom.current, change, viewport));
    for (const key of ZOOM_KEYS) {
      Animated.timing(values[key], {
        toValue: zoom.current[key],
        duration: isMotionReduced ? 0 : ZOOM_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }

  return {
    transform: [
      { translateX: values.x },
      { translateY: values.y },
      { scale: values.scale },
    ],
    isZoomed,
    isAtMaxScale,
    followTouches,
    zoomIn: () => animateScale(ZOOM_STEP_FACTOR, centre),
    zoomOut: () => animateScale(1 / ZOOM_STEP_FACTOR, centre),
    toggleZoom: (anchor: Position) =>
      animateScale(isZoomed ? 1 / MAX_ZOOM_SCALE : ZOOM_STEP_FACTOR, anchor),
  };
}

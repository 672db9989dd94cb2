import { useEffect } from 'react';
import { Animated, useAnimatedValue } from 'react-native';

import { useReducedMotion } from '../theme/ReducedMotionProvider';

const DURATION_MS = 220;

/** Returns a native-driven value that starts at 0 and follows `target`. */
export function useAnimatedTarget(target: number): Animated.Value {
  const value = useAnimatedValue(0);
  const duration = useReducedMotion() ? 0 : DURATION_MS;

  useEffect(() => {
    Animated.timing(value, {
      toValue: target,
      duration,
      useNativeDriver: true,
    }).start();
  }, [value, target, duration]);

  return value;
}

import { useEffect } from 'react';
import { Animated, useAnimatedValue, type DimensionValue } from 'react-native';

import { useReducedMotion } from '../theme/ReducedMotionProvider';
import { useTheme } from '../theme/ThemeProvider';

const PULSE_PERIOD_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({ width = '100%', height }: SkeletonProps) {
  const { color, radius } = useTheme();
  const phase = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_PERIOD_MS,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isMotionReduced]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.9, 0.4, 0.9],
  });

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radius.photo,
        backgroundColor: color.outline,
      }}
    />
  );
}

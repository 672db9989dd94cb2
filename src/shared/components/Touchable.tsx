import {
  Animated,
  Pressable,
  useAnimatedValue,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '../theme/ReducedMotionProvider';

const PRESS_IN_MS = 60;
const PRESS_OUT_MS = 160;
const PRESSED_OPACITY = 0.7;
const PRESSED_SCALE = 0.98;
const DISABLED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const pressProgress = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  function animatePress(toValue: number, duration: number) {
    Animated.timing(pressProgress, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start();
  }

  const opacity = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [isDimmed ? DISABLED_OPACITY : 1, PRESSED_OPACITY],
  });
  const scale = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, isMotionReduced ? 1 : PRESSED_SCALE],
  });

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animatePress(1, PRESS_IN_MS)}
      onPressOut={() => animatePress(0, PRESS_OUT_MS)}
      style={[style, { opacity, transform: [{ scale }] }]}
    />
  );
}

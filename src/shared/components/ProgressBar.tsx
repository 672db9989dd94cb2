import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. NaN, the result of 0 / 0, counts as 0. */
  fraction: number;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
}: ProgressBarProps) {
  const styles = useThemedStyles(createStyles);
  const clampedFraction = Math.min(1, Math.max(0, fraction || 0));
  const scaleX = useAnimatedTarget(clampedFraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedFraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

function createStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    track: {
      height: 6,
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderRadius: radius.round,
      backgroundColor: color.outline,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: color.primary },
  });
}

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The colour of the outline. */
  tone?: Tone;
  /** Makes the card one button, so `children` must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const cardStyle = [
    styles.card,
    { borderColor: color[tone ?? 'outline'] },
    style,
  ];

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.card,
      borderWidth: 1,
      borderRadius: radius.card,
      backgroundColor: color.surface,
    },
  });
}

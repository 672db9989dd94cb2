import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName, Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  raised: { fill: 'surfaceRaised', content: 'onSurface' },
  plain: { fill: 'transparent', content: 'neutral' },
  primary: { fill: 'primary', content: 'onPrimary' },
  overlay: { fill: 'mediaOverlay', content: 'onMedia' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  tone,
  disabled,
  style,
}: IconButtonProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: color[fill] }, style]}
    >
      <Icon name={icon} tone={tone ?? content} />
    </Touchable>
  );
}

function createStyles({ radius, size }: Theme) {
  return StyleSheet.create({
    button: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
  });
}

import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorName, Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceRaised', content: 'onSurface' },
  danger: { fill: 'danger', content: 'onPrimary' },
  text: { fill: 'transparent', content: 'primary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** The label colour of a `secondary` or `text` button. */
  tone?: Tone;
  trailingIcon?: IconName;
  /** Reduces the height to the minimum touch target, for use inside a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  tone,
  trailingIcon,
  compact = false,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fill, content } = VARIANT_COLORS[variant];
  const contentTone = tone ?? content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'text' && styles.text,
        { backgroundColor: color[fill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color[contentTone]} />}
      {!busy && icon && <Icon name={icon} size={22} tone={contentTone} />}
      <AppText
        variant="bodyStrong"
        tone={contentTone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={22} tone={contentTone} />
      )}
    </Touchable>
  );
}

function createStyles({ radius, size, spacing }: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: size.button,
      minWidth: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radius.button,
    },
    compact: { minHeight: size.touchTarget },
    text: { minHeight: size.touchTarget, paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
  });
}

import { StyleSheet } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

const VARIANT_ROLES = {
  selectable: 'checkbox',
  choice: 'radio',
  dropdown: 'button',
  action: 'button',
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `selectable` is a checkbox, `choice` a radio button, `dropdown` opens a sheet, and `action` is a pressable pill. */
  variant?: keyof typeof VARIANT_ROLES;
  selected?: boolean;
  /** The colour while `selected`. An `action` chip always has it. */
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'selectable',
  selected = false,
  tone = 'primary',
  icon,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const role = VARIANT_ROLES[variant];
  const isCheckable = role !== 'button';

  return (
    <Touchable
      role={role}
      aria-checked={isCheckable ? selected : undefined}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Pill
        label={label}
        tone={selected || variant === 'action' ? tone : 'neutral'}
        icon={isCheckable && selected ? 'check' : icon}
        trailingIcon={variant === 'dropdown' ? 'chevron-down' : undefined}
        style={variant === 'dropdown' && styles.dropdown}
      />
    </Touchable>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    target: {
      minHeight: size.touchTarget,
      minWidth: size.touchTarget,
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
    },
    dropdown: {
      minHeight: 36,
      gap: 2,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
    },
  });
}

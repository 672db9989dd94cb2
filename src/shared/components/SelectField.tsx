import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { FieldLayout, getFieldBoxStyle, type FieldProps } from './FieldLayout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The chosen value as display text. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Non-interactive content after the value, such as a `Plate`. */
  trailing?: ReactNode;
  onPress: () => void;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder,
  icon,
  trailing,
  onPress,
  disabled,
  ...fieldProps
}: SelectFieldProps) {
  const theme = useTheme();
  const { label, error } = fieldProps;
  const displayText = value || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout {...fieldProps}>
      <Touchable
        aria-label={displayText ? `${label}, ${displayText}` : label}
        disabled={disabled}
        onPress={handlePress}
        style={getFieldBoxStyle(theme, error ? 'danger' : null)}
      >
        {icon && <Icon name={icon} size={20} tone="neutral" />}
        <AppText
          tone={value ? 'onSurface' : 'neutral'}
          numberOfLines={2}
          style={styles.value}
        >
          {displayText}
        </AppText>
        {trailing}
        <Icon name="chevron-down" size={20} tone="neutral" />
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });

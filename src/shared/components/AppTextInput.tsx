import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAutoFocus } from '../hooks/useAutoFocus';
import type { Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a box. Its parent is a row that shows the focus state. */
export function AppTextInput({
  ref,
  autoFocus,
  style,
  ...inputProps
}: AppTextInputProps) {
  const { color, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );

  return (
    <TextInput
      ref={inputRef}
      autoFocus={hasNativeAutoFocus}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={color.onSurfaceVariant}
      cursorColor={color.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

function createStyles({ color, size, text }: Theme) {
  return StyleSheet.create({
    // `lineHeight` is omitted because it misaligns a single-line input on iOS.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.touchTarget,
      padding: 0,
      fontFamily: text.body.fontFamily,
      fontSize: text.body.fontSize,
      color: color.onSurface,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
}

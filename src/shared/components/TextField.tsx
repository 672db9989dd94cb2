import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useRevealedField } from '../hooks/useRevealedField';
import type { Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldLayout, getFieldBoxStyle, type FieldProps } from './FieldLayout';

const MIN_MULTILINE_HEIGHT = 63;
const MAX_MULTILINE_HEIGHT = 210;
/** The digits are already large, and seven of them must fit. */
const MAX_READING_FONT_SCALE = 1.1;

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'style' | 'onContentSizeChange'> {
  /** `reading` shows large condensed digits. */
  variant?: 'text' | 'reading';
  /** A unit such as `km`. */
  suffix?: string;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  accessory,
  variant = 'text',
  suffix,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  const [isFocused, setIsFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const focusHighlight = isFocused ? 'primary' : null;
  const minHeight = Math.min(
    MAX_MULTILINE_HEIGHT,
    Math.max(MIN_MULTILINE_HEIGHT, contentHeight),
  );
  const boxRef = useRevealedField(isFocused, minHeight);

  return (
    <FieldLayout
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      accessory={accessory}
    >
      <View
        ref={boxRef}
        style={getFieldBoxStyle(theme, error ? 'danger' : focusHighlight)}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={
            variant === 'reading' ? MAX_READING_FONT_SCALE : undefined
          }
          {...inputProps}
          multiline={multiline}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onContentSizeChange={event =>
            setContentHeight(event.nativeEvent.contentSize.height)
          }
          style={[
            variant === 'reading' && [
              styles.reading,
              isNarrow && styles.narrowReading,
            ],
            multiline && [styles.multiline, { minHeight }],
          ]}
        />
        {!!suffix && <AppText variant="secondary">{suffix}</AppText>}
      </View>
    </FieldLayout>
  );
}

function createStyles({ spacing, text }: Theme) {
  return StyleSheet.create({
    reading: {
      minHeight: 62,
      fontFamily: text.readingLarge.fontFamily,
      fontSize: text.readingLarge.fontSize,
    },
    narrowReading: { fontSize: text.reading.fontSize },
    multiline: {
      maxHeight: MAX_MULTILINE_HEIGHT,
      marginVertical: spacing.md,
      lineHeight: text.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
}

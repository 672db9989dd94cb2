import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/signInCode';
import { AppText } from '../../../shared/components/AppText';
import { AppTextInput } from '../../../shared/components/AppTextInput';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  ref: Ref<TextInput>;
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the boxes, so autofill, paste and screen readers see a single field. */
export function CodeField({
  ref,
  code,
  isInvalid,
  onChangeText,
}: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="reading">{code.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        ref={ref}
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: 62,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: color.outline,
      borderRadius: radius.field,
      backgroundColor: color.surface,
    },
    activeBox: { padding: 0, borderWidth: 2, borderColor: color.primary },
    invalidBox: { borderColor: color.danger },
    input: { opacity: HIDDEN_INPUT_OPACITY, color: color.transparent },
  });
}

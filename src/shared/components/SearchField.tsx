import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { MAX_CONTROL_FONT_SCALE, type Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Icon name="magnify" tone={isFocused ? 'primary' : 'neutral'} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: spacing.card,
      borderRadius: radius.field,
      backgroundColor: color.surfaceRaised,
    },
  });
}

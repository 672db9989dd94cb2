import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import type { Theme } from '../../../shared/theme/theme';
import { useTheme, useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function StartingScreen() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <Screen layout="fixed">
      <View style={styles.content}>
        <Logo />
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={color.primary}
        />
      </View>
    </Screen>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    content: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
  });
}

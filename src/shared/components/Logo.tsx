import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Logo() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.logo}>
      <View style={styles.mark}>
        <Icon name="rv-truck" size={28} tone="onPrimary" />
      </View>
      <AppText variant="title" style={styles.name}>
        {t('common.appName')}
      </AppText>
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    mark: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
      backgroundColor: color.primary,
    },
    name: { fontSize: 24, letterSpacing: -0.2 },
  });
}

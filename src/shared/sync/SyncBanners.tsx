import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/Banner';
import { useSyncStatus } from '../contexts';
import { useStackNavigation } from '../hooks/useStackNavigation';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

/** The conditions that sync has found and that only the user can fix. */
export function SyncBanners() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const needsSignIn = useSyncStatus(status => status.needsSignIn);
  const needsAppUpdate = useSyncStatus(status => status.needsAppUpdate);
  const hasClockWarning = useSyncStatus(status => status.hasClockWarning);

  if (!needsSignIn && !needsAppUpdate && !hasClockWarning) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {needsSignIn && (
        <Banner
          tone="warning"
          icon="account-key-outline"
          title={t('sync.banner.signInTitle')}
          message={t('sync.banner.signInMessage')}
          action={{
            label: t('auth.again.title'),
            onPress: () => navigation.navigate('SignInAgain'),
          }}
        />
      )}
      {hasClockWarning && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('sync.banner.clockTitle')}
          message={t('sync.banner.clockMessage')}
        />
      )}
      {needsAppUpdate && (
        <Banner
          icon="update"
          title={t('sync.banner.updateTitle')}
          message={t('sync.banner.updateMessage')}
        />
      )}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    banners: { gap: spacing.md, marginBottom: spacing.md },
  });
}

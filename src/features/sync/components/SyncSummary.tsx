import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { useSyncStatus } from '../../../shared/contexts';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useSyncBadge } from '../../../shared/sync/useSyncBadge';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function SyncSummary() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatTime } = useDeviceTime();
  const { label, icon, tone } = useSyncBadge();
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt);
  const summaryState = useSyncStatus(({ isOffline, badgeState }) =>
    isOffline ? 'offline' : badgeState,
  );
  const loopFailure = useSyncStatus(status =>
    status.isOffline ? null : status.loopFailure,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} size={32} tone={tone} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
          {!!lastSyncedAt && (
            <AppText variant="secondary">
              {t('sync.lastChecked', {
                time: formatTime(lastSyncedAt, 'shortDayMonthTime'),
              })}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="secondary">{t(`sync.summary.${summaryState}`)}</AppText>
      {loopFailure && (
        <Notice tone="warning" message={t(`sync.reason.${loopFailure}`)} />
      )}
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    card: { marginBottom: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
  });
}

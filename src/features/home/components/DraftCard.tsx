import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '../../../domain/summaries';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ZoneMap } from '../../../shared/components/ZoneMap';
import { useServices } from '../../../shared/contexts';
import { useReportNavigation } from '../../../shared/hooks/useReportNavigation';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function DraftCard({ draft }: { draft: ReportSummary }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { deviceId } = useServices();
  const { openReport } = useReportNavigation();
  const { zones } = draft;
  const pendingZones = zones.filter(zone => zone.status === 'pending');

  return (
    <Card tone="primary" onPress={() => openReport(draft)} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" tone="primary">
          {t(`home.draft.${draft.type}`)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {draft.vehicleName || t('domain.vehicle')}
        </AppText>
        <AppText variant="secondary">
          {t('home.draft.progress', {
            doneCount: zones.length - pendingZones.length,
            count: zones.length,
          })}
        </AppText>
        {draft.authorDeviceId !== deviceId && (
          <AppText variant="secondary">{t('home.draft.onOtherPhone')}</AppText>
        )}
      </View>
      <ZoneMap
        size="compact"
        zones={zones}
        currentZoneId={pendingZones[0]?.id}
      />
      <Icon name="chevron-right" />
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });
}

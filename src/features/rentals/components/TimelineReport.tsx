import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '../../../domain/summaries';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useReportNavigation } from '../../../shared/hooks/useReportNavigation';
import { ReportStatusPill } from '../../../shared/lists/ReportStatusPill';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

interface TimelineReportProps {
  report: ReportSummary;
  isDuplicate: boolean;
}

export function TimelineReport({ report, isDuplicate }: TimelineReportProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const { openReport } = useReportNavigation();
  const { signedAt, startedAt, utcOffsetMinutes, declarationReason } = report;
  const time = formatTimestamp(signedAt ?? startedAt, 'shortDayMonthTime', {
    language,
    utcOffsetMinutes,
  });

  return (
    <Card onPress={() => openReport(report)} style={styles.card}>
      <View style={styles.body}>
        <AppText variant="secondaryStrong" style={styles.text}>
          {signedAt
            ? t('rentals.report.signed', { time })
            : t('rentals.report.started', { time })}
        </AppText>
        {declarationReason && (
          <AppText variant="secondary" tone="warning" style={styles.text}>
            {t(`domain.renterDidNotSign.${declarationReason}`)}
          </AppText>
        )}
        {isDuplicate ? (
          <Pill
            icon="content-duplicate"
            label={t('rentals.report.duplicate')}
          />
        ) : (
          <ReportStatusPill report={report} />
        )}
      </View>
      <Icon name="chevron-right" size={22} />
    </Card>
  );
}

function createStyles({ radius, spacing }: Theme) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.field,
    },
    text: { flexShrink: 1 },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
  });
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportSummary } from '../../domain/summaries';
import { Touchable } from '../components/Touchable';
import { useReportNavigation } from '../hooks/useReportNavigation';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { ReportStatusPill } from './ReportStatusPill';
import { VehicleRowLayout } from './VehicleRowLayout';

/** A row of a `CardList` that opens `report`. */
export function ReportRow({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openReport } = useReportNavigation();
  const { declarationReason } = report;

  return (
    <Touchable onPress={() => openReport(report)} style={styles.row}>
      <VehicleRowLayout
        cover={report.cover}
        thumbnailSize="medium"
        title={report.vehicleName || t('domain.vehicle')}
        subtitle={`${t(`domain.reportType.${report.type}`)} · ${report.renterName}`}
        warning={
          declarationReason && t(`domain.renterDidNotSign.${declarationReason}`)
        }
        plate={report.plate}
        pill={<ReportStatusPill report={report} />}
      />
    </Touchable>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { paddingVertical: spacing.md },
  });
}

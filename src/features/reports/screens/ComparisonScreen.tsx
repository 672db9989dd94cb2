import { useTranslation } from 'react-i18next';

import { isSignedReport } from '../../../domain/entities/report';
import { joinParts } from '../../../domain/text';
import { formatTimestamp } from '../../../i18n/dateFormat';
import type { ReportDetails } from '../../../services/reports/reportService';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import { RecordActions } from '../../../shared/report/RecordActions';
import { RecordStatusPill } from '../../../shared/report/RecordStatusPill';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ComparisonContent } from '../components/ComparisonContent';
import { ScrollableState } from '../components/ScrollableState';

export function ComparisonScreen({
  navigation,
  route,
}: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useReportDetails(route.params.reportId);

  function buildSubtitle({ checkin, document }: ReportDetails): string {
    const dates = [checkin?.signedContent, document].map(
      content =>
        content &&
        formatTimestamp(content.startedAt, 'shortDayMonth', {
          ...content,
          language,
        }),
    );
    return joinParts([
      document.vehicle.name,
      // Non-breaking spaces keep each date on one line.
      joinParts([...new Set(dates)], ' – ').replace(/ /g, '\u00a0'),
    ]);
  }

  function renderScreen(details: ReportDetails) {
    const { report, checkin, comparison } = details;
    const isSigned = isSignedReport(report);
    return (
      <Screen
        layout="fixed"
        header={
          <ScreenHeader
            title={t('domain.comparison')}
            subtitle={buildSubtitle(details)}
            onBack={navigation.goBack}
            trailing={
              <RecordStatusPill status={isSigned ? 'signed' : 'draft'} />
            }
          />
        }
        footer={
          isSigned && <RecordActions record={report} pdfKind="differential" />
        }
      >
        {checkin && comparison ? (
          <ComparisonContent
            checkin={checkin.signedContent}
            checkout={details.document}
            comparison={comparison}
            addenda={details.comparedAddenda}
          />
        ) : (
          <ScrollableState>
            <EmptyState
              illustration="offline"
              title={t('reports.comparison.checkinPending.title')}
              message={t('reports.comparison.checkinPending.message')}
            />
          </ScrollableState>
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title={t('domain.comparison')}>
      {renderScreen}
    </QueryScreen>
  );
}

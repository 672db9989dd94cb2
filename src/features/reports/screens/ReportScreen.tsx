import { useTranslation } from 'react-i18next';

import { isSignedReport } from '../../../domain/entities/report';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DraftReportView } from '../components/DraftReportView';
import { SignedReportView } from '../components/SignedReportView';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const query = useReportDetails(route.params.reportId);

  return (
    <QueryScreen query={query} title={t('reports.title')}>
      {details =>
        isSignedReport(details.report) ? (
          <SignedReportView report={details.report} details={details} />
        ) : (
          <DraftReportView details={details} />
        )
      }
    </QueryScreen>
  );
}

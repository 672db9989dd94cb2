import { useTranslation } from 'react-i18next';

import type { SignedReport } from '../../../domain/entities/report';
import { findLatestCorrection } from '../../../domain/odometer';
import type { ReportDetails } from '../../../services/reports/reportService';
import { Banner } from '../../../shared/components/Banner';
import { Screen } from '../../../shared/components/Screen';
import { EvidenceSection } from '../../../shared/report/EvidenceSection';
import { RecordActions } from '../../../shared/report/RecordActions';
import { ReportContent } from '../../../shared/report/ReportContent';
import { AddendumList } from './AddendumList';
import { LaterCorrectionBanner } from './LaterCorrectionBanner';
import { LockedActionsCard } from './LockedActionsCard';
import { ReportHeader } from './ReportHeader';
import { ReportLinks } from './ReportLinks';

interface SignedReportViewProps {
  report: SignedReport;
  details: ReportDetails;
}

export function SignedReportView({ report, details }: SignedReportViewProps) {
  const { t } = useTranslation();
  const { addenda, checkoutReportId, isDuplicate, receivedAt } = details;

  return (
    <Screen
      layout="fixed"
      header={<ReportHeader details={details} />}
      footer={<RecordActions record={report} pdfKind="report" />}
    >
      <ReportContent
        document={report.signedContent}
        banners={
          isDuplicate && (
            <Banner
              tone="warning"
              icon="content-copy"
              title={t('reports.duplicate.title')}
              message={t('reports.duplicate.message')}
            />
          )
        }
        actions={
          <>
            <LaterCorrectionBanner addendum={findLatestCorrection(addenda)} />
            <ReportLinks
              report={report}
              checkoutReportId={
                report.type === 'checkout' ? report.id : checkoutReportId
              }
            />
            <AddendumList addenda={addenda} />
            <LockedActionsCard reportId={report.id} />
          </>
        }
        evidence={<EvidenceSection record={report} receivedAt={receivedAt} />}
      />
    </Screen>
  );
}

import type { ReportType } from '../../domain/entities/report';
import type { ReportSummary } from '../../domain/summaries';
import { useServices } from '../contexts';
import { useAction } from './useAction';
import { useStackNavigation } from './useStackNavigation';

interface ReportNavigation {
  /** Opens the wizard, or the report if it is already signed. */
  startReport(rentalId: string, type: ReportType): void;
  /** Opens this phone's draft in the wizard, and any other report in the viewer. */
  openReport(
    report: Pick<ReportSummary, 'id' | 'status' | 'authorDeviceId'>,
  ): void;
}

export function useReportNavigation(): ReportNavigation {
  const { deviceId, drafts, rentals } = useServices();
  const navigation = useStackNavigation();

  const { runAction: startReport } = useAction(
    async (rentalId: string, type: ReportType) => {
      const { reports } = await rentals.getRental(rentalId);
      const signedReport = reports.find(
        report => report.type === type && report.status !== 'draft',
      );
      if (signedReport) {
        navigation.navigate('Report', { reportId: signedReport.id });
      } else {
        navigation.navigate('Wizard', {
          reportId: await drafts.startDraft(rentalId, type),
        });
      }
    },
  );

  return {
    startReport,
    openReport({ id, status, authorDeviceId }) {
      const isEditable = status === 'draft' && authorDeviceId === deviceId;
      navigation.navigate(isEditable ? 'Wizard' : 'Report', { reportId: id });
    },
  };
}

import type { UseQueryResult } from '@tanstack/react-query';

import type { ReportDetails } from '../../services/reports/reportService';
import { useServices } from '../contexts';
import { useLiveQuery } from './useLiveQuery';

export function useReportDetails<Selection = ReportDetails>(
  reportId: string,
  select?: (details: ReportDetails) => Selection,
): UseQueryResult<Selection> {
  const { reports } = useServices();
  return useLiveQuery(
    ['report', reportId],
    () => reports.getReport(reportId),
    select,
  );
}

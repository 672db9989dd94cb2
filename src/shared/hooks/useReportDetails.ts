import type { UseQueryResult } from '@tanstack/react-query';

import type { ReportDetails } from '../../services/reports/reportService';
import { useServices } from '../contexts';
import { useLiveQuery } from './useLiveQuery';

export function useReportDetails(
  reportId: string,
): UseQueryResult<ReportDetails> {
  const { reports } = useServices();
  return useLiveQuery(['report', reportId], () => reports.getReport(reportId));
}

import type { ReportDetails } from '../../../services/reports/reportService';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import { useWizard } from './useWizard';

/**
 * Selects part of the open draft. Every keystroke is saved, so each component
 * selects only what it shows and re-renders only when that changes.
 */
export function useDraft<Selection extends NonNullable<unknown> | null>(
  select: (details: ReportDetails) => Selection,
): Selection {
  const { reportId } = useWizard();
  const { data } = useReportDetails(reportId, select);
  if (data === undefined) {
    throw new Error(`report ${reportId} must be loaded before its steps mount`);
  }
  return data;
}

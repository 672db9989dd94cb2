import type { RentalStatus } from './entities/rental';
import type { ReportType } from './entities/report';
import type { ReportSummary } from './summaries';

export type NextAction =
  | { kind: 'start'; type: ReportType }
  | { kind: 'continue' | 'createPdf' | 'compare'; report: ReportSummary }
  | { kind: 'rebook' };

interface RentalState {
  status: RentalStatus;
  /** Signed reports are in signing order. */
  reports: ReportSummary[];
}

/** `deviceId` selects this device's draft when several devices have one. */
export function getNextAction(
  { status, reports }: RentalState,
  deviceId: string,
): NextAction {
  if (status === 'cancelled') {
    return { kind: 'rebook' };
  }
  const type = status === 'planned' ? 'checkin' : 'checkout';
  const signedReport = findSignedSummary(reports, type);
  if (signedReport) {
    return {
      kind: status === 'closed' ? 'compare' : 'createPdf',
      report: signedReport,
    };
  }
  const drafts = reports.filter(report => report.type === type);
  const draft =
    drafts.find(({ authorDeviceId }) => authorDeviceId === deviceId) ??
    drafts[0];
  return draft ? { kind: 'continue', report: draft } : { kind: 'start', type };
}

/** Finds the report that the rental uses: the first of `type` to be signed. */
export function findSignedSummary(
  reports: ReportSummary[],
  type: ReportType,
): ReportSummary | null {
  return (
    reports.find(report => report.type === type && report.status !== 'draft') ??
    null
  );
}

export function isDuplicateReport(
  report: ReportSummary,
  reports: ReportSummary[],
): boolean {
  return (
    report.status !== 'draft' &&
    report.id !== findSignedSummary(reports, report.type)?.id
  );
}

import type { Rental, RentalStatus } from './entities/rental';
import {
  isSignedReport,
  type Report,
  type ReportType,
  type SignedReport,
} from './entities/report';
import { assertRule } from './errors';

type ReportState = Pick<Report, 'type' | 'status'>;

/**
 * Derives a rental's status from its undeleted `reports`, so a stale edit from
 * another device cannot move it backwards. Returns null for a deleted rental
 * that no report refers to.
 */
export function deriveRentalStatus(
  rental: Rental,
  reports: ReportState[],
): RentalStatus | null {
  if (hasFinalisedReport(reports, 'checkout')) {
    return 'closed';
  }
  if (hasFinalisedReport(reports, 'checkin')) {
    return 'active';
  }
  if (reports.some(report => report.status !== 'draft')) {
    return 'planned';
  }
  return rental.deleted && reports.length === 0 ? null : rental.status;
}

/**
 * Finds the rental's check-in or check-out among `reports`, which are ordered by
 * signing time, then id. A later signed report of that type is a duplicate.
 */
export function findPrimaryReport(
  reports: Report[],
  type: ReportType,
): SignedReport | null {
  return (
    reports.filter(isSignedReport).find(report => report.type === type) ?? null
  );
}

/** A rental has one report of each type. Only devices that are offline can sign a second. */
export function assertNoSignedReport(
  reports: Report[],
  type: ReportType,
): void {
  const signedReport = findPrimaryReport(reports, type);
  assertRule(
    !signedReport,
    'reportAlreadySigned',
    `rental ${signedReport?.rentalId} already has a signed ${type}`,
  );
}

export interface Handover {
  type: ReportType;
  dueAt: string;
}

export function findNextHandover(
  rental: Rental,
  status: RentalStatus | null,
): Handover | null {
  switch (status) {
    case 'planned':
      return { type: 'checkin', dueAt: rental.startAt };
    case 'active':
      return { type: 'checkout', dueAt: rental.endAt };
    default:
      return null;
  }
}

function hasFinalisedReport(reports: ReportState[], type: ReportType): boolean {
  return reports.some(
    report => report.type === type && report.status === 'finalised',
  );
}

import type { Executor } from '../../database/database';
import { listAddendaSince } from '../../database/repositories/addendumRepository';
import { findRecord } from '../../database/repositories/recordRepository';
import { findLatestSignedReport } from '../../database/repositories/reportRepository';
import { refreshDraftContent } from '../../domain/draftRefresh';
import {
  isSignedReport,
  type DraftReport,
  type Report,
} from '../../domain/entities/report';

/**
 * Returns `draft` with the vehicle's current known damage and equipment counts.
 * It runs on every read, because sync can bring a report at any moment. The
 * next edit stores the result.
 */
export async function refreshDraft(
  executor: Executor,
  draft: DraftReport,
): Promise<DraftReport> {
  const previous = await findPreviousReport(executor, draft);
  if (!previous || !isSignedReport(previous)) {
    return draft;
  }
  return {
    ...draft,
    draftContent: refreshDraftContent(
      draft.draftContent,
      previous.signedContent,
      await listAddendaSince(executor, previous),
    ),
  };
}

/** Finds a check-out's check-in, or for a check-in the vehicle's latest signed report. */
async function findPreviousReport(
  executor: Executor,
  { rentalId, draftContent: { checkinReportId } }: DraftReport,
): Promise<Report | null> {
  if (checkinReportId) {
    return findRecord(executor, 'report', checkinReportId);
  }
  const rental = await findRecord(executor, 'rental', rentalId);
  return rental && findLatestSignedReport(executor, rental.vehicleId);
}

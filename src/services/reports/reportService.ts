import { listAddenda } from '../../database/repositories/addendumRepository';
import { findReceivedAt } from '../../database/repositories/receiptRepository';
import { getRecord } from '../../database/repositories/recordRepository';
import { listRentalReports } from '../../database/repositories/reportRepository';
import { searchReportSummaries } from '../../database/repositories/reportSearchRepository';
import { findVehicleSummary } from '../../database/repositories/vehicleRepository';
import { compareReports, type Comparison } from '../../domain/comparison';
import type { Addendum } from '../../domain/entities/addendum';
import {
  isSignedReport,
  type Report,
  type ReportDocument,
  type SignedReport,
} from '../../domain/entities/report';
import { findPrimaryReport } from '../../domain/rentalStatus';
import type {
  PageRequest,
  ReportFilter,
  ReportSummary,
} from '../../domain/summaries';
import type { ServiceContext } from '../serviceContext';
import { readReportDocument } from './reportDocumentReader';

export interface ReportDetails {
  report: Report;
  document: ReportDocument;
  /** For a check-out, its check-in. Null until that reaches this device. */
  checkin: SignedReport | null;
  comparison: Comparison | null;
  /** The rental's signed check-out, which has the comparison and the differential PDF. */
  checkoutReportId: string | null;
  addenda: Addendum[];
  /** The addenda to this report and to `checkin`, oldest first. */
  comparedAddenda: Addendum[];
  /** When the server first received the signed report. */
  receivedAt: string | null;
  /** Another report of this type was signed first for the same rental. */
  isDuplicate: boolean;
  isAuthoredHere: boolean;
  /** The reading that a draft's odometer is compared with. Null when there is none yet. */
  lastReadingKm: number | null;
}

export function createReportService({
  database,
  deviceId,
  texts,
}: ServiceContext) {
  function searchReports(
    filter: ReportFilter,
    page: PageRequest,
  ): Promise<ReportSummary[]> {
    return database.runQuery(executor =>
      searchReportSummaries(executor, filter, page),
    );
  }

  function getReport(reportId: string): Promise<ReportDetails> {
    return database.runQuery(async executor => {
      const report = await getRecord(executor, 'report', reportId);
      const document = await readReportDocument(executor, report, texts);
      const signedReports = (
        await listRentalReports(executor, report.rentalId)
      ).filter(isSignedReport);
      const checkin =
        signedReports.find(({ id }) => id === document.checkin?.reportId) ??
        null;
      const primaryReport = findPrimaryReport(signedReports, report.type);
      const vehicle = await findVehicleSummary(executor, document.vehicle.id);
      const addenda = await listAddenda(executor, reportId);
      const checkinAddenda = checkin
        ? await listAddenda(executor, checkin.id)
        : [];

      return {
        report,
        document,
        checkin,
        comparison: checkin && compareReports(checkin.signedContent, document),
        checkoutReportId:
          findPrimaryReport(signedReports, 'checkout')?.id ?? null,
        addenda,
        comparedAddenda: [...checkinAddenda, ...addenda].sort((first, second) =>
          first.signedContent.signedAt.localeCompare(
            second.signedContent.signedAt,
          ),
        ),
        receivedAt: await findReceivedAt(executor, reportId),
        isDuplicate: primaryReport !== null && primaryReport.id !== reportId,
        isAuthoredHere: report.authorDeviceId === deviceId,
        // A vehicle added without a reading stores 0.
        lastReadingKm:
          document.checkin?.odometerKm ?? (vehicle?.currentOdometerKm || null),
      };
    });
  }

  return { searchReports, getReport };
}

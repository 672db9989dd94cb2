import type { Executor } from '../../database/database';
import { listAddenda } from '../../database/repositories/addendumRepository';
import { getRecord } from '../../database/repositories/recordRepository';
import { getSignedReport } from '../../database/repositories/reportRepository';
import {
  isSignedReport,
  type DraftReport,
  type Report,
  type ReportDocument,
} from '../../domain/entities/report';
import { buildCheckinBaseline } from '../../domain/odometer';
import { assembleDraftDocument } from '../../domain/reportDocument';
import type { Texts } from '../../interfaces/Texts';
import { readBranding } from '../brandingService';
import { hasOwnerSignedFigures } from './ownerSignedFigures';
import { refreshDraft } from './refreshDraft';

/** Returns the plate that the report's photos are stamped with. */
export async function readPlate(
  executor: Executor,
  report: Report,
): Promise<string> {
  if (isSignedReport(report)) {
    return report.signedContent.vehicle.plate;
  }
  const { vehicleId } = await getRecord(executor, 'rental', report.rentalId);
  return (await getRecord(executor, 'vehicle', vehicleId)).plate;
}

/** Returns a signed report's content, or assembles a draft's from the current records. */
export async function readReportDocument(
  executor: Executor,
  report: Report,
  texts: Texts,
): Promise<ReportDocument> {
  return isSignedReport(report)
    ? report.signedContent
    : readDraftDocument(executor, await refreshDraft(executor, report), texts);
}

/** `draft` must come from `refreshDraft`. An owner's signature on other figures is omitted. */
export async function readDraftDocument(
  executor: Executor,
  draft: DraftReport,
  texts: Texts,
): Promise<ReportDocument> {
  const document = await assembleFromRecords(executor, draft, texts);
  return document.ownerSignature &&
    !(await hasOwnerSignedFigures(executor, document))
    ? { ...document, ownerSignature: null }
    : document;
}

async function assembleFromRecords(
  executor: Executor,
  draft: DraftReport,
  texts: Texts,
): Promise<ReportDocument> {
  const { checkinReportId, language } = draft.draftContent;
  const rental = await getRecord(executor, 'rental', draft.rentalId);
  const checkin = checkinReportId
    ? await getSignedReport(executor, checkinReportId)
    : null;
  const agreedTerms = checkin?.signedContent.rental;

  return assembleDraftDocument(draft, {
    // A return is settled at the default rates that the renter signed, not at today's.
    rental: agreedTerms
      ? {
          ...rental,
          currency: agreedTerms.currency,
          rates: rental.rates ?? agreedTerms.rates,
        }
      : rental,
    vehicle: await getRecord(executor, 'vehicle', rental.vehicleId),
    renter: await getRecord(executor, 'renter', rental.renterId),
    branding: await readBranding(executor),
    checkin:
      checkin &&
      buildCheckinBaseline(checkin, await listAddenda(executor, checkin.id)),
    defaultLegalNoticesText: texts.getDefaultLegalNotices(language),
  });
}

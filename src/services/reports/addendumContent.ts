import type { Executor } from '../../database/database';
import { listAddenda } from '../../database/repositories/addendumRepository';
import { listRentalReports } from '../../database/repositories/reportRepository';
import type { AddendumContent } from '../../domain/entities/addendum';
import {
  isSignedReport,
  type SignedReport,
} from '../../domain/entities/report';
import {
  SIGNED_CONTENT_FORMAT_VERSION,
  snapshotSchema,
} from '../../domain/entities/snapshot';
import { assertRule } from '../../domain/errors';
import { getOdometerInForce } from '../../domain/odometer';
import { readAddendumDraft } from './addendumDraft';

export type UnsignedAddendumContent = Omit<
  AddendumContent,
  'addendumId' | 'signature' | 'signedAt' | 'utcOffsetMinutes'
>;

/** Assembles the addendum draft of `report`. Throws for a draft that cannot be signed. */
export async function buildAddendumContent(
  executor: Executor,
  report: SignedReport,
): Promise<UnsignedAddendumContent> {
  const { text, damagedZoneId, correctedOdometerKm, photos } =
    await readAddendumDraft(executor, report.id);
  assertRule(
    text.trim() !== '',
    'addendumTextRequired',
    `addendum to report ${report.id} has no text`,
  );
  const { language, zoneEntries, signedAt } = report.signedContent;
  const zone = zoneEntries.find(entry => entry.zoneId === damagedZoneId);

  return {
    ...snapshotSchema.parse(report.signedContent),
    formatVersion: SIGNED_CONTENT_FORMAT_VERSION,
    report: {
      id: report.id,
      type: report.type,
      fingerprint: report.fingerprint,
      signedAt,
    },
    language,
    text: text.trim(),
    damagedZone: zone
      ? { zoneId: zone.zoneId, zoneNameSnapshot: zone.zoneNameSnapshot }
      : null,
    photos,
    odometerCorrection:
      correctedOdometerKm === null
        ? null
        : await buildCorrection(executor, report, correctedOdometerKm),
  };
}

async function buildCorrection(
  executor: Executor,
  report: SignedReport,
  correctedKm: number,
): Promise<AddendumContent['odometerCorrection']> {
  const previousKm = getOdometerInForce(
    report,
    await listAddenda(executor, report.id),
  );
  const counterpart = await findCounterpart(executor, report);
  if (!counterpart) {
    return { previousKm, correctedKm, correctedDistanceKm: null };
  }
  const counterpartKm = getOdometerInForce(
    counterpart,
    await listAddenda(executor, counterpart.id),
  );
  const isCheckout = report.type === 'checkout';
  const correctedDistanceKm = isCheckout
    ? correctedKm - counterpartKm
    : counterpartKm - correctedKm;
  assertRule(
    correctedDistanceKm >= 0,
    isCheckout ? 'odometerBelowCheckin' : 'odometerAboveCheckout',
    `correctedDistanceKm must be at least 0, received ${correctedDistanceKm}`,
  );
  return { previousKm, correctedKm, correctedDistanceKm };
}

/** Finds a check-out's check-in, or a check-in's check-out. */
async function findCounterpart(
  executor: Executor,
  report: SignedReport,
): Promise<SignedReport | undefined> {
  const reports = await listRentalReports(executor, report.rentalId);
  return reports
    .filter(isSignedReport)
    .find(
      other =>
        other.id === report.signedContent.checkin?.reportId ||
        other.signedContent.checkin?.reportId === report.id,
    );
}

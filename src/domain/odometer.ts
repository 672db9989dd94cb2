import type { Addendum } from './entities/addendum';
import type { CheckinBaseline, SignedReport } from './entities/report';

/** Returns the signed reading, or its latest correction. `addenda` are oldest first. */
export function getOdometerInForce(
  report: SignedReport,
  addenda: Addendum[],
): number {
  const correction =
    findLatestCorrection(addenda)?.signedContent.odometerCorrection;
  return correction?.correctedKm ?? report.signedContent.odometerKm;
}

export function buildCheckinBaseline(
  checkin: SignedReport,
  addenda: Addendum[],
): CheckinBaseline {
  const correction = findLatestCorrection(addenda);
  return {
    reportId: checkin.id,
    fingerprint: checkin.fingerprint,
    odometerKm: getOdometerInForce(checkin, addenda),
    fuelEighths: checkin.signedContent.fuelEighths,
    odometerCorrection: correction
      ? {
          addendumId: correction.id,
          signedAt: correction.signedContent.signedAt,
          originalKm: checkin.signedContent.odometerKm,
        }
      : null,
  };
}

/** Finds the latest correction among `addenda`, unless the check-out's `baseline` already includes it. */
export function findUncitedCorrection(
  baseline: CheckinBaseline | null,
  addenda: Addendum[],
): Addendum | undefined {
  const correction = findLatestCorrection(addenda);
  return correction?.id === baseline?.odometerCorrection?.addendumId
    ? undefined
    : correction;
}

export function findLatestCorrection(
  addenda: Addendum[],
): Addendum | undefined {
  return addenda
    .filter(addendum => addendum.signedContent.odometerCorrection)
    .at(-1);
}

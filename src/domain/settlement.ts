import type {
  CheckinBaseline,
  DraftContent,
  Inspection,
} from './entities/report';
import {
  PROPOSED_CHARGE_KINDS,
  type Charge,
  type ProposedChargeKind,
} from './entities/reportEntries';
import type { Snapshot } from './entities/snapshot';
import { convertEighthsToLitres } from './fuel';
import { MAX_AMOUNT_CENTS } from './limits';
import { DAY_MS, HOUR_MS } from './time';

interface Settlement {
  depositCents: number;
  chargedCents: number;
  returnCents: number;
  /** The part of the charges that the deposit does not cover. */
  dueCents: number;
  /** True when a line reads "estimate to follow", so the balance is provisional. */
  hasPendingEstimate: boolean;
}

export function computeSettlement(
  depositCents: number,
  charges: Charge[],
): Settlement {
  const chargedCents = charges.reduce(
    (totalCents, charge) => totalCents + (charge.amountCents ?? 0),
    0,
  );
  return {
    depositCents,
    chargedCents,
    returnCents: Math.max(0, depositCents - chargedCents),
    dueCents: Math.max(0, chargedCents - depositCents),
    hasPendingEstimate: charges.some(charge => charge.amountCents === null),
  };
}

/** Counts started 24-hour periods. One hour is ignored, so a daylight-saving change adds no day. */
export function countRentalDays(
  rental: Pick<Snapshot['rental'], 'startAt' | 'endAt'>,
): number {
  const durationMs = Date.parse(rental.endAt) - Date.parse(rental.startAt);
  return Math.max(1, Math.ceil((durationMs - HOUR_MS) / DAY_MS));
}

/** Returns null for unlimited distance. */
export function computeIncludedKm(rental: Snapshot['rental']): number | null {
  const { includedKmPerDay } = rental.rates;
  return includedKmPerDay === null
    ? null
    : includedKmPerDay * countRentalDays(rental);
}

/**
 * Lists a draft check-out's lines. Distance and fuel follow the readings until
 * the owner edits or removes them.
 */
export function listDraftCharges(
  draft: DraftContent,
  checkin: CheckinBaseline,
  snapshot: Snapshot,
): Charge[] {
  const proposals = proposeCharges(draft, checkin, snapshot);
  const readingCharges = PROPOSED_CHARGE_KINDS.filter(
    kind => !draft.waivedChargeKinds.includes(kind),
  ).flatMap(
    kind =>
      draft.charges.find(charge => charge.kind === kind) ??
      proposals[kind] ??
      [],
  );
  const otherCharges = draft.charges.filter(
    charge => !readingCharges.includes(charge),
  );
  return [...readingCharges, ...otherCharges];
}

/** The lines that follow from the readings and the agreed rates. */
export function proposeCharges(
  checkout: Inspection,
  checkin: CheckinBaseline,
  snapshot: Snapshot,
): Record<ProposedChargeKind, Charge | null> {
  return {
    distance: proposeDistanceCharge(checkout, checkin, snapshot),
    fuel: proposeFuelCharge(checkout, checkin, snapshot),
  };
}

function proposeDistanceCharge(
  checkout: Inspection,
  checkin: CheckinBaseline,
  { rental }: Snapshot,
): Charge | null {
  const includedKm = computeIncludedKm(rental);
  if (checkout.odometerKm === null || includedKm === null) {
    return null;
  }
  const extraKm = checkout.odometerKm - checkin.odometerKm - includedKm;
  return buildUnitCharge('distance', extraKm, rental.rates.extraKmPriceCents);
}

function proposeFuelCharge(
  checkout: Inspection,
  checkin: CheckinBaseline,
  { rental, vehicle }: Snapshot,
): Charge | null {
  const usedEighths = Math.max(0, checkin.fuelEighths - checkout.fuelEighths);
  const litres = convertEighthsToLitres(usedEighths, vehicle) ?? 0;
  return buildUnitCharge('fuel', litres, rental.rates.fuelLitrePriceCents);
}

function buildUnitCharge(
  kind: ProposedChargeKind,
  quantity: number,
  unitPriceCents: number | null,
): Charge | null {
  if (quantity <= 0 || !unitPriceCents) {
    return null;
  }
  // `quantity` has one decimal. Multiplying whole tenths keeps the product exact.
  const tenths = Math.round(quantity * 10);
  const amountCents = Math.min(
    Math.round((tenths * unitPriceCents) / 10),
    MAX_AMOUNT_CENTS,
  );
  return {
    id: kind,
    kind,
    description: '',
    quantity,
    unitPriceCents,
    amountCents,
  };
}

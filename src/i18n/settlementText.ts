import type { ReportDocument } from '../domain/entities/report';
import type { Charge } from '../domain/entities/reportEntries';
import type { Snapshot } from '../domain/entities/snapshot';
import { computeIncludedKm, computeSettlement } from '../domain/settlement';
import { describeCharge } from './domainText';
import { formatKilometres, formatMoney } from './numberFormat';
import type { TextContext } from './textContext';

type SettlementSource = Pick<
  ReportDocument,
  'depositCents' | 'charges' | 'rental'
>;

export interface Balance {
  label: string;
  amount: string;
  /** The charges exceed the deposit. */
  isDue: boolean;
  isProvisional: boolean;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export function describeBalance(
  { depositCents, charges, rental }: SettlementSource,
  { t, language }: TextContext,
): Balance {
  const { dueCents, returnCents, hasPendingEstimate } = computeSettlement(
    depositCents,
    charges,
  );
  const isDue = dueCents > 0;
  return {
    label: isDue ? t('domain.amountDue') : t('domain.toReturn'),
    amount: formatMoney(
      isDue ? dueCents : returnCents,
      rental.currency,
      language,
    ),
    isDue,
    isProvisional: hasPendingEstimate,
  };
}

/** The deposit held, then each deduction. */
export function listSettlementLines(
  { depositCents, charges, rental: { currency } }: SettlementSource,
  context: TextContext,
): LabelledValue[] {
  const { t, language } = context;
  return [
    {
      label: t('domain.depositHeld'),
      value: formatMoney(depositCents, currency, language),
    },
    ...charges.map(charge => ({
      label: describeCharge(charge, currency, language),
      value: formatDeduction(charge, currency, context),
    })),
  ];
}

/** `−€57.00` or `Estimate to follow`. */
export function formatDeduction(
  { amountCents }: Charge,
  currency: string,
  { t, language }: TextContext,
): string {
  if (amountCents === null) {
    return t('domain.estimateToFollow');
  }
  const sign = amountCents > 0 ? '−' : '';
  return sign + formatMoney(amountCents, currency, language);
}

export function listAgreedRates(
  rental: Snapshot['rental'],
  { t, language }: Pick<TextContext, 't' | 'language'>,
): LabelledValue[] {
  const { rates, currency } = rental;
  const formatDistance = (km: number): string => formatKilometres(km, language);
  const formatPrice = (cents: number): string =>
    formatMoney(cents, currency, language);
  return [
    {
      label: t('pdf.rates.includedPerDay'),
      value: rates.includedKmPerDay,
      formatValue: formatDistance,
    },
    {
      label: t('pdf.rates.includedInTotal'),
      value: computeIncludedKm(rental),
      formatValue: formatDistance,
    },
    {
      label: t('pdf.rates.extraKm'),
      value: rates.extraKmPriceCents,
      formatValue: formatPrice,
    },
    {
      label: t('pdf.rates.fuelLitre'),
      value: rates.fuelLitrePriceCents,
      formatValue: formatPrice,
    },
  ].flatMap(({ label, value, formatValue }) =>
    value === null ? [] : { label, value: formatValue(value) },
  );
}

import type { SignedContent } from '../../domain/entities/report';
import type { Snapshot } from '../../domain/entities/snapshot';
import { computeIncludedKm, computeSettlement } from '../../domain/settlement';
import { describeCharge } from '../../i18n/domainText';
import { formatKilometres, formatMoney } from '../../i18n/numberFormat';
import { addSpaceAbove, stackBlocks, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildValueRow } from '../layout/table';
import { buildText } from '../layout/text';
import type { Tone } from '../layout/theme';
import type { PdfContext } from '../pdfDocument';
import { buildTableSection } from './headings';

interface Balance {
  label: string;
  amount: string;
  tone: Tone;
  isProvisional: boolean;
}

export function describeBalance(
  { depositCents, charges, rental }: SignedContent,
  { t, language }: PdfContext,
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
    tone: isDue ? 'danger' : 'ink',
    isProvisional: hasPendingEstimate,
  };
}

export function buildSettlementSection(
  checkout: SignedContent,
  context: PdfContext,
): Section {
  const { t, language } = context;
  const { currency } = checkout.rental;
  const chargeRows = checkout.charges.map(charge =>
    buildValueRow(
      describeCharge(charge, currency, language),
      charge.amountCents === null
        ? t('domain.estimateToFollow')
        : (charge.amountCents > 0 ? '−' : '') +
            formatMoney(charge.amountCents, currency, language),
    ),
  );
  const rows = [
    buildValueRow(
      t('domain.depositHeld'),
      formatMoney(checkout.depositCents, currency, language),
    ),
    ...chargeRows,
    buildBalanceRow(describeBalance(checkout, context), context),
  ];
  return buildTableSection(t('domain.deposit'), rows, context);
}

/** Lists the agreed rates only. */
export function buildRatesSection(
  rental: Snapshot['rental'],
  context: PdfContext,
): Section {
  const { t, language } = context;
  const { rates, currency } = rental;
  const formatDistance = (km: number): string => formatKilometres(km, language);
  const formatPrice = (cents: number): string =>
    formatMoney(cents, currency, language);
  const rows = [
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
    value === null ? [] : buildValueRow(label, formatValue(value)),
  );
  return buildTableSection(t('pdf.rates.title'), rows, context);
}

function buildBalanceRow(
  { label, amount, tone, isProvisional }: Balance,
  { t }: PdfContext,
): Block {
  const row = buildValueRow(label, amount, 'strong', { tone });
  return isProvisional
    ? stackBlocks([
        row,
        addSpaceAbove(4, buildText(t('pdf.provisionalBalance'), 'detail')),
      ])
    : row;
}

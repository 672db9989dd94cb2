import type { SignedContent } from '../../domain/entities/report';
import { convertEighthsToLitres } from '../../domain/fuel';
import { joinParts } from '../../domain/text';
import { getFuelLabel } from '../../i18n/domainText';
import type { Identity } from '../../i18n/identityText';
import {
  formatEighths,
  formatKilometres,
  formatLitres,
  formatMoney,
} from '../../i18n/numberFormat';
import { describeBalance } from '../../i18n/settlementText';
import type { Reading } from '../parts/readingCards';
import type { PdfContext } from '../pdfDocument';

export function describeOdometer(
  { odometerKm, checkin }: Pick<SignedContent, 'odometerKm' | 'checkin'>,
  dashboardPageNumber: number | null,
  { t, language }: PdfContext,
): Reading {
  const details = [
    checkin &&
      t('pdf.driven', {
        distance: formatKilometres(odometerKm - checkin.odometerKm, language),
      }),
    dashboardPageNumber &&
      t('pdf.dashboardPage', { pageNumber: dashboardPageNumber }),
  ];
  return {
    label: t('domain.odometer'),
    value: formatKilometres(odometerKm, language),
    detail: joinParts(details, '\n') || t('pdf.atPickUp'),
  };
}

export function describeFuel(
  {
    fuelEighths,
    vehicle,
    checkin,
  }: Pick<SignedContent, 'fuelEighths' | 'checkin'> & Pick<Identity, 'vehicle'>,
  { t, language }: PdfContext,
): Reading {
  const litres = convertEighthsToLitres(fuelEighths, vehicle);
  const details = [
    litres !== null &&
      t('pdf.aboutLitres', { litres: formatLitres(litres, language) }),
    checkin && `${formatEighths(checkin.fuelEighths)} ${t('pdf.atPickUp')}`,
  ];
  return {
    label: getFuelLabel(vehicle.fuelType, language),
    value: formatEighths(fuelEighths),
    detail: joinParts(details) || t('pdf.atPickUp'),
  };
}

export function describeHeldDeposit(
  depositCents: number,
  currency: string,
  { t, language }: PdfContext,
): Reading {
  return {
    label: t('domain.deposit'),
    value: formatMoney(depositCents, currency, language),
    detail: t('pdf.held'),
  };
}

export function describeSettledDeposit(
  checkout: SignedContent,
  context: PdfContext,
): Reading {
  const { t, language } = context;
  const { label, amount, isDue, isProvisional } = describeBalance(
    checkout,
    context,
  );
  const deposit = formatMoney(
    checkout.depositCents,
    checkout.rental.currency,
    language,
  );
  return {
    label,
    value: amount,
    tone: isDue ? 'danger' : 'ink',
    detail: joinParts(
      [
        t('pdf.depositHeld', { deposit }),
        isProvisional && t('domain.estimateToFollow'),
      ],
      '\n',
    ),
  };
}

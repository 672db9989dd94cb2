import { isZoneChanged, type Comparison } from '../../domain/comparison';
import type { SignedContent } from '../../domain/entities/report';
import { getFuelLabel, translateZoneName } from '../../i18n/domainText';
import { abbreviateList } from '../../i18n/entryText';
import {
  formatEighths,
  formatEighthsDifference,
  formatKilometres,
  formatLitres,
  formatNumber,
} from '../../i18n/numberFormat';
import type { Section } from '../layout/sections';
import { buildReadingsSection, type Reading } from '../parts/readingCards';
import type { PdfContext } from '../pdfDocument';

export function buildDifferenceSection(
  comparison: Comparison,
  checkout: SignedContent,
  context: PdfContext,
): Section {
  return buildReadingsSection([
    describeDistance(comparison, checkout, context),
    describeFuelDifference(comparison, checkout, context),
    describeChangedZones(comparison, context),
  ]);
}

function describeDistance(
  { startKm }: Comparison,
  { odometerKm }: SignedContent,
  { t, language }: PdfContext,
): Reading {
  return {
    label: t('pdf.distanceDriven'),
    value: formatKilometres(odometerKm - startKm, language),
    detail: t('pdf.range', {
      start: formatNumber(startKm, language),
      end: formatKilometres(odometerKm, language),
    }),
  };
}

function describeFuelDifference(
  { fuelDifferenceEighths, fuelDifferenceLitres }: Comparison,
  { vehicle, fuelEighths }: SignedContent,
  { t, language }: PdfContext,
): Reading {
  const eighths = formatEighthsDifference(fuelDifferenceEighths);
  return {
    label: getFuelLabel(vehicle.fuelType, language),
    value: fuelDifferenceLitres
      ? `${eighths} (${formatLitres(fuelDifferenceLitres, language)})`
      : eighths,
    detail: t('pdf.range', {
      start: formatEighths(fuelEighths - fuelDifferenceEighths),
      end: formatEighths(fuelEighths),
    }),
  };
}

function describeChangedZones(
  { zones }: Comparison,
  context: PdfContext,
): Reading {
  const { t, language } = context;
  const names = zones
    .filter(isZoneChanged)
    .map(zone => translateZoneName(zone.name, language));
  return {
    label: t('pdf.zonesChanged'),
    value: t('pdf.fraction', { part: names.length, total: zones.length }),
    tone: zones.some(zone => zone.change === 'newDamage') ? 'danger' : 'ink',
    detail: abbreviateList(names, context) || t('pdf.noZoneChanged'),
  };
}

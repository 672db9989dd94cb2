import type { TFunction } from 'i18next';

import { LANGUAGES, type Language } from '../domain/entities/fields';
import type { ReportType } from '../domain/entities/report';
import type { Charge } from '../domain/entities/reportEntries';
import {
  ZONE_REGIONS,
  type FuelType,
  type ZoneRegion,
} from '../domain/entities/vehicle';
import { DomainError, StorageFullError } from '../domain/errors';
import { joinParts } from '../domain/text';
import { getTranslator } from './index';
import {
  formatByteCount,
  formatKilometres,
  formatLitres,
  formatMoney,
} from './numberFormat';

/** Finds the default zone that has `name` in any language. */
export function findZoneRegion(name: string): ZoneRegion | undefined {
  return ZONE_REGIONS.find(region =>
    LANGUAGES.some(
      language => getTranslator(language)(`domain.zone.${region}`) === name,
    ),
  );
}

/** Translates a default zone's name. A name that the user typed stays as typed. */
export function translateZoneName(name: string, language: Language): string {
  const region = findZoneRegion(name);
  return region ? getTranslator(language)(`domain.zone.${region}`) : name;
}

/** `Pick-up` or `Return`, to show beside the report's name. Undefined when that name contains it, as in French. */
export function findHandoverHint(
  type: ReportType,
  t: TFunction,
): string | undefined {
  const hint = t(`domain.handover.${type}`);
  return t(`domain.reportType.${type}`).includes(hint.toLowerCase())
    ? undefined
    : hint;
}

export function getFuelLabel(fuelType: FuelType, language: Language): string {
  const t = getTranslator(language);
  return fuelType === 'electric' ? t('domain.charge') : t('domain.fuel');
}

/** `Fuel · 30 L × €1.90`, or `Damage · Rear door`. */
export function describeCharge(
  charge: Charge,
  currency: string,
  language: Language,
): string {
  return joinParts([
    getTranslator(language)(`domain.chargeKind.${charge.kind}`),
    describeChargeDetail(charge, currency, language),
  ]);
}

/** `30 L × €1.90`, or `Rear door`. */
export function describeChargeDetail(
  { kind, description, quantity, unitPriceCents }: Charge,
  currency: string,
  language: Language,
): string {
  if (quantity === null || unitPriceCents === null) {
    return description;
  }
  const formatQuantity = kind === 'fuel' ? formatLitres : formatKilometres;
  const unitPrice = formatMoney(unitPriceCents, currency, language);
  return joinParts([
    description,
    `${formatQuantity(quantity, language)} × ${unitPrice}`,
  ]);
}

/** Returns the message that users see for any thrown value. */
export function describeError(error: unknown, language: Language): string {
  const t = getTranslator(language);
  if (error instanceof StorageFullError) {
    const size = formatByteCount(error.missingByteCount, language);
    return t('errors.storageFull', { size });
  }
  return error instanceof DomainError
    ? t(`errors.${error.code}`)
    : t('errors.unexpected');
}

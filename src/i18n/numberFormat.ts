import type { Language } from '../domain/entities/fields';
import { FULL_TANK_EIGHTHS } from '../domain/limits';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  fr: 'fr-FR',
  de: 'de-DE',
};
const BYTES_PER_MEGABYTE = 1_000_000;

// Constructing an Intl.NumberFormat is slow on Hermes, so instances are reused.
const formatCache = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language): string {
  return getNumberFormat(language, { maximumFractionDigits: 2 }).format(value);
}

export function formatMoney(
  cents: number,
  currency: string,
  language: Language,
): string {
  return getNumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(cents / 100);
}

export function formatKilometres(km: number, language: Language): string {
  return `${formatNumber(km, language)} km`;
}

export function formatLitres(litres: number, language: Language): string {
  return `${formatNumber(litres, language)} L`;
}

export function formatEighths(eighths: number): string {
  return `${eighths}/${FULL_TANK_EIGHTHS}`;
}

/** `−3/8`, `+1/8` or `±0`. `0/8` would read as an empty tank. */
export function formatEighthsDifference(differenceEighths: number): string {
  if (differenceEighths === 0) {
    return '±0';
  }
  const sign = differenceEighths < 0 ? '−' : '+';
  return sign + formatEighths(Math.abs(differenceEighths));
}

/** Rounds up to whole megabytes, or to tenths of a gigabyte. */
export function formatByteCount(byteCount: number, language: Language): string {
  const byteSymbol = language === 'fr' ? 'o' : 'B';
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000
    ? `${megabytes} M${byteSymbol}`
    : `${formatNumber(Math.ceil(megabytes / 100) / 10, language)} G${byteSymbol}`;
}

function getNumberFormat(
  language: Language,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = language + JSON.stringify(options);
  const format =
    formatCache.get(cacheKey) ??
    new Intl.NumberFormat(LOCALES[language], options);
  formatCache.set(cacheKey, format);
  return format;
}

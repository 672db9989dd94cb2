// The explicit file name selects the CommonJS build, with which the locales register.
import moment from 'moment/moment.js';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/fr';

import type { Language } from '../domain/entities/fields';

const MOMENT_LOCALES: Record<Language, string> = {
  en: 'en-gb',
  fr: 'fr',
  de: 'de',
};

const DAY_FIRST_PATTERNS = {
  time: 'HH:mm',
  monthYear: 'MMMM YYYY',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  shortDayMonthTime: 'D MMM HH:mm',
  weekdayDayMonth: 'dddd D MMMM',
  shortWeekdayDate: 'ddd D MMM YYYY',
  shortWeekdayTime: 'ddd D MMM, HH:mm',
  shortWeekdayDateTime: 'ddd D MMM YYYY, HH:mm',
  date: 'D MMMM YYYY',
  shortDate: 'D MMM YYYY',
  dateTime: 'D MMMM YYYY, HH:mm',
  shortDateTime: 'D MMM YYYY, HH:mm',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const FRENCH_PATTERNS: Record<DateStyle, string> = {
  ...DAY_FIRST_PATTERNS,
  shortDayMonthTime: 'D MMM [à] HH:mm',
  dateTime: 'D MMMM YYYY [à] HH:mm',
};

/** French writes `1er` for the first of a month, and German puts a full stop after each day. */
const DAY_TOKENS: Record<Language, string> = { en: 'D', fr: 'Do', de: 'D.' };

export interface DateContext {
  language: Language;
  utcOffsetMinutes: number;
}

/** A report or addendum is its own `context`, so its times display where it was made. */
export function formatTimestamp(
  timestamp: string,
  style: DateStyle,
  { language, utcOffsetMinutes }: DateContext,
): string {
  const patterns = language === 'fr' ? FRENCH_PATTERNS : DAY_FIRST_PATTERNS;
  return moment
    .utc(timestamp)
    .add(utcOffsetMinutes, 'minutes')
    .locale(MOMENT_LOCALES[language])
    .format(patterns[style].replace('D', DAY_TOKENS[language]));
}

/** Formats a `YYYY-MM-DD` date, which has no time zone. */
export function formatCalendarDate(
  date: string,
  style: DateStyle,
  language: Language,
): string {
  return formatTimestamp(date, style, { language, utcOffsetMinutes: 0 });
}

/** `+02:00` or `-07:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const duration = moment.utc(0).add(Math.abs(utcOffsetMinutes), 'minutes');
  return sign + duration.format('HH:mm');
}

import { getTranslator, resolveLanguage } from '../../src/i18n';
import {
  formatCalendarDate,
  formatTimestamp,
  formatUtcOffset,
} from '../../src/i18n/dateFormat';
import { findHandoverHint, translateZoneName } from '../../src/i18n/domainText';
import {
  formatEighthsDifference,
  formatMoney,
} from '../../src/i18n/numberFormat';

it.each([
  ['en', '5 June 2027, 10:04'],
  ['fr', '5 juin 2027 à 10:04'],
  ['de', '5. Juni 2027, 10:04'],
] as const)(
  'formats a time in %s at the given UTC offset',
  (language, expected) => {
    const context = { language, utcOffsetMinutes: 120 };

    expect(
      formatTimestamp('2027-06-05T08:04:00.000Z', 'dateTime', context),
    ).toBe(expected);
  },
);

it.each([
  ['en', '€1,500.00'],
  ['fr', '1\u202f500,00\u00a0€'],
  ['de', '1.500,00\u00a0€'],
] as const)('formats money in %s', (language, expected) => {
  expect(formatMoney(150_000, 'EUR', language)).toBe(expected);
});

it.each([
  [345, '+05:45'],
  [-420, '-07:00'],
])('formats the UTC offset %i', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

it.each([
  [-3, '−3/8'],
  [1, '+1/8'],
  [0, '±0'],
])('formats a fuel difference of %i eighths', (eighths, expected) => {
  expect(formatEighthsDifference(eighths)).toBe(expected);
});

it.each([
  ['fr-CH', 'fr'],
  ['de_AT', 'de'],
  ['nl-NL', 'en'],
])('resolves the locale %s', (locale, expected) => {
  expect(resolveLanguage(locale)).toBe(expected);
});

it('translates a default zone name', () => {
  expect(translateZoneName('Arrière', 'de')).toBe('Heck');
});

it('keeps a zone name that the user typed', () => {
  expect(translateZoneName('Awning', 'de')).toBe('Awning');
});

it('writes the first of a month as an ordinal in French', () => {
  expect(formatCalendarDate('2027-02-01', 'date', 'fr')).toBe(
    '1er février 2027',
  );
});

it.each([
  ['en', 'Pick-up'],
  ['fr', undefined],
] as const)('in %s has the check-in hint %s', (language, expectedHint) => {
  expect(findHandoverHint('checkin', getTranslator(language))).toBe(
    expectedHint,
  );
});

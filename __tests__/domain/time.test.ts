import { countRentalDays } from '../../src/domain/settlement';
import { fromWallTime } from '../../src/domain/time';

const SUMMER_TIME_START_MS = Date.parse('2027-03-28T01:00:00.000Z');

function getParisOffsetMinutes(timeMs) {
  return timeMs < SUMMER_TIME_START_MS ? 60 : 120;
}

it.each([
  ['01:30', '2027-03-28T00:30:00.000Z'],
  ['03:30', '2027-03-28T01:30:00.000Z'],
])('converts %s on the day that summer time starts', (time, expected) => {
  expect(
    fromWallTime({ date: '2027-03-28', time }, getParisOffsetMinutes),
  ).toBe(expected);
});

it.each([
  ['two hours', '2027-10-28T10:00:00.000Z', 1],
  ['five days across the end of summer time', '2027-11-02T09:00:00.000Z', 5],
  ['five days and two hours', '2027-11-02T10:00:00.000Z', 6],
])('counts the rental days of %s', (_name, endAt, expectedDayCount) => {
  expect(countRentalDays({ startAt: '2027-10-28T08:00:00.000Z', endAt })).toBe(
    expectedDayCount,
  );
});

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

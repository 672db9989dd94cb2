import { countRentalDays } from '../../src/domain/settlement';

it.each([
  ['two hours', '2027-10-28T10:00:00.000Z', 1],
  ['five days across the end of summer time', '2027-11-02T09:00:00.000Z', 5],
  ['five days and two hours', '2027-11-02T10:00:00.000Z', 6],
])('counts the rental days of %s', (_name, endAt, expectedDayCount) => {
  expect(countRentalDays({ startAt: '2027-10-28T08:00:00.000Z', endAt })).toBe(
    expectedDayCount,
  );
});

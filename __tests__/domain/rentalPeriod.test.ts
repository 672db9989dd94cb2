import { createDefaultPeriod, movePeriod } from '../../src/domain/rentalPeriod';

const WINTER_TIME_START_MS = Date.parse('2027-10-31T01:00:00.000Z');

function getParisOffsetMinutes(timeMs: number) {
  return timeMs < WINTER_TIME_START_MS ? 120 : 60;
}

it('proposes one week from the next quarter of an hour', () => {
  const nowMs = Date.parse('2027-06-05T08:04:10.000Z');

  expect(createDefaultPeriod(nowMs, getParisOffsetMinutes)).toEqual({
    startAt: '2027-06-05T08:15:00.000Z',
    endAt: '2027-06-12T08:15:00.000Z',
  });
});

it('keeps the local time of day when a period moves across a daylight-saving change', () => {
  const period = {
    startAt: '2027-06-05T08:00:00.000Z',
    endAt: '2027-06-08T08:00:00.000Z',
  };

  const { endAt } = movePeriod(
    period,
    '2027-10-30T08:00:00.000Z',
    getParisOffsetMinutes,
  );

  expect(endAt).toBe('2027-11-02T09:00:00.000Z');
});

import { parseRetryAfterMs } from '../../src/api/apiError';

const NOW_MS = Date.parse('2027-06-05T08:00:00.000Z');

it.each([
  ['120', 120_000],
  ['Sat, 05 Jun 2027 08:01:00 GMT', 60_000],
  ['Sat, 05 Jun 2027 07:00:00 GMT', 0],
  ['soon', 0],
  [null, 0],
])('reads Retry-After %j as %d ms', (header, expectedMs) => {
  expect(parseRetryAfterMs(header, NOW_MS)).toBe(expectedMs);
});

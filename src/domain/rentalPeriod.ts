import type { Rental } from './entities/rental';
import { countRentalDays } from './settlement';
import {
  DAY_MS,
  fromWallTime,
  MINUTE_MS,
  toTimestamp,
  toWallTime,
} from './time';

type RentalPeriod = Pick<Rental, 'startAt' | 'endAt'>;

type GetUtcOffsetMinutes = (timeMs: number) => number;

const START_INTERVAL_MS = 15 * MINUTE_MS;
const DEFAULT_DAY_COUNT = 7;

/** One week from the next quarter of an hour. */
export function createDefaultPeriod(
  nowMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): RentalPeriod {
  const startAt = toTimestamp(
    Math.ceil(nowMs / START_INTERVAL_MS) * START_INTERVAL_MS,
  );
  return {
    startAt,
    endAt: addLocalDays(startAt, DEFAULT_DAY_COUNT, getUtcOffsetMinutes),
  };
}

/** Moves `period` to `startAt`, and keeps its number of rental days. */
export function movePeriod(
  period: RentalPeriod,
  startAt: string,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): RentalPeriod {
  return {
    startAt,
    endAt: addLocalDays(startAt, countRentalDays(period), getUtcOffsetMinutes),
  };
}

/** Keeps the local time of day across a daylight-saving change. */
function addLocalDays(
  timestamp: string,
  dayCount: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): string {
  const timeMs = Date.parse(timestamp);
  const wallTime = toWallTime(
    toTimestamp(timeMs + dayCount * DAY_MS),
    getUtcOffsetMinutes(timeMs),
  );
  return fromWallTime(wallTime, getUtcOffsetMinutes);
}

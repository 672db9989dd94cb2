export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns the `YYYY-MM-DD` date of `timestamp` at `utcOffsetMinutes`. */
export function toLocalDate(
  timestamp: string,
  utcOffsetMinutes: number,
): string {
  return toWallTime(timestamp, utcOffsetMinutes).date;
}

/** A local date (`YYYY-MM-DD`) and time (`HH:mm`), with no UTC offset. */
export interface WallTime {
  date: string;
  time: string;
}

export function toWallTime(
  timestamp: string,
  utcOffsetMinutes: number,
): WallTime {
  const localTimestamp = toTimestamp(
    Date.parse(timestamp) + utcOffsetMinutes * MINUTE_MS,
  );
  return {
    date: localTimestamp.slice(0, 10),
    time: localTimestamp.slice(11, 16),
  };
}

export function fromWallTime(
  { date, time }: WallTime,
  getUtcOffsetMinutes: (timeMs: number) => number,
): string {
  const wallTimeMs = Date.parse(`${date}T${time}:00.000Z`);
  // The second pass corrects an offset read on the wrong side of a daylight-saving change.
  const estimateMs = wallTimeMs - getUtcOffsetMinutes(wallTimeMs) * MINUTE_MS;
  return toTimestamp(wallTimeMs - getUtcOffsetMinutes(estimateMs) * MINUTE_MS);
}

export const MINUTE_MS = 60_000;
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
  const localTimeMs = Date.parse(timestamp) + utcOffsetMinutes * MINUTE_MS;
  return toTimestamp(localTimeMs).slice(0, 10);
}

import { MINUTE_MS, toTimestamp } from '../../domain/time';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useDeviceTime } from './useDeviceTime';

/** Returns today's `YYYY-MM-DD` date on this device. It changes at midnight. */
export function useToday(): string {
  const { toDeviceWallTime } = useDeviceTime();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  return toDeviceWallTime(toTimestamp(timeMs)).date;
}

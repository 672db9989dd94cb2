import { useMemo } from 'react';

import {
  fromWallTime,
  toTimestamp,
  toWallTime,
  type WallTime,
} from '../../domain/time';
import { formatTimestamp, type DateStyle } from '../../i18n/dateFormat';
import { useAdapters } from '../contexts';
import { useLanguage } from './useLanguage';

interface DeviceTime {
  getNow(): string;
  formatTime(timestamp: string, style: DateStyle): string;
  toDeviceWallTime(timestamp: string): WallTime;
  fromDeviceWallTime(wallTime: WallTime): string;
}

/** Times in this phone's time zone. A report's times use its own offset instead. */
export function useDeviceTime(): DeviceTime {
  const { clock } = useAdapters();
  const language = useLanguage();

  return useMemo(() => {
    const getOffsetMinutes = (timestamp: string) =>
      clock.getUtcOffsetMinutes(Date.parse(timestamp));
    return {
      getNow: () => toTimestamp(clock.getTimeMs()),
      formatTime: (timestamp, style) =>
        formatTimestamp(timestamp, style, {
          language,
          utcOffsetMinutes: getOffsetMinutes(timestamp),
        }),
      toDeviceWallTime: timestamp =>
        toWallTime(timestamp, getOffsetMinutes(timestamp)),
      fromDeviceWallTime: wallTime =>
        fromWallTime(wallTime, clock.getUtcOffsetMinutes),
    };
  }, [clock, language]);
}

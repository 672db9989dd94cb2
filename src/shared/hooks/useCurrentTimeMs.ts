import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../../interfaces/Clock';
import { useAdapters } from '../contexts';

/** Returns the device time, updated at each multiple of `intervalMs` and on foreground. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock, device } = useAdapters();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let cancelTimer: Unsubscribe | undefined;

    function updateTime() {
      const nowMs = clock.getTimeMs();
      setTimeMs(nowMs);
      cancelTimer?.();
      cancelTimer = clock.startTimer(
        updateTime,
        intervalMs - (nowMs % intervalMs),
      );
    }

    updateTime();
    // The system suspends timers in the background.
    const unsubscribe = device.subscribeToForeground(updateTime);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, device, intervalMs]);

  return timeMs;
}

import type { Clock } from '../interfaces/Clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Subtracting from zero avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

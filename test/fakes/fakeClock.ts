import type { Clock } from '../../src/interfaces/Clock';

/** Time moves only when a test moves it. It starts on 5 June 2027 at 10:00 +02:00. */
export class FakeClock implements Clock {
  timeMs = Date.parse('2027-06-05T08:00:00.000Z');
  utcOffsetMinutes = 120;
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  getTimeMs = () => this.timeMs;

  getUtcOffsetMinutes = () => this.utcOffsetMinutes;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Moves the time forward and runs the timers that become due. */
  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
    const dueTimers = [...this.timers]
      .filter(timer => timer.dueMs <= this.timeMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  advanceTo(timestamp: string) {
    this.advanceTime(Date.parse(timestamp) - this.timeMs);
  }
}

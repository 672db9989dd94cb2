export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
  /** The device's offset from UTC at `timeMs`; positive east of Greenwich. */
  getUtcOffsetMinutes(timeMs: number): number;
  /** Calls `callback` once after `delayMs`. The result cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

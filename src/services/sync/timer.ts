import type { Clock, Unsubscribe } from '../../interfaces/Clock';

interface Timer {
  /** Replaces the pending call, if there is one. */
  restart(delayMs: number): void;
  cancel(): void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelPendingCall: Unsubscribe | undefined;

  return {
    restart(delayMs) {
      cancelPendingCall?.();
      cancelPendingCall = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelPendingCall?.(),
  };
}

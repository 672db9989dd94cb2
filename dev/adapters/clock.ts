import { systemClock } from '../../src/adapters/systemClock';
import type { Clock } from '../../src/interfaces/Clock';
import { phoneStore } from '../phoneStore';

export const clock: Clock = {
  ...systemClock,
  getTimeMs: () =>
    systemClock.getTimeMs() + phoneStore.getState().clockOffsetMs,
};

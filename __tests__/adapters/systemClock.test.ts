import { systemClock } from '../../src/adapters/systemClock';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reports a positive offset east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);

  expect(systemClock.getUtcOffsetMinutes(0)).toBe(120);
});

it('calls back after the delay', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  systemClock.startTimer(callback, 1_000);

  jest.advanceTimersByTime(1_000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not call back after cancellation', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(callback, 1_000);

  cancelTimer();
  jest.advanceTimersByTime(1_000);

  expect(callback).not.toHaveBeenCalled();
});

import { useRef, useState } from 'react';

import { useErrorToast } from './useErrorToast';

interface Action<Arguments extends unknown[]> {
  runAction: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps a button's `action`: a second call is ignored while one runs, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // A double tap arrives before the render that disables the button.
  const isLocked = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}

import { useState } from 'react';

import { useSaveTracker } from './useSaveTracker';

/**
 * State that shows each edit at once and passes it to `saveValue`. Queries
 * return `storedValue` later, so it replaces the edits only when another
 * writer changed it. A failed save shows an error and keeps the edit.
 */
export function useAutosavedValue<Value extends string | number | null>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const trackSave = useSaveTracker();
  const [pendingEdits, setPendingEdits] = useState<Value[]>([]);
  const [previousStoredValue, setPreviousStoredValue] = useState(storedValue);
  const [runningSaveCount, setRunningSaveCount] = useState(0);

  if (storedValue !== previousStoredValue) {
    const editIndex = pendingEdits.indexOf(storedValue);
    setPreviousStoredValue(storedValue);
    setPendingEdits(editIndex === -1 ? [] : pendingEdits.slice(editIndex + 1));
  } else if (runningSaveCount === 0 && pendingEdits.at(-1) === storedValue) {
    // Edits that cancel each other out may never change `storedValue`.
    setPendingEdits([]);
  }

  function setValue(value: Value): void {
    setPendingEdits(edits => [...edits, value]);
    setRunningSaveCount(count => count + 1);
    trackSave(saveValue(value)).finally(() =>
      setRunningSaveCount(count => count - 1),
    );
  }

  const [latestValue = storedValue] = pendingEdits.slice(-1);
  return [latestValue, setValue];
}

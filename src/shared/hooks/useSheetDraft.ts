import { useState } from 'react';

/** State that returns to `initialValue` each time `visible` becomes true. */
export function useSheetDraft<Value>(initialValue: Value, visible: boolean) {
  const [draft, setDraft] = useState(initialValue);
  const [wasVisible, setWasVisible] = useState(visible);

  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) {
      setDraft(initialValue);
    }
  }

  return [draft, setDraft] as const;
}

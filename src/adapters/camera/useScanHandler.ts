import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 2_000;

/** Reports a code once while it stays in view, although every frame decodes it. */
export function useScanHandler(
  onScan: (value: string) => void,
): (value: string) => void {
  const lastScanTimesRef = useRef(new Map<string, number>());

  return value => {
    const timeMs = Date.now();
    const lastScanTimeMs = lastScanTimesRef.current.get(value) ?? -Infinity;
    lastScanTimesRef.current.set(value, timeMs);
    if (timeMs - lastScanTimeMs >= REPEAT_INTERVAL_MS) {
      onScan(value);
    }
  };
}

import { useState } from 'react';

export interface SheetVisibility {
  visible: boolean;
  /** Sets `visible` to false. It is called for a result too, just before the result callback. */
  onClose: () => void;
}

/**
 * `closeWithResult(callback)` closes the sheet and runs `callback` once, after
 * the dismissal. iOS cannot present another sheet or a modal screen earlier.
 */
export function useSheetResult({ visible, onClose }: SheetVisibility) {
  const [pending, setPending] = useState<{ callback: () => void } | null>(null);

  function closeWithResult(callback: () => void) {
    setPending(current => current ?? { callback });
  }

  function reportResult() {
    if (pending) {
      setPending(null);
      onClose();
      pending.callback();
    }
  }

  return {
    closeWithResult,
    sheetProps: {
      visible: visible && !pending,
      onClose,
      onClosed: reportResult,
    },
  };
}

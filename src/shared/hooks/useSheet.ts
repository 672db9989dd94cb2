import { useState } from 'react';

import type { SheetVisibility } from './useSheetResult';

interface SheetState {
  openSheet: () => void;
  sheetProps: SheetVisibility;
}

/** The visibility of a sheet that one control opens. */
export function useSheet(): SheetState {
  const [visible, setVisible] = useState(false);
  return {
    openSheet: () => setVisible(true),
    sheetProps: { visible, onClose: () => setVisible(false) },
  };
}

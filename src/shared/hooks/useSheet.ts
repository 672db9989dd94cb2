import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { SheetVisibility } from './useSheetResult';

interface SheetState {
  openSheet: () => void;
  sheetProps: SheetVisibility;
}

/** The visibility of a sheet that one control opens. */
export function useSheet(): SheetState {
  const [visible, setVisible] = useState(false);
  function openSheet(): void {
    // A sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    setVisible(true);
  }

  return {
    openSheet,
    sheetProps: { visible, onClose: () => setVisible(false) },
  };
}

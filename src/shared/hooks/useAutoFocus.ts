import { createContext, useContext, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Whether the enclosing sheet has finished its enter animation. Null outside a sheet. */
export const SheetEnteredContext = createContext<boolean | null>(null);

/**
 * Returns the native `autoFocus` prop. In a sheet, it focuses `inputRef` after the enter
 * animation instead: Android shows no keyboard for a `Modal` whose window has no focus yet.
 */
export function useAutoFocus(
  inputRef: RefObject<TextInput | null>,
  autoFocus = false,
): boolean {
  const hasSheetEntered = useContext(SheetEnteredContext);

  useEffect(() => {
    if (autoFocus && hasSheetEntered) {
      inputRef.current?.focus();
    }
  }, [autoFocus, hasSheetEntered, inputRef]);

  return autoFocus && hasSheetEntered === null;
}

import { useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { FocusedFieldContext } from '../components/FieldScrollView';

/** Returns the ref of a view that the nearest `FieldScrollView` reveals on focus and when `height` changes. */
export function useRevealedField(
  isFocused: boolean,
  height: number,
): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const revealField = useContext(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused || !revealField) {
      return;
    }
    revealField(fieldRef.current);
    return () => revealField(null);
  }, [isFocused, height, revealField]);

  return fieldRef;
}

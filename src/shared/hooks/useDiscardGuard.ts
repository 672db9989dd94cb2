import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts leaving the screen while `isDirty`. Render `<DiscardSheet
 * {...discardSheetProps} />`, and call `allowLeaving()` after a successful save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardChanges() {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    discardSheetProps: {
      visible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
    },
  };
}

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts leaving the screen while `isActive`. Pass `guardSheetProps` to a sheet
 * such as `DiscardSheet`. `allowLeaving()` skips the sheet, as after a successful save.
 */
export function useLeaveGuard(isActive: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isActive, ({ data }) => {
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

  function leaveScreen() {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    guardSheetProps: {
      visible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: leaveScreen,
    },
  };
}

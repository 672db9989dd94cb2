import { useMemo } from 'react';
import { Animated, PanResponder, useAnimatedValue } from 'react-native';

const DRAG_START_DISTANCE = 6;
const CLOSE_DISTANCE = 80;
const RETURN_DURATION_MS = 180;

/** Follows a downward drag, and calls `onClose` when it ends beyond `CLOSE_DISTANCE`. */
export function useSheetDrag(onClose: () => void) {
  const dragOffset = useAnimatedValue(0);

  const { panHandlers } = useMemo(() => {
    function resetOffset() {
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: RETURN_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) =>
        dragOffset.setValue(Math.max(0, dy - DRAG_START_DISTANCE)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_event, { dy }) => {
        resetOffset();
        if (dy > CLOSE_DISTANCE) {
          onClose();
        }
      },
    });
  }, [dragOffset, onClose]);

  return { dragOffset, panHandlers };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing, Platform, useAnimatedValue } from 'react-native';

import { useReducedMotion } from '../theme/ReducedMotionProvider';

const ENTER = { toValue: 1, duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT = { toValue: 0, duration: 180, easing: Easing.in(Easing.quad) };

/**
 * Keeps a `Modal` presented until its exit animation ends, and calls `onClosed`
 * after the native dismissal. `progress` is 0 when closed and 1 when open.
 */
export function useSheetTransition(visible: boolean, onClosed?: () => void) {
  const progress = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();
  const [isPresented, setIsPresented] = useState(false);
  const [hasEntered, setHasEntered] = useState(false);
  const isOpen = visible || isPresented;
  const wasOpen = useRef(false);
  // iOS dismisses asynchronously and then emits `onDismiss`. Android emits no such event.
  const expectsDismissEvent = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    const transition = visible ? ENTER : EXIT;
    const duration = isMotionReduced ? 0 : transition.duration;
    Animated.timing(progress, {
      ...transition,
      duration,
      useNativeDriver: true,
    }).start(({ finished }) => {
      if (finished) {
        setHasEntered(visible);
        setIsPresented(visible);
      }
    });
  }, [visible, isPresented, isMotionReduced, progress]);

  useEffect(() => {
    if (wasOpen.current && !isOpen && !expectsDismissEvent.current) {
      notifyClosed();
    }
    wasOpen.current = isOpen;
  }, [isOpen]);

  function handleShow() {
    expectsDismissEvent.current = Platform.OS === 'ios';
    setIsPresented(true);
  }

  function handleDismiss() {
    if (expectsDismissEvent.current) {
      expectsDismissEvent.current = false;
      onClosed?.();
    }
  }

  return {
    progress,
    hasEntered,
    modalProps: {
      visible: isOpen,
      onShow: handleShow,
      onDismiss: handleDismiss,
    },
  };
}

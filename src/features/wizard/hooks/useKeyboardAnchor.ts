import { useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

/** Scrolls one child of a scroll view to the top when the keyboard opens, so the footer cannot cover it. */
export function useKeyboardAnchor() {
  const scrollRef = useRef<ScrollView>(null);
  const anchorY = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: anchorY.current }),
    );
    return () => subscription.remove();
  }, []);

  function onAnchorLayout(event: LayoutChangeEvent): void {
    anchorY.current = event.nativeEvent.layout.y;
  }

  return { scrollRef, onAnchorLayout };
}

import { createContext, useCallback, useRef, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for one line of the field's hint or error. */
const FIELD_MARGIN = 36;

/** A field passes its view while it has the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

interface FieldScrollViewProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll'
> {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps the focused field visible when the keyboard shortens the view. iOS does not for a multiline input. */
export function FieldScrollView({ ref, ...scrollProps }: FieldScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: Infinity });

  const revealField = useCallback(
    (field: View | null) => {
      focusedField.current = field;
      const container = scrollRef.current?.getNativeScrollRef();
      if (!field || !container) {
        return;
      }
      field.measureLayout(container, (_x, top, _width, height) => {
        const bottom = top + height + FIELD_MARGIN;
        const minOffsetY = bottom - viewport.current.height;
        if (viewport.current.offsetY < minOffsetY) {
          scrollRef.current?.scrollTo({ y: minOffsetY });
        }
      });
    },
    [scrollRef],
  );

  return (
    <FocusedFieldContext value={revealField}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.offsetY = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          revealField(focusedField.current);
        }}
      />
    </FocusedFieldContext>
  );
}

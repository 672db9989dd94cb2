import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetEnteredContext } from '../hooks/useAutoFocus';
import { useSheetDrag } from '../hooks/useSheetDrag';
import type { SheetVisibility } from '../hooks/useSheetResult';
import { useSheetTransition } from '../hooks/useSheetTransition';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { SheetContent, type SheetSlots } from './SheetContent';
import { ToastHost } from './ToastHost';

interface SheetProps extends SheetVisibility, SheetSlots {
  /** Called after the dismissal, when it is safe to navigate or to open another sheet. */
  onClosed?: () => void;
}

/** Render it inside the screen that owns it: iOS presents it from that screen's controller. */
export function Sheet({ visible, onClose, onClosed, ...slots }: SheetProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress, hasEntered, modalProps } = useSheetTransition(
    visible,
    onClosed,
  );
  const { dragOffset, panHandlers } = useSheetDrag(onClose);
  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  const transform = [{ translateY: Animated.add(slideOffset, dragOffset) }];

  return (
    <Modal
      {...modalProps}
      aria-label={slots.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => onClose()}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { opacity: progress }]}
      >
        <Pressable
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View style={styles.toast}>
          <ToastHost />
        </View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            slots.fullHeight && styles.fullHeight,
            !visible && styles.closing,
            { paddingBottom: insets.bottom, transform },
          ]}
        >
          <SheetEnteredContext value={hasEntered}>
            <SheetContent
              {...slots}
              isClosing={!visible}
              onClose={onClose}
              panHandlers={panHandlers}
            />
          </SheetEnteredContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    scrim: { flex: 1, backgroundColor: color.scrim },
    container: {
      pointerEvents: 'box-none',
      flex: 1,
      justifyContent: 'flex-end',
    },
    toast: {
      pointerEvents: 'none',
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.sm,
    },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: color.surface,
    },
    fullHeight: { flex: 1 },
    closing: { pointerEvents: 'none' },
  });
}

import type { ReactNode, RefObject } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useScrollProps } from '../hooks/useScrollProps';
import type { Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { FieldScrollView } from './FieldScrollView';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  header?: ReactNode;
  /**
   * `scroll` adds gutters and gaps, and `form` wider gaps. `fixed` adds neither,
   * for a camera or for a list that spreads `useScrollProps()`.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** The bar with the primary action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Assumes that it starts at the top of the window: present modal routes as `fullScreenModal`. */
export function Screen({
  header,
  layout = 'scroll',
  footer,
  floatingButton,
  scrollRef,
  children,
}: ScreenProps) {
  const { isDark, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsScreenFocused();
  const scrollProps = useScrollProps({
    hasFloatingButton: !!floatingButton,
    gap: layout === 'form' ? spacing.lg : spacing.md,
  });
  // The footer's own padding counts towards the inset. The keyboard covers the rest.
  const spacerHeight = Math.max(0, bottomInset - (footer ? spacing.md : 0));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-spacerHeight}
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {header}
      <View style={styles.body}>
        {layout === 'fixed' ? (
          children
        ) : (
          <FieldScrollView ref={scrollRef} {...scrollProps}>
            {children}
          </FieldScrollView>
        )}
        <View style={styles.overlay}>
          {isFocused && <ToastHost />}
          {floatingButton}
        </View>
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
      <View
        style={[!!footer && styles.footerSpacer, { height: spacerHeight }]}
      />
    </KeyboardAvoidingView>
  );
}

function createStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: color.background },
    body: { flex: 1 },
    overlay: {
      pointerEvents: 'box-none',
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      bottom: spacing.lg,
      alignItems: 'flex-end',
      gap: spacing.md,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: color.outline,
      backgroundColor: color.surface,
    },
    footerSpacer: { backgroundColor: color.surface },
  });
}

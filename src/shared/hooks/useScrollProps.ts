import type { ScrollViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface ScrollOptions {
  hasFloatingButton?: boolean;
  /** The space between children. */
  gap?: number;
}

/** Returns the gutters and keyboard behaviour of a scroll view or list that fills a screen or sheet. */
export function useScrollProps({
  hasFloatingButton = false,
  gap = 0,
}: ScrollOptions = {}) {
  const { size, spacing } = useTheme();

  return {
    keyboardShouldPersistTaps: 'handled',
    // A hardware keyboard can only scroll a region that takes focus.
    tabIndex: 0,
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingHorizontal: spacing.gutter,
      paddingBottom: hasFloatingButton ? size.button + spacing.xxl : spacing.lg,
    },
  } satisfies ScrollViewProps;
}

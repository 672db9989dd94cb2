import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the insets of a phone of the window's size, since a browser reports none. */
export function SafeArea({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets =
    height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

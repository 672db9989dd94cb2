import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True when a small phone or a large text size leaves room for few characters on a line. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

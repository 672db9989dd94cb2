import type { ViewStyle } from 'react-native';

/** Shows the screen's themed background through a native view that is opaque by default. */
export const TRANSPARENT_STYLE: ViewStyle = { backgroundColor: 'transparent' };

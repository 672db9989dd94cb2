import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size, Viewport } from '../../../domain/imageViewport';

/** Pass `onLayout` to the view in which an image of `imageSize` is letterboxed. */
export function useViewport(imageSize: Size): {
  viewport: Viewport;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  return {
    viewport: { viewSize, imageSize },
    onLayout: event => setViewSize(event.nativeEvent.layout),
  };
}

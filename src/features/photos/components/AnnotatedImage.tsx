import { memo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Annotation } from '../../../domain/entities/photo';
import type { Size } from '../../../domain/imageViewport';
import { AnnotationOverlay } from '../../../shared/media/AnnotationOverlay';

interface AnnotatedImageProps {
  uri: string;
  imageSize: Size;
  annotations: Annotation[];
  /** Rendered between the image and the annotations. */
  children?: ReactNode;
}

/** Fills its parent. Memoised because the canvas renders for every touch move. */
export const AnnotatedImage = memo(ImageLayers);

function ImageLayers({ uri, children, ...overlayProps }: AnnotatedImageProps) {
  return (
    <>
      <Image
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {children}
      <AnnotationOverlay {...overlayProps} resizeMode="contain" />
    </>
  );
}

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildAnnotationPaths } from '../../domain/annotationPaths';
import type { Annotation } from '../../domain/entities/photo';
import type { ImageSize } from '../../interfaces/ImageProcessor';

interface AnnotationOverlayProps {
  annotations: Annotation[];
  imageSize: ImageSize;
  /** The `resizeMode` of the image underneath. */
  resizeMode: 'cover' | 'contain';
}

export function AnnotationOverlay({
  annotations,
  imageSize,
  resizeMode,
}: AnnotationOverlayProps) {
  if (annotations.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
        preserveAspectRatio={
          resizeMode === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'
        }
      >
        {buildAnnotationPaths(annotations, imageSize).map(
          ({ d, color, strokeWidth }, index) => (
            <Path
              key={index}
              d={d}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});

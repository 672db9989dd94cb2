import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { previewStroke, type Brush } from '../../../domain/annotationStroke';
import type { Annotation, Point } from '../../../domain/entities/photo';
import { getFittedSize, type Size } from '../../../domain/imageViewport';
import { AnnotationOverlay } from '../../../shared/media/AnnotationOverlay';
import { useStrokeGesture } from '../hooks/useStrokeGesture';
import { useViewport } from '../hooks/useViewport';
import { AnnotatedImage } from './AnnotatedImage';
import { PhotoCaption } from './PhotoCaption';

interface AnnotationCanvasProps {
  uri: string;
  imageSize: Size;
  annotations: Annotation[];
  brush: Brush;
  onStrokeEnd: (points: Point[]) => void;
}

/** Holds the unfinished stroke itself, so that drawing renders nothing outside it. */
export function AnnotationCanvas({
  brush,
  onStrokeEnd,
  ...imageProps
}: AnnotationCanvasProps) {
  const { t } = useTranslation();
  const { imageSize, annotations } = imageProps;
  const { viewport, onLayout } = useViewport(imageSize);
  const { points, responderHandlers } = useStrokeGesture(viewport, onStrokeEnd);
  const isDrawing = points.length > 0;

  return (
    <View
      {...responderHandlers}
      accessible
      role="img"
      aria-label={t('photos.photoLabel', { count: annotations.length })}
      onLayout={onLayout}
      style={styles.canvas}
    >
      <View style={getFittedSize(viewport)}>
        <AnnotatedImage {...imageProps} />
        {isDrawing && (
          <AnnotationOverlay
            annotations={[previewStroke(brush, points)]}
            imageSize={imageSize}
            resizeMode="contain"
          />
        )}
      </View>
      {annotations.length === 0 && !isDrawing && (
        <PhotoCaption text={t(`photos.annotation.hint.${brush.tool}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    pointerEvents: 'box-only',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

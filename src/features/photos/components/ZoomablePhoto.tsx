import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import type { Annotation, Photo } from '../../../domain/entities/photo';
import { getFittedSize } from '../../../domain/imageViewport';
import { IconButton } from '../../../shared/components/IconButton';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { useViewerGestures } from '../hooks/useViewerGestures';
import { useViewport } from '../hooks/useViewport';
import { useZoom } from '../hooks/useZoom';
import { AnnotatedImage } from './AnnotatedImage';
import { OriginalImage } from './OriginalImage';

interface ZoomablePhotoProps {
  photo: Photo;
  uri: string;
  annotations: Annotation[];
  onSwipe: (indexOffset: number) => void;
}

export function ZoomablePhoto({
  photo,
  uri,
  annotations,
  onSwipe,
}: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { viewport, onLayout } = useViewport(photo);
  const zoom = useZoom(viewport);
  const panHandlers = useViewerGestures({
    onMove: zoom.followTouches,
    onDoubleTap: zoom.toggleZoom,
    onSwipe(indexOffset) {
      if (!zoom.isZoomed) {
        onSwipe(indexOffset);
      }
    },
  });

  return (
    <>
      <View
        {...panHandlers}
        accessible
        role="img"
        aria-label={t('photos.photoLabel', { count: annotations.length })}
        onLayout={onLayout}
        style={styles.viewport}
      >
        <Animated.View
          style={[getFittedSize(viewport), { transform: zoom.transform }]}
        >
          <AnnotatedImage uri={uri} imageSize={photo} annotations={annotations}>
            {zoom.isZoomed && <OriginalImage photo={photo} />}
          </AnnotatedImage>
        </Animated.View>
      </View>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="magnify-minus-outline"
          accessibilityLabel={t('photos.viewer.zoomOut')}
          disabled={!zoom.isZoomed}
          onPress={zoom.zoomOut}
        />
        <IconButton
          icon="magnify-plus-outline"
          accessibilityLabel={t('photos.viewer.zoomIn')}
          disabled={zoom.isAtMaxScale}
          onPress={zoom.zoomIn}
        />
      </View>
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    viewport: {
      pointerEvents: 'box-only',
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // At the top, because the stamp occupies a bottom corner.
    zoomButtons: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.gutter,
      flexDirection: 'row',
      gap: spacing.sm,
    },
  });
}

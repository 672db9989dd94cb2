import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { Photo } from '../../../../domain/entities/photo';
import { useAdapters } from '../../../../shared/contexts';
import { usePhotoUri } from '../../../../shared/media/useMediaUri';

interface PhotoOverlayProps {
  photo: Photo;
  plate: string;
}

/** A translucent `photo` over the preview. It is rotated if the phone was rotated to take it. */
export function PhotoOverlay({ photo, plate }: PhotoOverlayProps) {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const { data: uri } = usePhotoUri(photo, plate, 'stamped');
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const photoOrientation =
    photo.width > photo.height ? 'landscape' : 'portrait';
  const imageStyle =
    photoOrientation !== camera.frameOrientation
      ? {
          width: frame.height,
          height: frame.width,
          transform: [{ rotate: '90deg' }],
        }
      : { width: frame.width, height: frame.height };

  return (
    <View
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {!!uri && (
        <Image
          aria-label={t('wizard.camera.overlay')}
          source={{ uri }}
          resizeMode="contain"
          style={imageStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.45,
  },
});

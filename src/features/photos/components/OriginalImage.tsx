import { Image, StyleSheet, View } from 'react-native';

import type { Photo } from '../../../domain/entities/photo';
import { useMediaUri } from '../../../shared/media/useMediaUri';

/** An image is decoded at its layout size, so it is laid out larger and scaled down. */
const OVERSAMPLING_FACTOR = 3;

/** Fills its parent once loaded. Until then, or after a failure, the copy underneath shows. */
export function OriginalImage({ photo }: { photo: Photo }) {
  const { data: uri } = useMediaUri(photo);

  if (!uri) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: {
    width: `${OVERSAMPLING_FACTOR * 100}%`,
    height: `${OVERSAMPLING_FACTOR * 100}%`,
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  },
});

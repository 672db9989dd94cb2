import type * as ImagePicker from 'react-native-image-picker';

import type { Gallery } from '../interfaces/Gallery';
import { toFilePath } from './fileUrl';
import type { OperatingSystem } from './operatingSystem';

const MAX_EDGE_PX = 4096;
// Below 1, the picker encodes every image again, and a WebP loses its transparency.
// Only iOS needs that to convert HEIC.
const QUALITY_BY_SYSTEM = { android: 1, ios: 0.9 } as const;

export function createGallery(
  launchImageLibrary: typeof ImagePicker.launchImageLibrary,
  operatingSystem: OperatingSystem,
): Gallery {
  return {
    async pickImages(maxCount) {
      const {
        assets = [],
        errorCode,
        errorMessage,
      } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Without these four options, iOS can return HEIC bytes labelled as JPEG.
        assetRepresentationMode: 'compatible',
        maxWidth: MAX_EDGE_PX,
        maxHeight: MAX_EDGE_PX,
        quality: QUALITY_BY_SYSTEM[operatingSystem],
      });
      if (errorCode) {
        throw new Error(`image picker failed: ${errorMessage ?? errorCode}`);
      }
      return assets.map(getAssetPath);
    },
  };
}

function getAssetPath({ uri }: ImagePicker.Asset): string {
  if (!uri) {
    throw new Error('image picker returned an asset without a uri');
  }
  return toFilePath(uri);
}

import type * as ImagePicker from 'react-native-image-picker';

import type { Gallery } from '../interfaces/Gallery';
import { toFilePath } from './fileUrl';

const MAX_EDGE_PX = 4096;

export function createGallery(
  launchImageLibrary: typeof ImagePicker.launchImageLibrary,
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
        quality: 0.9,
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

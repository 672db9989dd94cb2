import type * as VisionCamera from 'react-native-vision-camera';

export type CameraLibrary = Pick<
  typeof VisionCamera,
  | 'Camera'
  | 'CommonResolutions'
  | 'VisionCamera'
  | 'isScannedCode'
  | 'useObjectOutput'
  | 'usePhotoOutput'
>;

import { useImperativeHandle, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '../../interfaces/Camera';
import { applyTimeout } from '../applyTimeout';
import type { CameraLibrary } from './CameraLibrary';
import { useViewfinder } from './useViewfinder';

const CAPTURE_TIMEOUT_MS = 15_000;

export function createCameraView({
  Camera,
  CommonResolutions,
  usePhotoOutput,
}: CameraLibrary): ComponentType<CameraViewProps> {
  return function CameraView({
    ref,
    accessibilityLabel,
    ...viewfinderProps
  }: CameraViewProps) {
    const { cameraProps } = useViewfinder(viewfinderProps);
    // The defaults are 12 MP and, on iOS, HEIC, which Skia cannot decode.
    const photoOutput = usePhotoOutput({
      containerFormat: 'jpeg',
      targetResolution: CommonResolutions.QHD_4_3,
    });

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const { filePath } = await applyTimeout(
          photoOutput.capturePhotoToFile({}, {}),
          CAPTURE_TIMEOUT_MS,
          'capturePhoto',
        );
        return filePath;
      },
    }));

    return (
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      >
        <Camera
          {...cameraProps}
          outputs={[photoOutput]}
          // Shows the whole frame, so that an overlaid check-in photo lines up.
          resizeMode="contain"
          enableNativeZoomGesture
        />
      </View>
    );
  };
}

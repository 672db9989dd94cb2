import { useEffect, useImperativeHandle, type Ref } from 'react';

type Props = Record<string, unknown>;

interface FakeVisionCameraOptions {
  hasTorch?: boolean;
  capturePhotoToFile?: () => Promise<{ filePath: string }>;
  takeSnapshot?: () => Promise<unknown>;
}

/** The part of react-native-vision-camera that the adapter uses. `state` records its input. */
export function createFakeVisionCamera({
  hasTorch = true,
  capturePhotoToFile = async () => ({ filePath: '/tmp/photo.jpg' }),
  takeSnapshot,
}: FakeVisionCameraOptions = {}) {
  const torchModes: string[] = [];
  const state = {
    cameraProps: {},
    outputOptions: {},
    torchModes,
    hasBoundSession: false,
  };
  const handle = {
    preview: { takeSnapshot },
    controller: {
      device: { hasTorch },
      setTorchMode: async (mode: string) => torchModes.push(mode),
    },
  };

  function Camera({ ref, ...props }: Props & { ref: Ref<typeof handle> }) {
    state.cameraProps = props;
    useImperativeHandle(ref, () => handle);
    // As on Android, closing one session unbinds every session.
    useEffect(() => {
      state.hasBoundSession = true;
      return () => {
        state.hasBoundSession = false;
      };
    }, []);
    return null;
  }

  function useOutput(options: Props) {
    state.outputOptions = options;
    return { capturePhotoToFile };
  }

  const library = {
    Camera,
    CommonResolutions: { QHD_4_3: { width: 1920, height: 2560 } },
    isScannedCode: (object: object) => 'value' in object,
    useObjectOutput: useOutput,
    usePhotoOutput: useOutput,
  };
  return { library, state };
}

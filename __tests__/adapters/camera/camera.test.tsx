import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createCamera } from '../../../src/adapters/camera/camera';
import { createFakeVisionCamera } from '../../../test/fakes/fakeVisionCamera';

function renderCameraView({ hasTorch, capturePhotoToFile, ...props } = {}) {
  const { library, state } = createFakeVisionCamera({
    hasTorch,
    capturePhotoToFile,
  });
  const { CameraView } = createCamera(library, 'android');
  render(<CameraView isActive onReady={() => {}} {...props} />);
  return state;
}

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['not-determined', 'undetermined'],
  ])(
    'translates the status %s to %s',
    async (cameraPermissionStatus, expectedPermission) => {
      const camera = createCamera(
        { VisionCamera: { cameraPermissionStatus } },
        'ios',
      );

      expect(await camera.getPermission()).toBe(expectedPermission);
    },
  );

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])(
    'translates the request result %s to %s',
    async (isGranted, expectedPermission) => {
      const camera = createCamera(
        { VisionCamera: { requestCameraPermission: async () => isGranted } },
        'android',
      );

      expect(await camera.requestPermission()).toBe(expectedPermission);
    },
  );
});

describe('CameraView', () => {
  it('captures JPEG instead of the HEIC default of iOS', () => {
    expect(renderCameraView().outputOptions.containerFormat).toBe('jpeg');
  });

  it('shows the whole frame', () => {
    expect(renderCameraView().cameraProps.resizeMode).toBe('contain');
  });

  it('releases the camera when inactive', () => {
    expect(renderCameraView({ isActive: false }).cameraProps.isActive).toBe(
      false,
    );
  });

  it('resolves a capture to the path of the photo', async () => {
    const ref = createRef();
    renderCameraView({ ref });

    expect(await ref.current.capturePhoto()).toBe('/tmp/photo.jpg');
  });

  it('rejects a capture that never completes', async () => {
    jest.useFakeTimers();
    const ref = createRef();
    renderCameraView({ ref, capturePhotoToFile: () => new Promise(() => {}) });
    const result = ref.current.capturePhoto();

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toThrow('capturePhoto timed out');
  });

  it.each([true, false])(
    'reports hasTorch %s when the session starts',
    hasTorch => {
      const onReady = jest.fn();
      const state = renderCameraView({ hasTorch, onReady });

      act(() => state.cameraProps.onStarted());

      expect(onReady).toHaveBeenCalledWith({ hasTorch });
    },
  );
});

it.each(['CameraView', 'QrScannerView'])(
  'binds the Android camera again after a %s above it unmounts',
  viewName => {
    const { library, state } = createFakeVisionCamera();
    const camera = createCamera(library, 'android');
    const UpperView = camera[viewName];
    const createScreens = hasUpperView => (
      <>
        <camera.CameraView isActive={!hasUpperView} />
        {hasUpperView && <UpperView isActive />}
      </>
    );
    render(createScreens(false));
    screen.rerender(createScreens(true));

    screen.rerender(createScreens(false));

    expect(state.hasBoundSession).toBe(true);
  },
);

describe('the torch', () => {
  it('is not requested before the session starts', () => {
    expect(renderCameraView({ isTorchOn: true }).torchModes).toEqual([]);
  });

  it('is not requested from a camera without one', () => {
    const state = renderCameraView({ isTorchOn: true, hasTorch: false });

    act(() => state.cameraProps.onStarted());

    expect(state.torchModes).toEqual([]);
  });

  it('is not requested by an inactive view when another view starts the camera', () => {
    const state = renderCameraView({ isTorchOn: true, isActive: false });

    act(() => state.cameraProps.onStarted());

    expect(state.torchModes).toEqual([]);
  });

  it('is requested again when the session restarts', () => {
    const state = renderCameraView({ isTorchOn: true });

    act(() => state.cameraProps.onStarted());
    act(() => state.cameraProps.onStopped());
    act(() => state.cameraProps.onStarted());

    expect(state.torchModes).toEqual(['on', 'on']);
  });
});

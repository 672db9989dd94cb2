import { screen } from '@testing-library/react-native';

import type { TestPhone } from './testPhone';

/** Suspends the storing of photos. The result resumes it. */
export function suspendPhotoStorage({ adapters: { fileStore } }: TestPhone) {
  const computeSha256 = fileStore.computeSha256.bind(fileStore);
  let resumeStorage = () => {};
  const resumed = new Promise<void>(resolve => {
    resumeStorage = resolve;
  });
  fileStore.computeSha256 = path => resumed.then(() => computeSha256(path));
  return resumeStorage;
}

/** Suspends the camera before it returns its file. The result resumes it. */
export function suspendCapture(phone: TestPhone) {
  const handle = getViewfinderProps(phone).ref.current;
  const { capturePhoto } = handle;
  let resumeCapture = () => {};
  handle.capturePhoto = () =>
    new Promise(resolve => {
      resumeCapture = () => resolve(capturePhoto());
    });
  return () => resumeCapture();
}

export function getViewfinderProps({ adapters }: TestPhone) {
  return screen.UNSAFE_getByType(adapters.camera.CameraView).props;
}

import { screen } from '@testing-library/react-native';

import { MAX_PHOTO_COUNT } from '../../../src/domain/limits';
import { getViewfinderProps } from '../../../test/cameraScreen';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import { performAction, pressControl } from '../../../test/renderApp';
import { getButton } from '../../../test/screenQueries';
import { addZonePhoto } from '../../../test/scenarios';
import {
  createCheckinDraft,
  openWalkAround,
  readStoredDocument,
} from '../../../test/wizardScreens';

describe('without a camera', () => {
  it('imports from the gallery when permission is denied', async () => {
    const { phone, reportId } = await createCheckinDraft();
    phone.adapters.camera.permission = 'denied';
    phone.adapters.gallery.queuedImages = [
      encodeFakeImage(),
      encodeFakeImage(),
    ];
    await openWalkAround(phone, reportId);

    await pressControl('Choose from gallery');

    expect((await readStoredDocument(phone, reportId)).photos).toMatchObject([
      { captureSource: 'gallery' },
      { captureSource: 'gallery' },
    ]);
  });

  it('starts the camera on return from the settings', async () => {
    const { phone, reportId } = await createCheckinDraft();
    const { camera, device } = phone.adapters;
    camera.permission = 'denied';
    await openWalkAround(phone, reportId);
    await pressControl('Open settings');

    camera.permission = 'granted';
    await performAction(() => device.setForeground(true));

    expect(device.settingsOpenCount).toBe(1);
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('restarts a camera that failed', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    await performAction(() =>
      getViewfinderProps(phone).onError(new Error('camera in use')),
    );
    expect(getButton('Take photo')).toBeDisabled();

    await pressControl('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('refused photos', () => {
  it('blocks capture and names the space needed when storage is full', async () => {
    const { phone, reportId } = await createCheckinDraft();
    phone.adapters.fileStore.freeByteCount = 40_000_000;

    await openWalkAround(phone, reportId);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Free up 60 MB/);
    expect(getButton('Take photo')).toBeDisabled();
  });

  it('allows capture again after storage is freed', async () => {
    const { phone, reportId } = await createCheckinDraft();
    const { device, fileStore } = phone.adapters;
    fileStore.freeByteCount = 0;
    await openWalkAround(phone, reportId);

    fileStore.freeByteCount = 1_000_000_000;
    await performAction(() => device.setForeground(true));

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('names an unreadable image and imports the others', async () => {
    const { phone, reportId } = await createCheckinDraft();
    phone.adapters.gallery.queuedImages = [
      Buffer.from('text'),
      encodeFakeImage(),
    ];
    await openWalkAround(phone, reportId);

    await pressControl('Import from gallery');

    expect(
      screen.getByText(/^Front: photo not added. That image can’t be read/),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  it('blocks capture at the photo limit', async () => {
    const { phone, reportId } = await createCheckinDraft();
    for (let count = 1; count < MAX_PHOTO_COUNT; count += 1) {
      await addZonePhoto(phone, reportId, 'Rear');
    }
    await openWalkAround(phone, reportId);

    await pressControl('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/photo limit/);
    expect(getButton('Import from gallery')).toBeDisabled();
  });
});

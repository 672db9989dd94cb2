import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { MAX_PHOTO_COUNT } from '../../../src/domain/limits';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import {
  closeApp,
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { addZonePhoto, completeReport } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';
import {
  confirmZones,
  createCheckinDraft,
  createCheckoutDraft,
  createRentalPhone,
  findHeading,
  goToStep,
  openWalkAround,
  openWizard,
  readStoredDocument,
} from '../../../test/wizardScreens';

/** Suspends the storing of photos. The result resumes it. */
function suspendPhotoStorage({ adapters: { fileStore } }: TestPhone) {
  const computeSha256 = fileStore.computeSha256.bind(fileStore);
  let resumeStorage = () => {};
  const resumed = new Promise<void>(resolve => {
    resumeStorage = resolve;
  });
  fileStore.computeSha256 = path => resumed.then(() => computeSha256(path));
  return resumeStorage;
}

/** Suspends the camera before it returns its file. The result resumes it. */
function suspendCapture(phone: TestPhone) {
  const handle = getViewfinderProps(phone).ref.current;
  const { capturePhoto } = handle;
  let resumeCapture = () => {};
  handle.capturePhoto = () =>
    new Promise(resolve => {
      resumeCapture = () => resolve(capturePhoto());
    });
  return () => resumeCapture();
}

function getViewfinderProps({ adapters }: TestPhone) {
  return screen.UNSAFE_getByType(adapters.camera.CameraView).props;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('walk-around', () => {
  it('enables "OK, next" only after a photo', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    expect(getButton('OK, next')).toBeDisabled();

    await pressControl('Take photo');

    expect(getButton('OK, next')).toBeEnabled();
  });

  it('names the items that "OK, next" confirms', async () => {
    const { phone, reportId } = await createCheckinDraft();

    await openWalkAround(phone, reportId);

    expect(screen.getByText('2 × Ramps')).toBeOnTheScreen();
  });

  it('mounts one camera from the first zone to the last, also across details', async () => {
    const { phone, reportId } = await createCheckinDraft();
    const { CameraView } = phone.adapters.camera;
    const phases: string[] = [];
    phone.adapters.camera.CameraView = props => (
      <Profiler id="camera" onRender={(_id, phase) => phases.push(phase)}>
        <CameraView {...props} />
      </Profiler>
    );
    await openWalkAround(phone, reportId);

    await pressControl('Damage');
    await pressControl('Next: Left side');
    await confirmZones(7);

    expect(await findHeading('Review')).toBeOnTheScreen();
    expect(phases.filter(phase => phase === 'mount')).toHaveLength(1);
  });

  it('labels the viewfinder with the current zone', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);

    await goToStep('Roof');

    expect(getViewfinderProps(phone).accessibilityLabel).toBe('Roof');
  });

  it('stores a slow photo in the zone where the shutter was pressed', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    const resumeStorage = suspendPhotoStorage(phone);

    await confirmZones(1);
    await findHeading('Left side');
    await performAction(resumeStorage);

    const { photos, zoneEntries } = await readStoredDocument(phone, reportId);
    expect(photos).toMatchObject([{ zoneEntryId: zoneEntries[0]!.id }]);
  });

  it('opens Review only when the last photo is stored', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    await goToStep('Tyres');
    const resumeStorage = suspendPhotoStorage(phone);
    await confirmZones(1);
    expect(screen.queryByRole('heading', { name: 'Review' })).toBeNull();

    await performAction(resumeStorage);

    expect(getButton('Tyres, OK')).toBeOnTheScreen();
  });

  it.each([
    [200, 'Left side'],
    [600, 'Right side'],
  ])(
    'after two taps %i ms apart, with photos in both zones, shows %s',
    async (intervalMs, expectedZone) => {
      const { phone, reportId } = await createCheckinDraft();
      await addZonePhoto(phone, reportId, 'Front');
      await addZonePhoto(phone, reportId, 'Left side');
      await openWalkAround(phone, reportId);

      await pressControl('OK, next');
      phone.adapters.clock.timeMs += intervalMs;
      await pressControl('OK, next');

      expect(await findHeading(expectedZone)).toBeOnTheScreen();
    },
  );

  it('takes one photo for a double tap on the shutter', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);

    await performAction(() => {
      fireEvent.press(getButton('Take photo'));
      fireEvent.press(getButton('Take photo'));
    });

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  it('resumes at the same zone, with its photos, after the app is killed', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    await goToStep('Rear');
    await pressControl('Take photo');
    await pressControl('Take photo');

    await closeApp(phone);
    await openWizard(phone, reportId);

    expect(await findHeading('Rear')).toBeOnTheScreen();
    expect(screen.getByText('2 photos')).toBeOnTheScreen();
  });

  it('keeps the torch on in the next zone', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);

    await pressControl('Turn the torch on');
    await confirmZones(1);

    expect(getViewfinderProps(phone).isTorchOn).toBe(true);
  });

  it('releases the camera in the background', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);

    await performAction(() => phone.adapters.device.setForeground(false));

    expect(phone.adapters.camera.isActive).toBe(false);
  });
});

describe('leaving while a photo is pending', () => {
  it('keeps the camera running under the details until its capture ends', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    const resumeCapture = suspendCapture(phone);
    await pressControl('Take photo');
    await pressControl('Damage');
    expect(phone.adapters.camera.isActive).toBe(true);

    await performAction(resumeCapture);

    expect(phone.adapters.camera.isActive).toBe(false);
  });

  it('closes the wizard only after the capture', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);
    const resumeCapture = suspendCapture(phone);
    await pressControl('Take photo');
    await pressControl('Close');
    expect(phone.adapters.camera.isActive).toBe(true);

    await performAction(resumeCapture);

    expect(screen.queryByRole('heading', { name: 'Front' })).toBeNull();
  });

  it('closes the dashboard camera only after the capture', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWizard(phone, reportId);
    await pressControl(/dashboard/);
    const resumeCapture = suspendCapture(phone);
    await pressControl('Take photo');
    await pressControl('Done');
    expect(phone.adapters.camera.isActive).toBe(true);

    await performAction(resumeCapture);

    expect(await findHeading('Readings')).toBeOnTheScreen();
  });

  it('jumps to Review only after a gallery import', async () => {
    const { phone, reportId } = await createCheckinDraft();
    phone.adapters.gallery.queuedImages = [
      encodeFakeImage(),
      encodeFakeImage(),
    ];
    await openWalkAround(phone, reportId);
    const resumeStorage = suspendPhotoStorage(phone);
    await pressControl('Import from gallery');
    await goToStep('Review');
    expect(screen.getByText('2 photos')).toBeOnTheScreen();

    await performAction(resumeStorage);

    expect(await findHeading('Review')).toBeOnTheScreen();
  });
});

describe('at check-out', () => {
  it('lays the check-in photo over the preview', async () => {
    const { phone, reportId } = await createCheckoutDraft();
    await openWalkAround(phone, reportId);

    await pressControl('Overlay the earlier photo');

    expect(
      await screen.findByLabelText('Earlier photo over the camera'),
    ).toBeOnTheScreen();
  });

  it('keeps known damage with "Unchanged, next"', async () => {
    const { phone, reportId } = await createCheckoutDraft({
      damage: { Front: 'Stone chip' },
    });
    await openWalkAround(phone, reportId);
    expect(screen.getByText('Known damage · Stone chip')).toBeOnTheScreen();

    await pressControl('Take photo');
    await pressControl('Unchanged, next');

    const { zoneEntries } = await readStoredDocument(phone, reportId);
    expect(zoneEntries[0]).toMatchObject({
      condition: 'damaged',
      hasNewDamage: false,
      note: 'Stone chip',
    });
  });
});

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

it('adds a photo to an addendum with the same camera', async () => {
  const { phone, rentalId } = await createRentalPhone();
  const reportId = await completeReport(phone, rentalId);
  await renderApp(phone);
  await openScreen('Capture', {
    owner: { kind: 'addendumDraft', reportId },
    target: { kind: 'annotation' },
    title: 'Addendum',
  });

  await pressControl('Take photo');

  await closeApp(phone);
  expect((await phone.services.addenda.getDraft(reportId)).photos).toHaveLength(
    1,
  );
});

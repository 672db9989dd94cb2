import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  getViewfinderProps,
  suspendCapture,
  suspendPhotoStorage,
} from '../../../test/cameraScreen';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import {
  closeApp,
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { getButton } from '../../../test/screenQueries';
import { addZonePhoto, completeReport } from '../../../test/scenarios';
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

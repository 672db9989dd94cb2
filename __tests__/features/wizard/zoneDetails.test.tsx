import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { ZoneNote } from '../../../src/features/wizard/components/details/ZoneNote';
import { WizardScreen } from '../../../src/features/wizard/screens/WizardScreen';
import {
  closeApp,
  performAction,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { addRental, completeReport } from '../../../test/scenarios';
import {
  createCheckinDraft,
  createCheckoutDraft,
  createRentalPhone,
  findHeading,
  openWalkAround,
  openWizard,
  readStoredDocument,
} from '../../../test/wizardScreens';

async function openDetails({
  phone,
  reportId,
}: Awaited<ReturnType<typeof createCheckinDraft>>) {
  await openWalkAround(phone, reportId);
  await pressControl('Take photo');
  await pressControl('Details');
  return { phone, reportId };
}

/** A second rental of a van that came back with a dent in its Front zone. */
async function createDraftWithKnownDamage() {
  const { phone, rentalId, vehicleId } = await createRentalPhone();
  await completeReport(phone, rentalId);
  await completeReport(phone, rentalId, 'checkout', {
    damage: { Front: 'Dent in the bonnet' },
  });
  const nextRental = await addRental(phone, { vehicleId });
  const reportId = await phone.services.drafts.startDraft(
    nextRental.rentalId,
    'checkin',
  );
  return { phone, reportId };
}

/** React gives an element a new props object whenever its parent renders. */
function listPropsOutsideNote() {
  const noteNodes = screen
    .UNSAFE_getByType(ZoneNote)
    .findAll(node => node.type !== ZoneNote);
  return screen
    .UNSAFE_getByType(WizardScreen)
    .findAll(node => !noteNodes.includes(node))
    .map(node => node.props);
}

describe('condition and note', () => {
  it('has no condition until the user chooses one', async () => {
    await openDetails(await createCheckinDraft());

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('preselects Damaged when opened with the Damage button', async () => {
    const { phone, reportId } = await createCheckinDraft();
    await openWalkAround(phone, reportId);

    await pressControl('Damage');

    expect(screen.getByRole('radio', { name: 'Damaged' })).toBeChecked();
  });

  it('records damage and its note from damage words', async () => {
    const { phone, reportId } = await openDetails(await createCheckinDraft());

    await pressControl('Scratch', 'checkbox');
    await pressControl('Dent', 'checkbox');

    const { zoneEntries } = await readStoredDocument(phone, reportId);
    expect(zoneEntries[0]).toMatchObject({
      hasNewDamage: true,
      note: 'Scratch, Dent',
    });
  });

  it('resumes in the details with the note after the app is killed', async () => {
    const { phone, reportId } = await openDetails(await createCheckinDraft());
    await typeText('Note', 'Cracked light');

    await closeApp(phone);
    await openWizard(phone, reportId);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
      'Cracked light',
    );
  });

  it('re-renders only the note while it is typed', async () => {
    const draft = await createCheckinDraft();
    const { CameraView } = draft.phone.adapters.camera;
    const onCameraRender = jest.fn();
    draft.phone.adapters.camera.CameraView = props => (
      <Profiler id="camera" onRender={onCameraRender}>
        <CameraView {...props} />
      </Profiler>
    );
    await openDetails(draft);
    await pressControl('Damaged', 'radio');
    const previousProps = new Set(listPropsOutsideNote());
    onCameraRender.mockClear();

    await typeText('Note', 'S');
    await typeText('Note', 'Scuff');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Scuff');
    expect(onCameraRender).not.toHaveBeenCalled();
    const renderedCount = listPropsOutsideNote().filter(
      props => !previousProps.has(props),
    ).length;
    expect(renderedCount).toBe(0);
  });
});

describe('known damage', () => {
  it('shows when it was first seen, with its note', async () => {
    await openDetails(await createDraftWithKnownDamage());

    expect(
      screen.getByText('5 Jun 2027 · Dent in the bonnet'),
    ).toBeOnTheScreen();
  });

  it('drops the carried-over note when the zone is repaired', async () => {
    await openDetails(await createDraftWithKnownDamage());

    await pressControl('Repaired', 'radio');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('records a second dent as new damage', async () => {
    await openDetails(await createDraftWithKnownDamage());

    await pressControl('Dent', 'checkbox');

    expect(screen.getByRole('radio', { name: 'New damage' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Dent in the bonnet, Dent',
    );
  });
});

describe('photos', () => {
  it('opens a photo for annotation', async () => {
    await openDetails(await createCheckinDraft());

    await pressControl('Front, photo 1');

    expect(await findHeading('Mark the damage')).toBeOnTheScreen();
  });

  it('opens the check-in photo in the viewer', async () => {
    await openDetails(await createCheckoutDraft());

    await pressControl('At check-in');

    expect(await findHeading('Front · At check-in')).toBeOnTheScreen();
  });
});

describe('equipment', () => {
  it('marks an item missing when its count drops', async () => {
    const { phone, reportId } = await openDetails(await createCheckinDraft());
    await pressControl('Ramps');

    await pressControl('Decrease Ramps');

    const { equipmentEntries } = await readStoredDocument(phone, reportId);
    expect(equipmentEntries).toMatchObject([{ state: 'missing', qty: 1 }]);
  });

  it('names a missing item above the next button', async () => {
    await openDetails(await createCheckinDraft());
    await pressControl('Ramps');
    await pressControl('Missing', 'radio');

    await pressControl('Back');

    expect(screen.getByText('Ramps (1 missing)')).toBeOnTheScreen();
  });

  it('keeps the photos of an item apart from those of its zone', async () => {
    await openDetails(await createCheckinDraft());

    await pressControl('Add a photo: Ramps');
    await pressControl('Take photo');
    await pressControl('Done');

    expect(
      await screen.findByRole('button', { name: 'Ramps, photo 1' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Front, photo 2' })).toBeNull();
  });
});

describe('leaving', () => {
  it('returns to the camera on Android Back', async () => {
    await openDetails(await createCheckinDraft());
    const { navigation } = screen.UNSAFE_getByType(WizardScreen).props;

    await performAction(navigation.goBack);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('closes the wizard with the close button', async () => {
    await openDetails(await createCheckinDraft());

    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

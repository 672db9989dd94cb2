import { screen, within } from '@testing-library/react-native';
import { Animated, Image, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import {
  createPhonePair,
  createTestPhone,
  syncPhones,
} from '../../../test/createTestPhone';
import { decodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import { openScreen, pressControl, renderApp } from '../../../test/renderApp';
import {
  addRental,
  completeReport,
  getDocument,
} from '../../../test/scenarios';
import {
  dragFinger,
  layOutView,
  startGesture,
} from '../../../test/touchGestures';

/** Returns the eight photos of a finalised check-in. */
async function addPhotos(phone) {
  const { rentalId } = await addRental(phone);
  const reportId = await completeReport(phone, rentalId);
  return (await getDocument(phone, reportId)).photos;
}

async function openSecondPhoto(phone, photos) {
  await renderApp(phone);
  await openScreen('PhotoViewer', {
    photos,
    photoId: photos[1].id,
    plate: 'AB-123-CD',
    title: 'Rear',
  });
}

async function openViewer(photoOverrides = {}) {
  const phone = await createTestPhone();
  const photos = await addPhotos(phone);
  await openSecondPhoto(
    phone,
    photos.map(photo => ({ ...photo, ...photoOverrides })),
  );
  await layOutView(getPhotoView(), 400, 600);
}

function getPhotoView() {
  return screen.getByRole('img', { name: /^Photo with/ });
}

function getTopImageWidthPx() {
  const { uri } = within(getPhotoView()).UNSAFE_getAllByType(Image).at(-1)
    .props.source;
  return decodeFakeImage(uri.split(',')[1]).width;
}

function getTransform() {
  const { style } = within(getPhotoView()).UNSAFE_getByType(
    Animated.View,
  ).props;
  // An animated value serialises to its current number.
  return Object.assign(
    ...JSON.parse(JSON.stringify(StyleSheet.flatten(style).transform)),
  );
}

async function pinchToDoubleScale() {
  const gesture = await startGesture(getPhotoView(), [150, 300], [250, 300]);
  await gesture.moveFingers([100, 300], [300, 300]);
  await gesture.liftFingers();
}

it('shows the time in the UTC offset where the photo was taken', async () => {
  await openViewer({
    takenAt: '2027-06-05T22:30:00.000Z',
    utcOffsetMinutes: 180,
  });

  expect(screen.getByText('6 Jun 2027, 01:30')).toBeOnTheScreen();
});

it('marks a photo from the gallery as imported', async () => {
  await openViewer({ captureSource: 'gallery' });

  expect(screen.getByText(/^Imported/)).toBeOnTheScreen();
});

it.each([
  ['Next photo', '3 of 8'],
  ['Previous photo', '1 of 8'],
])('%s shows %s', async (buttonName, expectedPosition) => {
  await openViewer();

  await pressControl(buttonName);

  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
});

it('pages on a swipe and stops at the first photo', async () => {
  await openViewer();

  await dragFinger(getPhotoView(), [100, 300], [300, 300]);
  await dragFinger(getPhotoView(), [100, 300], [300, 300]);

  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});

it('pans instead of paging after a pinch', async () => {
  await openViewer();
  await pinchToDoubleScale();

  await dragFinger(getPhotoView(), [300, 300], [180, 300]);

  expect(getTransform()).toEqual({ scale: 2, translateX: -120, translateY: 0 });
  expect(screen.getByText('2 of 8')).toBeOnTheScreen();
});

it.each([
  [1, false],
  [2, true],
  [4, false],
])('after %i quick taps, zoomed is %s', async (tapCount, isZoomed) => {
  await openViewer();

  for (let index = 0; index < tapCount; index += 1) {
    await dragFinger(getPhotoView(), [200, 300]);
  }

  expect(
    screen.getByRole('button', { name: 'Zoom out', disabled: !isZoomed }),
  ).toBeOnTheScreen();
});

it('shows the original once zoomed', async () => {
  await openViewer();
  expect(getTopImageWidthPx()).toBe(1280);

  await pressControl('Zoom in');

  expect(getTopImageWidthPx()).toBe(1600);
});

it('hides the marks on request', async () => {
  const points = [
    [0.1, 0.1],
    [0.5, 0.5],
  ];
  await openViewer({ annotations: [{ tool: 'arrow', color: 'red', points }] });
  expect(within(getPhotoView()).UNSAFE_queryByType(Path)).not.toBeNull();

  await pressControl('Hide marks');

  expect(within(getPhotoView()).UNSAFE_queryByType(Path)).toBeNull();
});

it('downloads a photo on retry after the server was unreachable', async () => {
  const { server, phoneA, phoneB } = await createPhonePair();
  const photos = await addPhotos(phoneA);
  const restoreDownloads = server.dropRequests({ route: 'GET /media' });
  await syncPhones(phoneA, phoneB);
  await openSecondPhoto(phoneB, photos);
  expect(await screen.findByText('Photo not downloaded')).toBeOnTheScreen();

  restoreDownloads();
  await pressControl('Try again');

  expect(getPhotoView()).toBeOnTheScreen();
});

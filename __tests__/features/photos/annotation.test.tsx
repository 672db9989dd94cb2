import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  MAX_ANNOTATION_COUNT,
  MAX_ANNOTATION_POINT_COUNT,
} from '../../../src/domain/limits';
import { AnnotationCanvas } from '../../../src/features/photos/components/AnnotationCanvas';
import { BrushPicker } from '../../../src/features/photos/components/BrushPicker';
import { useAnnotations } from '../../../src/features/photos/hooks/useAnnotations';
import { AccountContext } from '../../../src/shared/contexts';
import { createTestPhone } from '../../../test/createTestPhone';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import { openScreen, pressControl, renderApp } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { addRental, addZonePhoto } from '../../../test/scenarios';
import {
  dragFinger,
  layOutView,
  startGesture,
} from '../../../test/touchGestures';
import { readStoredDocument } from '../../../test/wizardScreens';

const LANDSCAPE = { width: 1600, height: 800 };
const PORTRAIT = { width: 800, height: 1600 };
const CANVAS_EDGE = 400;
const CIRCLE = {
  tool: 'circle',
  color: 'red',
  points: [
    [0.5, 0.5],
    [0.6, 0.5],
  ],
};

let phone, owner, photo;

async function addPhoto(imageSize = LANDSCAPE) {
  phone = await createTestPhone();
  const { rentalId } = await addRental(phone);
  const reportId = await phone.services.drafts.startDraft(rentalId, 'checkin');
  owner = { kind: 'draft', reportId };
  photo = await addZonePhoto(
    phone,
    reportId,
    'Rear',
    encodeFakeImage(imageSize),
  );
}

async function findCanvas() {
  const canvas = await screen.findByRole('img', { name: /^Photo with/ });
  await layOutView(canvas, CANVAS_EDGE, CANVAS_EDGE);
  return canvas;
}

async function openCanvas({ imageSize = LANDSCAPE, annotations = [] } = {}) {
  await addPhoto(imageSize);
  await phone.services.photos.saveAnnotations(owner, photo.id, annotations);
  await renderApp(phone);
  await openScreen('Annotation', { owner, photoId: photo.id });
  return findCanvas();
}

/** Kills the app first, so the result is what was saved without pressing Done. */
async function readStoredAnnotations() {
  const { photos } = await readStoredDocument(phone, owner.reportId);
  return photos[0].annotations;
}

it.each([
  ['landscape', LANDSCAPE, [0.375, 0.25], [0.5, 0.75]],
  ['portrait', PORTRAIT, [0.25, 0.375], [0.5, 0.625]],
])(
  'saves a circle in the coordinates of a letterboxed %s photo',
  async (_name, imageSize, centre, edge) => {
    const canvas = await openCanvas({ imageSize });

    await dragFinger(canvas, [150, 150], [170, 200], [200, 250]);

    expect(await readStoredAnnotations()).toEqual([
      { ...CIRCLE, points: [centre, edge] },
    ]);
  },
);

it('draws with the chosen tool and colour', async () => {
  const canvas = await openCanvas();

  await pressControl('Arrow', 'radio');
  await pressControl('Yellow', 'radio');
  await dragFinger(canvas, [100, 150], [200, 200]);

  expect(await readStoredAnnotations()).toMatchObject([
    { tool: 'arrow', color: 'yellow' },
  ]);
});

it('ends a stroke at the edge when the finger leaves the canvas', async () => {
  const canvas = await openCanvas();

  await dragFinger(canvas, [200, 200], [300, 520]);

  const [{ points }] = await readStoredAnnotations();
  expect(points[1]).toEqual([0.75, 1]);
});

it('simplifies a long freehand stroke and keeps its end', async () => {
  const canvas = await openCanvas();
  const path = Array.from({ length: 80 }, (_, index) => [44 + 4 * index, 200]);

  await pressControl('Draw', 'radio');
  await dragFinger(canvas, [40, 200], ...path);

  const [{ points }] = await readStoredAnnotations();
  expect(points).toHaveLength(MAX_ANNOTATION_POINT_COUNT);
  expect(points.at(-1)).toEqual([0.9, 0.5]);
});

it.each([
  ['a tap', [200, 200], [201, 200]],
  ['a stroke in the letterbox', [50, 20], [300, 60]],
])('ignores %s', async (_name, start, end) => {
  await dragFinger(await openCanvas(), start, end);

  expect(await readStoredAnnotations()).toEqual([]);
});

it('ignores a second finger', async () => {
  const gesture = await startGesture(await openCanvas(), [200, 200]);

  await gesture.moveFingers([240, 200], [20, 280]);
  await gesture.liftFingers();

  expect(await readStoredAnnotations()).toEqual([CIRCLE]);
});

it('discards a stroke that the system cancels', async () => {
  const canvas = await openCanvas();
  const gesture = await startGesture(canvas, [2, 200]);
  await gesture.moveFingers([80, 200]);

  await gesture.cancelGesture();
  await dragFinger(canvas, [200, 200], [240, 200]);

  expect(await readStoredAnnotations()).toEqual([CIRCLE]);
});

it('undoes the last mark only', async () => {
  const canvas = await openCanvas({ annotations: [CIRCLE] });
  await dragFinger(canvas, [100, 150], [140, 150]);

  await pressControl('Undo last mark');

  expect(await readStoredAnnotations()).toEqual([CIRCLE]);
});

it('refuses a mark past the limit with a message', async () => {
  const annotations = Array(MAX_ANNOTATION_COUNT).fill(CIRCLE);

  await dragFinger(await openCanvas({ annotations }), [100, 150], [140, 150]);

  expect(screen.getByText(/holds up to 20 marks/)).toBeOnTheScreen();
  expect(await readStoredAnnotations()).toEqual(annotations);
});

it('stays open with its marks when they cannot be saved', async () => {
  const canvas = await openCanvas();
  await phone.adapters.databaseDriver.dropConnections();

  await dragFinger(canvas, [200, 200], [240, 200]);
  await pressControl('Done');

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Photo with 1 mark' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Remove', 0],
  ['Cancel', 1],
])(
  'answering %s to the removal question leaves %i photos',
  async (answer, expectedCount) => {
    await openCanvas();

    await pressControl('Remove photo');
    await pressControl(answer);

    const { photos } = await readStoredDocument(phone, owner.reportId);
    expect(photos).toHaveLength(expectedCount);
  },
);

it('renders only the canvas while a stroke is drawn', async () => {
  await addPhoto();
  const renderedIds = new Set();
  const recordRender = id => renderedIds.add(id);
  function ProfiledEditor() {
    const { annotations, brush, setBrush, addStroke } = useAnnotations(
      owner,
      photo,
    );
    return (
      <>
        <Profiler id="canvas" onRender={recordRender}>
          <AnnotationCanvas
            uri="data:,"
            imageSize={photo}
            annotations={annotations}
            brush={brush}
            onStrokeEnd={addStroke}
          />
        </Profiler>
        <Profiler id="picker" onRender={recordRender}>
          <BrushPicker brush={brush} onChange={setBrush} />
        </Profiler>
      </>
    );
  }
  renderComponent(
    <AccountContext value={{ services: phone.services }}>
      <ProfiledEditor />
    </AccountContext>,
  );
  const canvas = await findCanvas();
  renderedIds.clear();

  const gesture = await startGesture(canvas, [200, 200]);
  await gesture.moveFingers([220, 200]);
  await gesture.moveFingers([240, 200]);

  expect([...renderedIds]).toEqual(['canvas']);
});

import { createHash } from 'node:crypto';

import { MAX_MEDIA_BYTES, MAX_PHOTO_COUNT } from '../../../src/domain/limits';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  decodeFakeImage,
  encodeFakeImage,
} from '../../../test/fakes/fakeImageProcessor';
import { addRental, addZonePhoto, getDocument } from '../../../test/scenarios';

let phone, reportId, owner;

beforeEach(async () => {
  phone = await createTestPhone();
  const { rentalId } = await addRental(phone);
  reportId = await phone.services.drafts.startDraft(rentalId, 'checkin');
  owner = { kind: 'draft', reportId };
});

async function readStampText(photo, plate = 'AB-123-CD') {
  const { base64 } = await phone.services.photoVariants.loadVariant(
    photo,
    plate,
    'stamped',
  );
  return decodeFakeImage(base64).stampText;
}

it('hashes the bytes that the camera returned', async () => {
  const content = encodeFakeImage();

  const photo = await addZonePhoto(phone, reportId, 'Rear', content);

  expect(photo.sha256).toBe(createHash('sha256').update(content).digest('hex'));
});

it('leaves the original untouched by stamping and annotating', async () => {
  const content = encodeFakeImage();
  const photo = await addZonePhoto(phone, reportId, 'Rear', content);

  await readStampText(photo);
  await phone.services.photos.saveAnnotations(owner, photo.id, [
    {
      tool: 'arrow',
      color: 'red',
      points: [
        [0, 0],
        [1, 1],
      ],
    },
  ]);

  expect((await phone.services.media.loadContent(photo)).base64).toBe(
    content.toString('base64'),
  );
});

it('stamps the plate and the device time of the capture', async () => {
  phone.adapters.clock.advanceTo('2027-06-05T08:07:12.000Z');

  const photo = await addZonePhoto(phone, reportId, 'Rear');

  expect(await readStampText(photo)).toBe(
    'AB-123-CD · 2027-06-05 10:07:12 +02:00',
  );
});

it('stamps a gallery photo as imported', async () => {
  const path = phone.adapters.fileStore.addFile(
    'picked.jpg',
    encodeFakeImage(),
  );

  const photo = await phone.services.photos.addPhoto(
    owner,
    { kind: 'odometer' },
    { path, captureSource: 'gallery' },
  );

  expect(await readStampText(photo)).toContain('imported');
});

it('stamps again after the plate is corrected', async () => {
  const photo = await addZonePhoto(phone, reportId, 'Rear');
  await readStampText(photo);

  expect(await readStampText(photo, 'GH-482-KL')).toContain('GH-482-KL');
});

it('leaves no plaintext file after a capture', async () => {
  await addZonePhoto(phone, reportId, 'Front');
  await phone.waitUntilIdle();

  expect([...phone.adapters.fileStore.files.keys()]).toEqual([]);
});

it('adds a photo although its temporary file cannot be deleted', async () => {
  phone.adapters.fileStore.deleteFile = () =>
    Promise.reject(new Error('EBUSY'));

  await expect(addZonePhoto(phone, reportId, 'Rear')).resolves.toMatchObject({
    kind: 'zone',
  });
});

it('uploads a photo after the cache directory was cleared', async () => {
  const content = encodeFakeImage();
  const photo = await addZonePhoto(phone, reportId, 'Rear', content);

  await phone.adapters.fileStore.clearTemporaryFiles();
  await phone.syncNow();

  const otherPhone = await createTestPhone({ server: phone.server });
  expect((await otherPhone.services.media.loadContent(photo)).base64).toBe(
    content.toString('base64'),
  );
});

it('opens a photo offline after a relaunch in which no earlier file path is valid', async () => {
  await phone.setConnected(false);
  await addZonePhoto(
    phone,
    reportId,
    'Rear',
    encodeFakeImage({ label: 'rear door' }),
  );

  phone.adapters.fileStore.files.clear();
  await phone.relaunch();

  const [photo] = (await getDocument(phone, reportId)).photos;
  expect(
    decodeFakeImage((await phone.services.media.loadContent(photo)).base64)
      .label,
  ).toBe('rear door');
});

it.each([
  ['unreadableImage', 'a text file', () => Buffer.from('not an image')],
  [
    'unreadableImage',
    'a truncated file',
    () => encodeFakeImage().subarray(0, 20),
  ],
  [
    'mediaTooLarge',
    'a file over 25 MB',
    () => Buffer.alloc(MAX_MEDIA_BYTES + 1),
  ],
])(
  'reports %s for %s and leaves the draft as it was',
  async (code, _name, createContent) => {
    await expect(
      addZonePhoto(phone, reportId, 'Rear', createContent()),
    ).rejects.toMatchObject({ code });

    expect((await getDocument(phone, reportId)).photos).toEqual([]);
  },
);

it('refuses a capture when storage is full, and names the space needed', async () => {
  phone.adapters.fileStore.freeByteCount = 40_000_000;

  await expect(addZonePhoto(phone, reportId, 'Rear')).rejects.toMatchObject({
    code: 'storageFull',
    missingByteCount: 60_000_000,
  });
});

it('refuses a photo past the limit', async () => {
  for (let photoCount = 0; photoCount < MAX_PHOTO_COUNT; photoCount += 1) {
    await addZonePhoto(phone, reportId, 'Rear');
  }

  await expect(addZonePhoto(phone, reportId, 'Rear')).rejects.toMatchObject({
    code: 'photoLimitReached',
  });
});

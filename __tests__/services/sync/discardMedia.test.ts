import { buildMediaKey } from '../../../src/database/mediaStore';
import { writeAddendumDraft } from '../../../src/database/repositories/addendumRepository';
import type { Photo } from '../../../src/domain/entities/photo';
import type { DraftReport } from '../../../src/domain/entities/report';
import { createRecordWriter } from '../../../src/services/recordWriter';
import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { buildZoneEntry } from '../../../test/factories/reportEntries';
import {
  buildAddendum,
  buildDraftReport,
  buildSignedReport,
} from '../../../test/factories/reports';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import type { InMemoryServer } from '../../../test/fakes/server/inMemoryServer';
import { runPhoneTransaction, withPhoneStorage } from '../../../test/replicas';
import {
  addAddendum,
  addZonePhoto,
  getDocument,
} from '../../../test/scenarios';
import {
  addCheckin,
  addOneZoneRental,
  exhaustAttempts,
  getBadgeState,
  startSync,
} from '../../../test/syncScenarios';
import { flushMicrotasks, type TestPhone } from '../../../test/testPhone';

const UPLOADS = { route: 'PUT /media' };

let server: InMemoryServer;
let phone: TestPhone;
let otherPhone: TestPhone;
let reportId: string;

beforeEach(async () => {
  ({ server, phoneA: phone, phoneB: otherPhone } = await createPhonePair());
  const { rentalId } = await addOneZoneRental(phone);
  reportId = await phone.services.drafts.startDraft(rentalId, 'checkin');
});

/** Also waits for the photo's copies and the draft's cover. */
async function addPhoto() {
  const photo = await addZonePhoto(phone, reportId, 'Rear');
  await phone.waitUntilIdle();
  return photo;
}

function removePhoto({ id }: Photo) {
  return phone.services.photos.removePhoto({ kind: 'draft', reportId }, id);
}

async function syncAndListUploads() {
  await phone.syncNow();
  return [...server.getAccount().media.keys()];
}

async function isStored({ mediaId }: Photo, variant?: string) {
  await phone.waitUntilIdle();
  return withPhoneStorage(phone, ({ mediaStore }) =>
    mediaStore.hasContent(buildMediaKey(mediaId, variant)),
  );
}

/** Also delays the deletion of content, which waits for the current render. */
function delayRenders() {
  const { imageProcessor } = phone.adapters;
  const { renderVariants } = imageProcessor;
  let releaseRender = () => {};
  const release = new Promise<void>(resolve => (releaseRender = resolve));
  imageProcessor.renderVariants = (...parameters) =>
    release.then(() => renderVariants(...parameters));
  return releaseRender;
}

describe.each([
  ['removed from its draft', removePhoto],
  ['deleted with its draft', () => phone.services.drafts.deleteDraft(reportId)],
])('a photo %s', (_name, discardPhoto) => {
  it('is not uploaded, and nor is its cover', async () => {
    await discardPhoto(await addPhoto());

    expect(await syncAndListUploads()).toEqual([]);
  });

  it.each(['original', 'thumbnail'])('loses its stored %s', async variant => {
    const photo = await addPhoto();

    await discardPhoto(photo);

    expect(await isStored(photo, variant)).toBe(false);
  });

  it('is not retried after its upload used every attempt', async () => {
    const photo = await addPhoto();
    const endFault = server.refuseRequests(
      { status: 500 },
      { route: `PUT /media/${photo.mediaId}` },
    );
    await exhaustAttempts(phone);
    endFault();

    await discardPhoto(photo);

    expect(await syncAndListUploads()).not.toContain(photo.mediaId);
  });

  it('stays stored once uploaded, because another phone may have copied the draft', async () => {
    const photo = await addPhoto();
    await phone.syncNow();

    await discardPhoto(photo);

    expect(await isStored(photo)).toBe(true);
  });

  it('still reaches a copy of the draft that was made while the server refused the file', async () => {
    const photo = await addPhoto();
    const endFault = server.refuseRequests({ status: 403 }, UPLOADS);
    await syncPhones(phone, otherPhone);
    await otherPhone.services.drafts.continueDraft(reportId);
    endFault();

    await discardPhoto(photo);
    await phone.services.sync.retryAllOps();

    await expect(
      otherPhone.services.media.loadContent(photo),
    ).resolves.toBeDefined();
  });
});

it('uploads the photos that remain in the draft', async () => {
  const removedPhoto = await addPhoto();
  const keptPhoto = await addPhoto();

  await removePhoto(removedPhoto);

  expect(await syncAndListUploads()).toContain(keptPhoto.mediaId);
});

it('restores a deleted draft with only the photos that still exist', async () => {
  const uploadedPhoto = await addPhoto();
  await phone.syncNow();
  await addPhoto();
  await phone.services.drafts.deleteDraft(reportId);

  await phone.services.inspection.updateFields(reportId, { remarks: 'Late' });

  expect((await getDocument(phone, reportId)).photos).toEqual([uploadedPhoto]);
});

describe('a removed photo that another record refers to', () => {
  function buildDraft(content: Partial<DraftReport['draftContent']>) {
    const draft = buildDraftReport();
    return { ...draft, draftContent: { ...draft.draftContent, ...content } };
  }

  function buildDraftWithKnownDamage(photo: Photo) {
    const knownDamage = { note: 'Dent', photo, firstSeenAt: photo.takenAt };
    return buildDraft({ zoneEntries: [buildZoneEntry({ knownDamage })] });
  }

  it.each([
    [
      'a copied draft',
      'report',
      (photo: Photo) => buildDraft({ photos: [photo] }),
    ],
    [
      'a signed report',
      'report',
      (photo: Photo) => buildSignedReport({ photos: [photo] }),
    ],
    [
      'an addendum',
      'addendum',
      (photo: Photo) => buildAddendum(buildSignedReport(), { photos: [photo] }),
    ],
    ['known damage', 'report', buildDraftWithKnownDamage],
    ['a cover', 'report', (cover: Photo) => buildDraftReport({ cover })],
  ] as const)('is uploaded for %s', async (_name, entity, buildRecord) => {
    const photo = await addPhoto();
    await runPhoneTransaction(phone, transaction =>
      createRecordWriter(phone).saveRecord(
        transaction,
        entity,
        buildRecord(photo),
      ),
    );

    await removePhoto(photo);

    expect(await syncAndListUploads()).toContain(photo.mediaId);
  });

  it('is uploaded for an unsigned addendum', async () => {
    const photo = await addPhoto();
    const draft = await phone.services.addenda.getDraft(reportId);
    await runPhoneTransaction(phone, transaction =>
      writeAddendumDraft(transaction, reportId, { ...draft, photos: [photo] }),
    );

    await removePhoto(photo);

    expect(await syncAndListUploads()).toContain(photo.mediaId);
  });
});

describe('a photo of an unsigned addendum', () => {
  let photo: Photo;

  beforeEach(async () => {
    ({ reportId } = await addCheckin(phone));
    const path = phone.adapters.fileStore.addFile(
      'capture.jpg',
      encodeFakeImage(),
    );
    photo = await phone.services.photos.addPhoto(
      { kind: 'addendumDraft', reportId },
      { kind: 'annotation' },
      { path, captureSource: 'camera' },
    );
  });

  it('is not uploaded after its removal', async () => {
    await phone.services.photos.removePhoto(
      { kind: 'addendumDraft', reportId },
      photo.id,
    );

    expect(await syncAndListUploads()).not.toContain(photo.mediaId);
  });

  it('is not uploaded after the addendum is discarded', async () => {
    await phone.services.addenda.discardDraft(reportId);

    expect(await syncAndListUploads()).not.toContain(photo.mediaId);
  });

  it('is uploaded when a discard follows the signature', async () => {
    await addAddendum(phone, reportId);

    await phone.services.addenda.discardDraft(reportId);

    expect(await syncAndListUploads()).toContain(photo.mediaId);
  });
});

it('uploads the photo of a signed report after a refused deletion', async () => {
  const checkin = await addCheckin(phone);

  await expect(
    phone.services.drafts.deleteDraft(checkin.reportId),
  ).rejects.toMatchObject({ code: 'reportLocked' });

  expect(await syncAndListUploads()).toContain(checkin.photo.mediaId);
});

describe('a removal while the sync loop runs', () => {
  async function removeDuringFirstUpload(photo: Photo) {
    const releaseUploads = server.delayRequests(UPLOADS);
    await startSync(phone);
    await removePhoto(photo);
    releaseUploads();
    await phone.waitUntilIdle();
  }

  it('skips a photo that the loop has already listed', async () => {
    await addPhoto();
    const photo = await addPhoto();

    await removeDuringFirstUpload(photo);

    expect(server.countRequests(`PUT /media/${photo.mediaId}`)).toBe(0);
  });

  it('completes the loop when the photo is the one being sent', async () => {
    await removeDuringFirstUpload(await addPhoto());

    expect(getBadgeState(phone)).toBe('synced');
  });

  it('skips a photo while the loop asks whether an earlier attempt arrived', async () => {
    const photo = await addPhoto();
    server.dropRequests({ ...UPLOADS, requestCount: 1 });
    await phone.syncNow();
    const releaseRequest = server.delayRequests({ route: 'HEAD /media' });
    await startSync(phone);
    const releaseRender = delayRenders();
    await addZonePhoto(phone, reportId, 'Rear');
    await flushMicrotasks();

    await removePhoto(photo);
    releaseRequest();
    await flushMicrotasks();
    releaseRender();

    expect(await syncAndListUploads()).not.toContain(photo.mediaId);
  });
});

describe('a removal while the photo’s copies are rendered', () => {
  async function removeDuringRender() {
    const releaseRender = delayRenders();
    const photo = await addZonePhoto(phone, reportId, 'Rear');
    await flushMicrotasks();
    await removePhoto(photo);
    await flushMicrotasks();
    releaseRender();
    await phone.waitUntilIdle();
    return photo;
  }

  it('leaves no thumbnail', async () => {
    const photo = await removeDuringRender();

    expect(await isStored(photo, 'thumbnail')).toBe(false);
  });

  it('uploads no cover', async () => {
    await removeDuringRender();

    expect(await syncAndListUploads()).toEqual([]);
  });
});

it('frees the storage at the next launch when the app is killed after the removal', async () => {
  await phone.setConnected(false);
  delayRenders();
  const photo = await addPhoto();
  await removePhoto(photo);

  await phone.relaunch();

  expect(await isStored(photo)).toBe(false);
});

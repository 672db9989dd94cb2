import { buildMediaKey } from '../../../src/database/mediaStore';
import { MINUTE_MS, toTimestamp } from '../../../src/domain/time';
import { createTestPhone } from '../../../test/createTestPhone';
import { withPhoneStorage } from '../../../test/replicas';
import {
  addCheckin,
  exhaustAttempts,
  getBadgeState,
  listSyncLog,
  startSync,
} from '../../../test/syncScenarios';

async function queueCheckin() {
  const phone = await createTestPhone();
  const { photo } = await addCheckin(phone);
  const photoUpload = { route: `PUT /media/${photo.mediaId}` };
  return { phone, server: phone.server, photo, photoUpload };
}

it('uploads the files of a report before the report', async () => {
  const { phone, server } = await queueCheckin();
  server.delayRequests({ route: 'POST /sync/push' });

  await startSync(phone);

  // The photo, the cover, two signatures and the PDF.
  expect(server.getAccount().media.size).toBe(5);
});

it('holds a report back while one of its photos keeps failing', async () => {
  const { phone, server, photoUpload } = await queueCheckin();
  server.refuseRequests({ status: 500 }, photoUpload);

  await exhaustAttempts(phone);

  expect(await listSyncLog(phone)).toMatchObject([
    { subject: { kind: 'photo' }, state: 'failed' },
    { subject: { kind: 'checkin' }, state: 'waitingForFiles' },
  ]);
});

describe('when a photo of the first of three reports always times out', () => {
  async function syncThreeReports() {
    const { phone, server, photoUpload } = await queueCheckin();
    const second = await addCheckin(phone);
    const third = await addCheckin(phone);
    server.delayRequests(photoUpload);
    await startSync(phone);
    await phone.advanceTime(MINUTE_MS);
    return { phone, server, otherIds: [second.reportId, third.reportId] };
  }

  it('syncs the other two', async () => {
    const { server, otherIds } = await syncThreeReports();

    expect(server.listRecords('report').map(({ id }) => id)).toEqual(otherIds);
  });

  it('continues to pull', async () => {
    const { phone } = await syncThreeReports();

    const { lastSyncedAt } = phone.services.sync.getStatus();
    expect(lastSyncedAt).toBe(toTimestamp(phone.adapters.clock.timeMs));
  });

  it('names the photo in the log', async () => {
    const { phone } = await syncThreeReports();

    expect(await listSyncLog(phone)).toContainEqual(
      expect.objectContaining({
        subject: { kind: 'photo', name: 'Rear', vehicleName: 'Horizon 600' },
        failureReason: 'timeout',
      }),
    );
  });
});

it('does not time out a slow upload that makes progress', async () => {
  const { phone, server, photoUpload } = await queueCheckin();
  const uploadFile = jest.spyOn(phone.adapters.httpTransport, 'uploadFile');
  const releaseUpload = server.delayRequests(photoUpload);
  await startSync(phone);

  for (let step = 1; step <= 20; step += 1) {
    await phone.advanceTime(MINUTE_MS - 1);
    uploadFile.mock.lastCall![0].onProgress!(step / 20);
  }
  releaseUpload();
  await phone.waitUntilIdle();

  expect(server.countRequests(photoUpload.route)).toBe(1);
  expect(getBadgeState(phone)).toBe('synced');
});

it('reports the progress of the current upload', async () => {
  const { phone, server, photo, photoUpload } = await queueCheckin();
  server.delayRequests(photoUpload);

  await startSync(phone);

  expect(phone.services.sync.getStatus().upload).toEqual({
    mediaId: photo.mediaId,
    fraction: 0.5,
  });
});

it('does not send a file again when only the response was lost', async () => {
  const { phone, server, photoUpload } = await queueCheckin();
  server.dropResponses(photoUpload);
  await phone.syncNow();

  await phone.advanceTime(5_000);

  expect(server.countRequests(photoUpload.route)).toBe(1);
  expect(getBadgeState(phone)).toBe('synced');
});

it('does not take the page of a captive portal as an acknowledgement', async () => {
  const { phone, server, photo, photoUpload } = await queueCheckin();
  server.refuseRequests({ status: 200 }, { ...photoUpload, requestCount: 1 });
  await phone.syncNow();

  await phone.advanceTime(5_000);

  expect(server.getAccount().media.has(photo.mediaId)).toBe(true);
});

it('pushes a report whose photo is lost, and logs the photo as missing', async () => {
  const { phone, server, photo } = await queueCheckin();
  await withPhoneStorage(phone, ({ mediaStore }) =>
    mediaStore.deleteMedia(photo.mediaId),
  );

  await phone.syncNow();

  expect(server.listRecords('report')).toHaveLength(1);
  expect(await listSyncLog(phone)).toMatchObject([
    { state: 'failed', failureReason: 'fileMissing' },
  ]);
});

it('logs a photo as damaged when its bytes no longer match its hash', async () => {
  const { phone, photo } = await queueCheckin();
  const damagedContent = { mime: 'image/jpeg', base64: 'AAAA' };
  await withPhoneStorage(phone, ({ mediaStore }) =>
    mediaStore.writeContent(buildMediaKey(photo.mediaId), damagedContent),
  );

  await phone.syncNow();

  expect(await listSyncLog(phone)).toMatchObject([
    { state: 'failed', failureReason: 'fileDamaged' },
  ]);
});

it('keeps a failed upload that could still succeed when it is dismissed', async () => {
  const { phone, server, photoUpload } = await queueCheckin();
  server.refuseRequests({ status: 403 }, photoUpload);
  await phone.syncNow();
  const [entry] = await listSyncLog(phone);

  await phone.services.sync.dismissOp(entry!.id);

  expect(await listSyncLog(phone)).toEqual([entry]);
});

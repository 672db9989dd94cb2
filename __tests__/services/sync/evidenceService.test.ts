import { createTestPhone } from '../../../test/createTestPhone';
import { withPhoneStorage } from '../../../test/replicas';
import { addCheckin, addOneZoneRental } from '../../../test/syncScenarios';

async function queueCheckin() {
  const phone = await createTestPhone();
  const checkin = await addCheckin(phone);
  return {
    phone,
    ...checkin,
    sharedFiles: phone.adapters.shareSheet.sharedFiles,
    shareEvidence: () =>
      phone.services.evidence.shareEvidence(checkin.rentalId),
  };
}

it('syncs the rental, then shares its archive', async () => {
  const { phone, reportId, sharedFiles, shareEvidence } = await queueCheckin();

  await shareEvidence();

  const archive = phone.adapters.fileStore.readFile(sharedFiles[0]!.path);
  expect(archive.toString()).toContain(reportId);
});

it('names the archive after the plate and the date', async () => {
  const { sharedFiles, shareEvidence } = await queueCheckin();

  await shareEvidence();

  expect(sharedFiles[0]!.path).toMatch(/\/Evidence-AB-123-CD-2027-06-05\.zip$/);
});

it('refuses while a photo of the rental is not uploaded', async () => {
  const { phone, photo, shareEvidence } = await queueCheckin();
  phone.server.dropRequests({ route: `PUT /media/${photo.mediaId}` });

  await expect(shareEvidence()).rejects.toMatchObject({
    code: 'evidenceNotSynced',
  });
});

it('ignores unsynced work of another rental', async () => {
  const { phone, sharedFiles, shareEvidence } = await queueCheckin();
  const { photo } = await addCheckin(phone);
  phone.server.dropRequests({ route: `PUT /media/${photo.mediaId}` });

  await shareEvidence();

  expect(sharedFiles).toHaveLength(1);
});

it('does not wait for a photo that is lost', async () => {
  const { phone, photo, sharedFiles, shareEvidence } = await queueCheckin();
  await withPhoneStorage(phone, ({ mediaStore }) =>
    mediaStore.deleteMedia(photo.mediaId),
  );

  await shareEvidence();

  expect(sharedFiles).toHaveLength(1);
});

it('refuses while offline', async () => {
  const { phone, shareEvidence } = await queueCheckin();
  await phone.setConnected(false);

  await expect(shareEvidence()).rejects.toMatchObject({ code: 'offline' });
});

it('reports a failed download', async () => {
  const { phone, shareEvidence } = await queueCheckin();
  phone.server.dropResponses({ route: 'GET /rentals' });

  await expect(shareEvidence()).rejects.toMatchObject({
    code: 'serverUnreachable',
  });
});

it('refuses a rental that has no signed report', async () => {
  const phone = await createTestPhone();
  const { rentalId } = await addOneZoneRental(phone);

  await expect(
    phone.services.evidence.shareEvidence(rentalId),
  ).rejects.toMatchObject({ code: 'reportNotSigned' });
});

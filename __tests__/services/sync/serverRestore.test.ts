import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { readPhoneReplica, readServerReplica } from '../../../test/replicas';
import { addRenter } from '../../../test/scenarios';
import { addCheckin } from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

async function signInAfterRevocation(phone: TestPhone) {
  await phone.syncNow();
  await phone.signIn();
}

it('uploads the records, tombstones and files that the backup lacks', async () => {
  const { server, phoneA } = await createPhonePair();
  const renterId = await addRenter(phoneA);
  await phoneA.syncNow();
  const backup = server.createBackup();
  await phoneA.services.renters.deleteRenter(renterId);
  await addCheckin(phoneA);
  await phoneA.syncNow();
  const expectedRecords = readServerReplica(server);
  const expectedMedia = server.getAccount().media;

  server.restoreBackup(backup);
  await signInAfterRevocation(phoneA);

  expect(readServerReplica(server)).toEqual(expectedRecords);
  expect(server.getAccount().media).toEqual(expectedMedia);
});

it('does not send a file that the backup has', async () => {
  const { server, phoneA } = await createPhonePair();
  await addCheckin(phoneA);
  await phoneA.syncNow();
  const uploadCount = server.countRequests('PUT /media');

  server.restoreBackup(server.createBackup());
  await signInAfterRevocation(phoneA);

  expect(server.countRequests('PUT /media')).toBe(uploadCount);
});

it('converges when each phone holds changes that the other never pulled', async () => {
  const { server, phoneA, phoneB } = await createPhonePair();
  const backup = server.createBackup();
  await addCheckin(phoneA);
  await phoneA.syncNow();
  await addCheckin(phoneB);

  server.restoreBackup(backup);
  await signInAfterRevocation(phoneB);
  await signInAfterRevocation(phoneA);
  await syncPhones(phoneA, phoneB);

  expect(server.listRecords('report')).toHaveLength(2);
  expect(await readPhoneReplica(phoneA)).toEqual(readServerReplica(server));
  expect(await readPhoneReplica(phoneB)).toEqual(readServerReplica(server));
});

import { writeRecord } from '../../../src/database/repositories/writeRecord';
import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { createRecordWriter } from '../../../src/services/recordWriter';
import { createTestPhone } from '../../../test/createTestPhone';
import { buildRenter } from '../../../test/factories/records';
import { buildZoneEntry } from '../../../test/factories/reportEntries';
import {
  buildDraftContent,
  buildDraftReport,
} from '../../../test/factories/reports';
import { runPhoneTransaction } from '../../../test/replicas';
import { addRenter } from '../../../test/scenarios';
import {
  addCheckin,
  addRenters,
  exhaustAttempts,
  listSyncLog,
} from '../../../test/syncScenarios';

const PUSH_ROUTE = 'POST /sync/push';

it('pushes 25 ops a request, in queue order', async () => {
  const phone = await createTestPhone();
  await addRenters(phone, 51);

  await phone.syncNow();

  expect(phone.server.countRequests(PUSH_ROUTE)).toBe(3);
  expect(phone.server.listRecords('renter')).toMatchObject(
    Array.from({ length: 51 }, (_, index) => ({ fullName: `Renter ${index}` })),
  );
});

it('splits a batch by its size in bytes, not in characters', async () => {
  const phone = await createTestPhone();
  const { saveRecord } = createRecordWriter(phone);
  // Each draft has 160,000 characters of 3 bytes, so 12 drafts exceed 5 MB.
  const note = '€'.repeat(MAX_NOTE_LENGTH);
  const draftContent = buildDraftContent({
    zoneEntries: Array.from({ length: 80 }, () => buildZoneEntry({ note })),
  });
  await runPhoneTransaction(phone, async transaction => {
    for (let index = 0; index < 12; index += 1) {
      const draft = buildDraftReport({ draftContent });
      await saveRecord(transaction, 'report', draft);
    }
  });

  await phone.syncNow();

  expect(phone.server.countRequests(PUSH_ROUTE)).toBe(2);
  expect(phone.server.listRecords('report')).toHaveLength(12);
});

it('uploads the rental and the report when the server rejects their renter', async () => {
  const phone = await createTestPhone();
  const { renterId } = await addCheckin(phone);
  const invalidRenter = buildRenter({ id: renterId, fullName: '' });
  await runPhoneTransaction(phone, transaction =>
    writeRecord(transaction, 'renter', invalidRenter),
  );

  await phone.syncNow();

  expect(phone.server.listRecords('rental')).toHaveLength(1);
  expect(phone.server.listRecords('report')).toHaveLength(1);
  expect(await listSyncLog(phone)).toMatchObject([
    { entityId: renterId, state: 'failed', failureReason: 'invalidRecord' },
  ]);
});

it.each([413, 500])(
  'sends the rest of a batch when one record causes status %d',
  async status => {
    const phone = await createTestPhone();
    await addRenter(phone, { fullName: 'First' });
    await addRenter(phone, { fullName: 'Failing' });
    await addRenter(phone, { fullName: 'Last' });
    phone.server.refuseRequests({ status }, { bodyText: 'Failing' });

    await exhaustAttempts(phone);

    expect(phone.server.listRecords('renter')).toMatchObject([
      { fullName: 'First' },
      { fullName: 'Last' },
    ]);
    expect(await listSyncLog(phone)).toMatchObject([
      { subject: { name: 'Failing' }, state: 'failed' },
    ]);
  },
);

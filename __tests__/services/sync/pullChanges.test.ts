import { sql } from 'drizzle-orm';

import { hasClockWarning } from '../../../src/domain/syncStatus';
import { MINUTE_MS } from '../../../src/domain/time';
import {
  createPhonePair,
  createSignedOutPhone,
} from '../../../test/createTestPhone';
import { runPhoneTransaction } from '../../../test/replicas';
import { addRenter } from '../../../test/scenarios';
import {
  addRenters,
  getBadgeState,
  listRenterNames,
} from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

function runStatement(phone: TestPhone, statement: string) {
  return runPhoneTransaction(phone, transaction =>
    transaction.run(sql.raw(statement)),
  );
}

it('reports the progress of the first sync page by page', async () => {
  const { server, phoneA } = await createPhonePair();
  await addRenters(phoneA, 201);
  await phoneA.syncNow();
  const newPhone = await createSignedOutPhone({ server });
  const releasePull = server.delayRequests({ route: 'GET /sync/pull' });
  await newPhone.session.verifyCode(await newPhone.requestCode());
  const onProgress = jest.fn();
  newPhone.services.sync.subscribeToStatus(status =>
    onProgress(status.firstSync),
  );

  releasePull();
  await newPhone.waitUntilIdle();

  expect(onProgress).toHaveBeenCalledWith({
    receivedCount: 200,
    totalCount: 201,
  });
  expect(onProgress).toHaveBeenLastCalledWith(null);
});

it('pulls a page again when storing it failed', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  await addRenters(phoneA, 2);
  await phoneA.syncNow();
  await runStatement(
    phoneB,
    `CREATE TRIGGER fail_write BEFORE INSERT ON renters
     WHEN NEW.search_name = 'renter1' BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  await phoneB.syncNow();
  expect(phoneB.services.sync.getStatus().loopFailure).toBe('storageError');

  await runStatement(phoneB, 'DROP TRIGGER fail_write');
  await phoneB.syncNow();

  expect(await listRenterNames(phoneB)).toEqual(['Renter 0', 'Renter 1']);
});

it('does not show synced while the pull fails', async () => {
  const { server, phoneA } = await createPhonePair();
  server.dropRequests();

  await phoneA.syncNow();

  expect(getBadgeState(phoneA)).toBe('unreachable');
});

it.each([
  [5 * MINUTE_MS, true],
  [-5 * MINUTE_MS, true],
  [5 * MINUTE_MS - 1, false],
])('sets the warning for a skew of %d ms to %s', async (skewMs, expected) => {
  const { phoneA } = await createPhonePair();
  phoneA.adapters.clock.timeMs += skewMs;

  await phoneA.syncNow();

  expect(hasClockWarning(phoneA.services.sync.getStatus())).toBe(expected);
});

describe('when the server holds a record that this release cannot read', () => {
  async function pullUnreadableRecord() {
    const { server, phoneA, phoneB } = await createPhonePair();
    const renterId = await addRenter(phoneA, { fullName: 'Newer format' });
    await addRenter(phoneA, { fullName: 'Readable' });
    await phoneA.syncNow();
    const stored = server.getAccount().records.get(renterId)!;
    Object.assign(stored, { entity: 'futureEntity' });
    await phoneB.syncNow();
    return { phoneB, makeReadable: () => (stored.entity = 'renter') };
  }

  it('pulls the other records', async () => {
    const { phoneB } = await pullUnreadableRecord();

    expect(await listRenterNames(phoneB)).toEqual(['Readable']);
  });

  it('asks for an update', async () => {
    const { phoneB } = await pullUnreadableRecord();

    expect(phoneB.services.sync.getStatus().needsAppUpdate).toBe(true);
  });

  it('pulls the record after the update', async () => {
    const { phoneB, makeReadable } = await pullUnreadableRecord();

    makeReadable();
    phoneB.adapters.configuration.appVersion = '2.0.0';
    await phoneB.relaunch();

    expect(await listRenterNames(phoneB)).toEqual(['Newer format', 'Readable']);
  });
});

import { hasClockWarning } from '../../../src/domain/syncStatus';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import {
  getBadgeState,
  listRenterNames,
  startSync,
} from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

const PUSH = { route: 'POST /sync/push' };

async function shareRenter() {
  const pair = await createPhonePair();
  const renterId = await addRenter(pair.phoneA);
  await syncPhones(pair.phoneA, pair.phoneB);

  function renameRenter(phone: TestPhone, fullName: string) {
    return phone.services.renters.updateRenter(renterId, { fullName });
  }
  return { ...pair, renterId, renameRenter };
}

it('replaces the whole renter with the later of two concurrent edits', async () => {
  const { phoneA, phoneB, renterId, renameRenter } = await shareRenter();
  await phoneA.services.renters.updateRenter(renterId, { phone: '0601' });
  await phoneB.advanceTime(MINUTE_MS);
  await renameRenter(phoneB, 'Later');

  await syncPhones(phoneB, phoneA);

  const { renter } = await phoneA.services.renters.getRenter(renterId);
  expect(renter).toMatchObject({ fullName: 'Later', phone: null });
});

describe('when a clock is a year ahead', () => {
  async function editOneYearAhead() {
    const shared = await shareRenter();
    await shared.phoneA.advanceTime(365 * DAY_MS);
    await shared.renameRenter(shared.phoneA, 'From the future');
    await syncPhones(shared.phoneA, shared.phoneB);
    return shared;
  }

  it('warns on that phone only', async () => {
    const { phoneA, phoneB } = await editOneYearAhead();

    expect(hasClockWarning(phoneA.services.sync.getStatus())).toBe(true);
    expect(hasClockWarning(phoneB.services.sync.getStatus())).toBe(false);
  });

  it('applies an edit that another phone makes after pulling', async () => {
    const { phoneA, phoneB, renameRenter } = await editOneYearAhead();

    await renameRenter(phoneB, 'Corrected');
    await syncPhones(phoneB, phoneA);

    expect(await listRenterNames(phoneA)).toEqual(['Corrected']);
  });
});

it('pulls an offline edit that is older than the cursor', async () => {
  const { server, phoneA, phoneB, renameRenter } = await shareRenter();
  await renameRenter(phoneA, 'Old edit');
  server.clock.advanceTime(3 * DAY_MS);
  await addRenter(phoneB, { fullName: 'Recent' });

  await syncPhones(phoneB, phoneA);

  expect(await listRenterNames(phoneB)).toEqual(['Old edit', 'Recent']);
});

it('pulls both of two overlapping pushes', async () => {
  const { server, phoneA, phoneB } = await createPhonePair();
  const releasePush = server.delayRequests({ ...PUSH, requestCount: 1 });
  await addRenter(phoneA, { fullName: 'Sent first' });
  await startSync(phoneA);
  await addRenter(phoneB, { fullName: 'Committed first' });
  await phoneB.syncNow();

  releasePush();
  await syncPhones(phoneA, phoneB);

  expect(await listRenterNames(phoneB)).toEqual([
    'Committed first',
    'Sent first',
  ]);
});

it('resends a push whose response was lost', async () => {
  const { server, phoneA } = await createPhonePair();
  server.dropResponses({ ...PUSH, requestCount: 1 });
  await addRenter(phoneA);
  await phoneA.syncNow();

  await phoneA.advanceTime(5_000);

  expect(server.countRequests(PUSH.route)).toBe(2);
  expect(server.listRecords('renter')).toHaveLength(1);
  expect(getBadgeState(phoneA)).toBe('synced');
});

it('resends a push after the app is killed', async () => {
  const { server, phoneA } = await createPhonePair();
  server.delayRequests({ ...PUSH, requestCount: 1 });
  await addRenter(phoneA);
  await startSync(phoneA);

  await phoneA.relaunch();

  expect(server.listRecords('renter')).toHaveLength(1);
});

it('sends an edit that is made during a push', async () => {
  const { server, phoneA, renameRenter } = await shareRenter();
  const releasePush = server.delayRequests(PUSH);
  await renameRenter(phoneA, 'Before the push');
  await startSync(phoneA);

  await renameRenter(phoneA, 'During the push');
  releasePush();
  await phoneA.waitUntilIdle();

  expect(server.listRecords('renter')).toMatchObject([
    { fullName: 'During the push' },
  ]);
});

it('deletes a renter on the other phone', async () => {
  const { phoneA, phoneB, renterId } = await shareRenter();
  await phoneA.services.renters.deleteRenter(renterId);

  await syncPhones(phoneA, phoneB);

  expect(await listRenterNames(phoneB)).toEqual([]);
});

it('keeps a renter that one phone deletes while another edits it', async () => {
  const { phoneA, phoneB, renterId, renameRenter } = await shareRenter();
  await renameRenter(phoneB, 'Edited');
  await phoneA.advanceTime(DAY_MS);
  await phoneA.services.renters.deleteRenter(renterId);

  await syncPhones(phoneA, phoneB);

  expect(await listRenterNames(phoneA)).toEqual(['Edited']);
});

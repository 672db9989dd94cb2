import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { addRenter, prepareDraft, signReport } from '../../../test/scenarios';
import {
  addCheckin,
  addOneZoneRental,
  getBadgeState,
  startSync,
} from '../../../test/syncScenarios';

const DOWNLOAD = { route: 'GET /media' };

async function checkInOnPhoneA() {
  const pair = await createPhonePair();
  await addCheckin(pair.phoneA);
  await pair.phoneA.syncNow();
  return pair;
}

it('shows downloading until the photos of a pulled check-in arrive', async () => {
  const { server, phoneB } = await checkInOnPhoneA();
  const releaseDownloads = server.delayRequests(DOWNLOAD);

  await startSync(phoneB);
  expect(getBadgeState(phoneB)).toBe('downloading');

  releaseDownloads();
  await phoneB.waitUntilIdle();
  expect(getBadgeState(phoneB)).toBe('synced');
});

it.each([
  ['downloading', { status: 503 }],
  ['synced', { status: 404, code: 'notFound' }],
] as const)('shows %s after a download gets %j', async (expected, refusal) => {
  const { server, phoneB } = await checkInOnPhoneA();
  server.refuseRequests(refusal, DOWNLOAD);

  await phoneB.syncNow();

  expect(getBadgeState(phoneB)).toBe(expected);
});

it('never shows downloading for an edit of its own', async () => {
  const { phoneA } = await checkInOnPhoneA();
  const badgeStates = new Set();
  phoneA.services.sync.subscribeToStatus(() =>
    badgeStates.add(getBadgeState(phoneA)),
  );

  await addRenter(phoneA);
  await phoneA.syncNow();

  expect(badgeStates).toEqual(new Set(['pending', 'synced']));
});

it('downloads the photos of a check-in that arrives as the result of a push', async () => {
  const { server, phoneA, phoneB } = await createPhonePair();
  const { rentalId } = await addOneZoneRental(phoneA);
  const draftId = await prepareDraft(phoneA, rentalId);
  await syncPhones(phoneA, phoneB);
  await signReport(phoneA, draftId);
  await syncPhones(phoneA);

  await phoneB.services.drafts.deleteDraft(draftId);
  await phoneB.syncNow();

  // The photo and the cover.
  expect(server.countRequests(DOWNLOAD.route)).toBe(2);
});

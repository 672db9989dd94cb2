import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { createTestPhone } from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import {
  exhaustAttempts,
  getBadgeState,
  listSyncLog,
  startSync,
} from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

const PUSH = { route: 'POST /sync/push' };

async function queueRenter() {
  const phone = await createTestPhone();
  await addRenter(phone);
  return { phone, server: phone.server };
}

it('retries after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const { phone, server } = await queueRenter();
  server.refuseRequests({ status: 500 }, PUSH);
  await phone.syncNow();

  for (const delayMs of [5_000, 30_000, 120_000, 600_000, 600_000]) {
    const pushCount = server.countRequests(PUSH.route);
    await phone.advanceTime(delayMs - 1);
    expect(server.countRequests(PUSH.route)).toBe(pushCount);
    await phone.advanceTime(1);
    expect(server.countRequests(PUSH.route)).toBe(pushCount + 1);
  }
});

it('marks an op as failed after 10 attempts, and stops sending it', async () => {
  const { phone, server } = await queueRenter();
  server.refuseRequests({ status: 500 });

  await exhaustAttempts(phone);
  await phone.advanceTime(HOUR_MS);

  expect(server.countRequests(PUSH.route)).toBe(10);
  expect(await listSyncLog(phone)).toMatchObject([{ state: 'failed' }]);
});

it.each([
  [500, 'retrying', 'serverError'],
  [503, 'retrying', 'serverError'],
  [408, 'retrying', 'timeout'],
  [429, 'retrying', 'serverBusy'],
  [200, 'retrying', 'unreachable'],
  [403, 'failed', 'refused'],
  [413, 'failed', 'tooLarge'],
  [422, 'failed', 'refused'],
])(
  'logs a proxy’s status %d as %s with %s',
  async (status, state, failureReason) => {
    const { phone, server } = await queueRenter();
    server.refuseRequests({ status }, PUSH);

    await phone.syncNow();

    expect(await listSyncLog(phone)).toMatchObject([
      { state, failureReason, attemptCount: 1 },
    ]);
  },
);

it('counts a push that gets no response as a timeout', async () => {
  const { phone, server } = await queueRenter();
  server.delayRequests(PUSH);
  await startSync(phone);

  await phone.advanceTime(MINUTE_MS);

  expect(await listSyncLog(phone)).toMatchObject([
    { state: 'retrying', failureReason: 'timeout' },
  ]);
});

it('allows more time for the attempt that follows a timeout', async () => {
  const { phone, server } = await queueRenter();
  const releasePushes = server.delayRequests(PUSH);
  await startSync(phone);
  await phone.advanceTime(MINUTE_MS);
  await phone.advanceTime(5_000);

  await phone.advanceTime(1.5 * MINUTE_MS);
  releasePushes();
  await phone.waitUntilIdle();

  expect(getBadgeState(phone)).toBe('synced');
});

it('counts no attempt while offline', async () => {
  const { phone } = await queueRenter();
  await phone.setConnected(false);

  await exhaustAttempts(phone);

  expect(await listSyncLog(phone)).toMatchObject([{ attemptCount: 0 }]);
});

it('counts no attempt when the connection is lost during a push', async () => {
  const { phone, server } = await queueRenter();
  server.delayRequests(PUSH);
  await startSync(phone);

  await phone.setConnected(false);

  expect(await listSyncLog(phone)).toMatchObject([{ attemptCount: 0 }]);
});

describe('after a Retry-After of 15 minutes', () => {
  async function receiveRetryAfter() {
    const { phone, server } = await queueRenter();
    server.refuseRequests(
      { status: 429, retryAfterSeconds: 900 },
      { requestCount: 1 },
    );
    await phone.syncNow();
    return { phone, server };
  }

  it('sends no request, even for a new write', async () => {
    const { phone, server } = await receiveRetryAfter();
    const requestCount = server.requestedRoutes.length;

    await addRenter(phone);
    await phone.advanceTime(15 * MINUTE_MS - 1);

    expect(server.requestedRoutes).toHaveLength(requestCount);
  });

  it('resumes when the time has passed', async () => {
    const { phone } = await receiveRetryAfter();

    await phone.advanceTime(15 * MINUTE_MS);

    expect(getBadgeState(phone)).toBe('synced');
  });
});

describe.each<[string, (phone: TestPhone) => unknown]>([
  ['reconnecting', phone => phone.setConnected(true)],
  ['the foreground', phone => phone.adapters.device.setForeground(true)],
  ['sign-in', phone => phone.signIn()],
  ['launch', phone => phone.relaunch()],
])('%s', (_name, triggerEvent) => {
  async function failThenTrigger(
    status: number,
    makeAttempts: (phone: TestPhone) => Promise<void>,
  ) {
    const { phone, server } = await queueRenter();
    const endFault = server.refuseRequests({ status }, PUSH);
    await makeAttempts(phone);
    endFault();
    await triggerEvent(phone);
    await phone.waitUntilIdle();
    return getBadgeState(phone);
  }

  it('clears the backoff', async () => {
    expect(await failThenTrigger(500, startSync)).toBe('synced');
  });

  it('restarts an exhausted op', async () => {
    expect(await failThenTrigger(500, exhaustAttempts)).toBe('synced');
  });

  it('leaves a refused op failed', async () => {
    expect(await failThenTrigger(403, startSync)).toBe('failed');
  });
});

describe('with two refused ops', () => {
  async function refuseTwoRenters() {
    const { phone, server } = await queueRenter();
    await addRenter(phone, { fullName: 'Second' });
    const endFault = server.refuseRequests({ status: 403 }, PUSH);
    await phone.syncNow();
    endFault();
    return phone;
  }

  it('sends only the one that the user retries', async () => {
    const phone = await refuseTwoRenters();
    const [firstEntry, secondEntry] = await listSyncLog(phone);

    await phone.services.sync.retryOp(secondEntry!.id);

    expect(await listSyncLog(phone)).toEqual([firstEntry]);
  });

  it('sends both when the user retries all', async () => {
    const phone = await refuseTwoRenters();

    await phone.services.sync.retryAllOps();

    expect(phone.server.listRecords('renter')).toHaveLength(2);
  });
});

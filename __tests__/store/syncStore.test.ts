import { createSyncStore } from '../../src/store/syncStore';
import { createTestPhone } from '../../test/createTestPhone';
import { addRenter } from '../../test/scenarios';
import { addRenters } from '../../test/syncScenarios';

async function createPhoneWithStore() {
  const phone = await createTestPhone();
  return { phone, store: createSyncStore(phone.services.sync) };
}

it('shows synced when nothing is queued', async () => {
  const { store } = await createPhoneWithStore();

  expect(store.getState().badgeState).toBe('synced');
});

it('shows offline when nothing is queued and there is no connection', async () => {
  const { phone, store } = await createPhoneWithStore();

  await phone.setConnected(false);

  expect(store.getState().badgeState).toBe('offline');
});

it('counts the writes that are made offline', async () => {
  const { phone, store } = await createPhoneWithStore();
  await phone.setConnected(false);

  await addRenters(phone, 2);
  await phone.waitUntilIdle();

  expect(store.getState()).toMatchObject({
    badgeState: 'pending',
    pendingCount: 2,
  });
});

it('shows failed after a refusal', async () => {
  const { phone, store } = await createPhoneWithStore();
  phone.server.refuseRequests({ status: 403 }, { route: 'POST /sync/push' });
  await addRenter(phone);

  await phone.syncNow();

  expect(store.getState()).toMatchObject({
    badgeState: 'failed',
    failedCount: 1,
  });
});

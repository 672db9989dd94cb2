import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { addRenter, prepareDraft } from '../../../test/scenarios';
import { addCheckin, addOneZoneRental } from '../../../test/syncScenarios';

async function openSyncLog(phone) {
  await renderApp(phone);
  await pressControl(/^Sync log/);
}

/** The server refuses two renters once, and accepts any later push. */
async function openLogWithFailures() {
  const phone = await createTestPhone();
  await addRenter(phone, { fullName: 'Aiko Sato' });
  await addRenter(phone, { fullName: 'Tom Hale' });
  const restoreServer = phone.server.refuseRequests(
    { status: 403 },
    { route: 'POST /sync/push' },
  );
  await openSyncLog(phone);
  restoreServer();
  return phone;
}

it('says when nothing is waiting', async () => {
  await openSyncLog(await createTestPhone());

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

it('lists queued work while offline, and empties after reconnecting', async () => {
  const phone = await createTestPhone();
  await phone.setConnected(false);
  await addRenter(phone);
  await openSyncLog(phone);
  expect(screen.getByText('Renter, Camille Martin')).toBeOnTheScreen();

  await performAction(() => phone.adapters.networkMonitor.setConnected(true));

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

it('shows the progress of a photo, named by zone and vehicle', async () => {
  const phone = await createTestPhone();
  const { rentalId } = await addOneZoneRental(phone);
  await phone.syncNow();
  await prepareDraft(phone, rentalId);
  phone.server.delayRequests({ route: 'PUT /media' });

  await openSyncLog(phone);

  expect(
    screen.getByRole('progressbar', { name: 'Photo of Rear, Horizon 600' }),
  ).toBeOnTheScreen();
});

it('gives the reason and the time of an automatic retry', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);
  phone.server.refuseRequests({ status: 503 }, { route: 'POST /sync/push' });

  await openSyncLog(phone);

  expect(
    screen.getByText('Next try at 10:00 · The server had a problem.'),
  ).toBeOnTheScreen();
});

it('retries one failed item', async () => {
  const { server } = await openLogWithFailures();

  await pressControl('Retry, Renter, Tom Hale');

  expect(server.listRecords('renter')).toMatchObject([
    { fullName: 'Tom Hale' },
  ]);
  expect(screen.getByRole('heading', { name: '1 failed' })).toBeOnTheScreen();
});

it('retries every failed item', async () => {
  const { server } = await openLogWithFailures();

  await pressControl('Retry all');

  expect(server.listRecords('renter')).toHaveLength(2);
  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
});

it('dismisses a photo that is lost for good', async () => {
  const phone = await createTestPhone();
  const { photo } = await addCheckin(phone);
  phone.adapters.databaseDriver.deleteMediaContent(photo.mediaId);
  await openSyncLog(phone);

  await pressControl('Dismiss, Photo of Rear, Horizon 600');

  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
});

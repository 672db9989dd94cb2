import { MINUTE_MS } from '../../../src/domain/time';
import {
  createPhonePair,
  createTestPhone,
} from '../../../test/createTestPhone';
import { addRenter } from '../../../test/scenarios';
import { addRenters, listRenterNames } from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

async function addRenterOnOtherPhone({ server }: TestPhone) {
  const otherPhone = await createTestPhone({ server });
  await addRenter(otherPhone);
  await otherPhone.syncNow();
}

it('pushes a burst of writes in one request after a second', async () => {
  const phone = await createTestPhone();
  await addRenters(phone, 3);

  await phone.advanceTime(1_000);

  expect(phone.server.countRequests('POST /sync/push')).toBe(1);
  expect(phone.server.listRecords('renter')).toHaveLength(3);
});

it('pushes at once when the app moves to the background', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);

  phone.adapters.device.setForeground(false);
  await phone.waitUntilIdle();

  expect(phone.server.listRecords('renter')).toHaveLength(1);
});

it('starts no loop for its own commits', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);
  await phone.syncNow();
  const requestCount = phone.server.requestedRoutes.length;

  await phone.advanceTime(5 * MINUTE_MS - 1);

  expect(phone.server.requestedRoutes).toHaveLength(requestCount);
});

it('pulls every five minutes', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  await addRenter(phoneA);
  await phoneA.syncNow();

  await phoneB.advanceTime(5 * MINUTE_MS);

  expect(await listRenterNames(phoneB)).toHaveLength(1);
});

it('pulls on a hint from the server', async () => {
  const phone = await createTestPhone();

  await addRenterOnOtherPhone(phone);

  expect(await listRenterNames(phone)).toHaveLength(1);
});

it('reopens a closed socket and pulls what it missed', async () => {
  const phone = await createTestPhone();
  phone.server.closeSockets();
  await addRenterOnOtherPhone(phone);
  expect(await listRenterNames(phone)).toHaveLength(0);

  await phone.advanceTime(5_000);

  expect(await listRenterNames(phone)).toHaveLength(1);
});

it('holds no socket in the background', async () => {
  const phone = await createTestPhone();

  phone.adapters.device.setForeground(false);

  expect(phone.server.countSockets()).toBe(0);
});

it('sends nothing after the session closes', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);
  await phone.session.closeSession();
  const requestCount = phone.server.requestedRoutes.length;

  await phone.advanceTime(10 * MINUTE_MS);
  await phone.setConnected(true);

  expect(phone.server.requestedRoutes).toHaveLength(requestCount);
  expect(phone.server.countSockets()).toBe(0);
});

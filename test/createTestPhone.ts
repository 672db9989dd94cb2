import { loadSqlite } from './fakes/fakeDatabaseDriver';
import { InMemoryServer } from './fakes/server/inMemoryServer';
import { TestPhone, type TestPhoneOptions } from './testPhone';

const createdPhones: TestPhone[] = [];

afterEach(async () => {
  for (const phone of createdPhones.splice(0)) {
    await phone.dispose();
  }
});

/** Returns a new installation at the sign-in step. It is disposed of after the test. */
export async function createSignedOutPhone(options?: TestPhoneOptions) {
  // The only real I/O of the fakes. A sign-in through the screens would not wait for it.
  await loadSqlite();
  const phone = new TestPhone(options);
  createdPhones.push(phone);
  await phone.session.restoreSession();
  return phone;
}

/** Returns a signed-in phone whose first sync is complete. */
export async function createTestPhone(options?: TestPhoneOptions) {
  const phone = await createSignedOutPhone(options);
  await phone.signIn();
  return phone;
}

/** Returns two phones of one account. The server sends no hints, so each syncs only when told to. */
export async function createPhonePair() {
  const server = new InMemoryServer();
  server.sendsHints = false;
  const phoneA = await createTestPhone({ server });
  const phoneB = await createTestPhone({ server });
  return { server, phoneA, phoneB };
}

/** Pushes from each phone in the given order, then lets each pull the result. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) {
    await phone.syncNow();
  }
}

import { randomUUID } from 'node:crypto';

import { createAccountApi } from '../../src/api/accountApi';
import { createAuthApi } from '../../src/api/authApi';
import { createAuthoriser } from '../../src/api/authoriser';
import type { PushOp } from '../../src/api/syncApi';
import type { Entity, SyncedRecord } from '../../src/domain/entities/records';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import type { InMemoryServer } from '../fakes/server/inMemoryServer';
import { TestPhone } from '../testPhone';

export interface ContractServer {
  /** Adapters whose transport and API address reach the server. */
  adapters: FakeAdapters;
  /** Runs `requestCode` and resolves to the code that it mails to `email`. */
  receiveCode(
    email: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string>;
}

export function connectToInMemoryServer(
  server: InMemoryServer,
): ContractServer {
  return {
    adapters: new TestPhone({ server }).adapters,
    async receiveCode(_email, sendRequest) {
      await sendRequest();
      return server.getLastMailedCode();
    },
  };
}

function createEmail() {
  return `${randomUUID()}@vans.example`;
}

export async function requestCode(
  { adapters, receiveCode }: ContractServer,
  email = createEmail(),
) {
  let challengeId = '';
  const code = await receiveCode(email, async () => {
    challengeId = await createAuthApi(adapters).requestCode(email, 'en');
  });
  return { challengeId, code };
}

/** Signs a new device in, by default to a new account. */
export async function signInDevice(
  server: ContractServer,
  email = createEmail(),
) {
  const { token, account } = await createAuthApi(server.adapters).verifyCode(
    await requestCode(server, email),
    'Test phone',
  );
  const api = createAccountApi(server.adapters, createAuthoriser(token));

  async function pushRecord(entity: Entity, record: SyncedRecord) {
    const [result] = await api.pushOps([buildPushOp(entity, record)]);
    return result!;
  }
  return { ...api, token, account, pushRecord };
}

export function buildPushOp(entity: Entity, payload: SyncedRecord): PushOp {
  const op = payload.deleted ? 'delete' : 'upsert';
  return { id: randomUUID(), entity, entityId: payload.id, op, payload };
}

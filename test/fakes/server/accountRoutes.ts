import { randomInt, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { MINUTE_MS, toTimestamp } from '../../../src/domain/time';
import {
  buildEmptyResponse,
  buildJsonResponse,
  ErrorResponse,
  readJsonBody,
  type ServerRequest,
} from './messages';
import type { Caller, ServerState } from './serverState';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPT_COUNT = 5;

export function requestCode(state: ServerState, request: ServerRequest) {
  const email = readJsonBody(request).email.trim().toLowerCase();
  if (!z.email().safeParse(email).success) {
    throw new ErrorResponse(422, 'invalidRequest');
  }
  const challengeId = randomUUID();
  const code = String(randomInt(100_000, 1_000_000));
  const expiresAtMs = state.getTimeMs() + CODE_LIFETIME_MS;

  state.challenges.set(challengeId, {
    email,
    code,
    expiresAtMs,
    attemptCount: 0,
  });
  state.mailedCodes.push(code);
  return buildJsonResponse({ challengeId });
}

export function verifyCode(state: ServerState, request: ServerRequest) {
  const { account } = findOrCreateAccount(state, consumeCode(state, request));
  const token = randomUUID();
  state.devices.push({
    id: randomUUID(),
    accountId: account.id,
    name: readJsonBody(request).deviceName,
    createdAt: toTimestamp(state.getTimeMs()),
    token,
    state: 'active',
  });
  return buildJsonResponse({ token, account });
}

export function authenticateCaller(
  state: ServerState,
  authorization: string | undefined,
): Caller {
  const device = state.devices.find(
    ({ token }) => authorization === `Bearer ${token}`,
  );
  if (!device) {
    throw new ErrorResponse(401, 'tokenInvalid');
  }
  if (state.deletedAccountIds.has(device.accountId)) {
    throw new ErrorResponse(410, 'accountDeleted');
  }
  const storedAccount = state.accounts.get(device.accountId);
  if (!storedAccount || device.state === 'revoked') {
    throw new ErrorResponse(401, 'deviceRevoked');
  }
  if (device.state === 'expired') {
    throw new ErrorResponse(401, 'tokenExpired');
  }
  return { device, storedAccount };
}

export function listDevices(state: ServerState, caller: Caller) {
  return buildJsonResponse(
    listActiveDevices(state, caller).map(({ id, name, createdAt }) => ({
      id,
      name,
      createdAt,
      lastSeenAt: createdAt,
      isCurrent: id === caller.device.id,
    })),
  );
}

export function revokeDevice(state: ServerState, caller: Caller, id: string) {
  const device = listActiveDevices(state, caller).find(item => item.id === id);
  if (device) {
    device.state = 'revoked';
  }
  return buildEmptyResponse();
}

export function deleteAccount(
  state: ServerState,
  { storedAccount: { account } }: Caller,
  request: ServerRequest,
) {
  if (consumeCode(state, request) !== account.email) {
    throw new ErrorResponse(400, 'invalidCode');
  }
  state.accounts.delete(account.id);
  state.deletedAccountIds.add(account.id);
  return buildEmptyResponse();
}

function listActiveDevices(state: ServerState, { device }: Caller) {
  return state.devices.filter(
    item => item.accountId === device.accountId && item.state === 'active',
  );
}

/** Returns the address to which the code was mailed. */
function consumeCode(state: ServerState, request: ServerRequest) {
  const { challengeId, code } = readJsonBody(request);
  const challenge = state.challenges.get(challengeId);
  if (!challenge || challenge.expiresAtMs <= state.getTimeMs()) {
    throw new ErrorResponse(400, 'invalidCode');
  }
  if (challenge.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
    throw new ErrorResponse(429, 'tooManyAttempts');
  }
  challenge.attemptCount += 1;
  if (challenge.code !== code) {
    throw new ErrorResponse(400, 'invalidCode');
  }
  state.challenges.delete(challengeId);
  return challenge.email;
}

function findOrCreateAccount(state: ServerState, email: string) {
  const storedAccount = [...state.accounts.values()].find(
    ({ account }) => account.email === email,
  ) ?? {
    account: {
      id: randomUUID(),
      providerUid: randomUUID(),
      email,
      createdAt: toTimestamp(state.getTimeMs()),
    },
    records: new Map(),
    media: new Map(),
    lastUpdatedAtMs: 0,
  };
  state.accounts.set(storedAccount.account.id, storedAccount);
  return storedAccount;
}

import { createHash } from 'node:crypto';

import { v4 as createUuidFromBytes } from 'uuid';

import type { Photo } from '../../src/domain/entities/photo';
import type { SignedRecord } from '../../src/domain/entities/records';
import { InMemoryServer } from '../fakes/server/inMemoryServer';
import { TestPhone } from '../testPhone';

export const PHONE_COUNT = 3;

/** One simulated account, with a log of the records and photos that its users created. */
export type World = ReturnType<typeof createWorld>;

export interface StepContext {
  world: World;
  phone: TestPhone;
  /** A random number from which the step derives each of its choices. */
  choice: number;
}

export type Action = (context: StepContext) => Promise<unknown> | unknown;

export function createWorld() {
  const server = new InMemoryServer();
  const createUuid = createUuidSequence();
  const phones = Array.from({ length: PHONE_COUNT }, () => {
    const phone = new TestPhone({ server });
    phone.adapters.random.createUuid = createUuid;
    return phone;
  });

  return {
    server,
    phones,
    backup: server.createBackup(),
    endFaultCallbacks: [] as (() => void)[],
    /** Each report and addendum as it was when its signing succeeded. */
    signedRecords: [] as SignedRecord[],
    photos: new Map<string, Photo>(),
    /** The photos that a user saw in a draft and then removed, or deleted with it. */
    discardedPhotoIds: new Set<string>(),
  };
}

/** Ids break ties, so a run is reproducible only when they are. */
function createUuidSequence() {
  let index = 0;
  return () => {
    index += 1;
    const random = createHash('sha256').update(String(index)).digest();
    return createUuidFromBytes({ random });
  };
}

/** Thrown by a step that finds nothing to act on. */
export class NoTargetError extends Error {}

export function pickItem<Item>(items: readonly Item[], choice: number) {
  if (items.length === 0) {
    throw new NoTargetError();
  }
  return items[choice % items.length]!;
}

import { z } from 'zod';

import type { SyncOp } from '../domain/entities/syncOp';
import type { Entity, SyncedRecord } from '../domain/entities/records';
import type { Unsubscribe } from '../interfaces/Clock';
import type { SocketRequest } from '../interfaces/HttpTransport';
import type { Authoriser } from './authoriser';
import { parseBody, type HttpAdapters, type HttpClient } from './httpClient';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

/** A later release may have written the record, so the receiver validates it. */
type WithUnknownRecord<Value> = Omit<Value, 'record'> & { record: unknown };

export interface PushOp extends Pick<SyncOp, 'id' | 'entityId' | 'op'> {
  entity: Entity;
  payload: SyncedRecord;
}

export type PushResult =
  WithUnknownRecord<Schemas['AcceptedOp']> | Schemas['RejectedOp'];

export type Change = WithUnknownRecord<Schemas['Change']>;

export interface PullPage extends Omit<Schemas['PullResponse'], 'changes'> {
  changes: Change[];
}

const pushResultSchema: z.ZodType<PushResult> = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z.literal('accepted'),
    record: z.unknown(),
    receivedAt: z.string().nullable(),
  }),
  z.object({
    id: z.string(),
    status: z.literal('rejected'),
    // Open-ended, as `entity` is below: a later server may add values.
    reason: z.custom<Schemas['RejectionReason']>(),
    detail: z.string(),
  }),
]);

const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });

const pullPageSchema: z.ZodType<PullPage> = z.object({
  changes: z.array(
    z.object({
      entity: z.custom<Entity>(),
      record: z.unknown(),
      receivedAt: z.string().nullable(),
    }),
  ),
  nextCursor: z.string(),
  hasMore: z.boolean(),
  totalCount: z.int().nullable(),
  epoch: z.string(),
  serverTime: z.string(),
});

export function createSyncApi(
  { configuration, httpTransport }: HttpAdapters,
  { sendRequest }: HttpClient,
  { authoriseRequest, getHeaders }: Authoriser,
) {
  async function pushOps(
    ops: PushOp[],
    timeoutMs?: number,
  ): Promise<PushResult[]> {
    const { data } = await authoriseRequest(headers =>
      sendRequest(
        (client, signal) =>
          client.POST('/sync/push', { body: { ops }, headers, signal }),
        timeoutMs,
      ),
    );
    return parseBody(pushResponseSchema, data).results;
  }

  async function pullPage(
    cursor: string | null,
    timeoutMs?: number,
  ): Promise<PullPage> {
    const params = { query: { since: cursor } };
    const { data } = await authoriseRequest(headers =>
      sendRequest(
        (client, signal) =>
          client.GET('/sync/pull', { params, headers, signal }),
        timeoutMs,
      ),
    );
    return parseBody(pullPageSchema, data);
  }

  function openHintSocket(
    listeners: Pick<SocketRequest, 'onMessage' | 'onClose'>,
  ): Unsubscribe {
    return httpTransport.openSocket({
      url: `${configuration.apiUrl.replace(/^http/, 'ws')}/sync/live`,
      headers: getHeaders(),
      ...listeners,
    });
  }

  return { pushOps, pullPage, openHintSocket };
}

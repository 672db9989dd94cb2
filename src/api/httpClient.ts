import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';

import type { Adapters } from '../interfaces/Adapters';
import type { TransferResponse } from '../interfaces/HttpTransport';
import {
  HttpError,
  parseRetryAfterMs,
  TransportError,
  type TransportFailure,
} from './apiError';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 30_000;

export type HttpAdapters = Pick<
  Adapters,
  'clock' | 'configuration' | 'httpTransport'
>;

interface RequestControl {
  signal: AbortController['signal'];
  restartTimeout(): void;
}

interface JsonResult<Data> {
  response: Response;
  data?: Data;
  error?: unknown;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A successful status with another body comes from something in between, such as a captive portal. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new TransportError('unreachable', result.error.message);
  }
  return result.data;
}

/** Gives each request a timeout, and turns each failure into `TransportError` or `HttpError`. */
export function createHttpClient({
  clock,
  configuration,
  httpTransport,
}: HttpAdapters) {
  const client = createClient<paths>({
    baseUrl: configuration.apiUrl,
    fetch: request => httpTransport.fetch(request),
  });
  const abortCallbacks = new Set<(failure: TransportFailure) => void>();

  async function runRequest<Result>(
    send: (control: RequestControl) => Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    const controller = new AbortController();
    // React Native's AbortSignal carries no reason.
    let failure: TransportFailure = 'unreachable';
    let cancelTimeout = startTimeout();

    function startTimeout(): () => void {
      return clock.startTimer(() => abortRequest('timeout'), timeoutMs);
    }

    function restartTimeout(): void {
      cancelTimeout();
      cancelTimeout = startTimeout();
    }

    function abortRequest(cause: TransportFailure): void {
      failure = cause;
      controller.abort();
    }

    abortCallbacks.add(abortRequest);
    try {
      return await send({ signal: controller.signal, restartTimeout });
    } catch (error) {
      throw new TransportError(failure, String(error));
    } finally {
      cancelTimeout();
      abortCallbacks.delete(abortRequest);
    }
  }

  async function sendRequest<Data>(
    send: (
      client: Client<paths>,
      signal: RequestControl['signal'],
    ) => Promise<JsonResult<Data>>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<{ data: Data; response: Response }> {
    const { data, error, response } = await runRequest(
      ({ signal }) => send(client, signal),
      timeoutMs,
    );
    if (!response.ok) {
      const retryAfter = response.headers.get('retry-after');
      throw buildHttpError(response.status, error, retryAfter);
    }
    // openapi-fetch sets `data` for every successful response.
    return { data: data as Data, response };
  }

  /** `timeoutMs` limits the time without progress, so a large file on a slow link completes. */
  async function transferFile(
    send: (control: RequestControl) => Promise<TransferResponse>,
    timeoutMs: number,
  ): Promise<TransferResponse> {
    const response = await runRequest(send, timeoutMs);
    const { status, headers, body } = response;
    if (status !== 200) {
      throw buildHttpError(status, parseJson(body), headers['retry-after']);
    }
    return response;
  }

  function buildHttpError(
    status: number,
    body: unknown,
    retryAfter: string | null | undefined,
  ): HttpError {
    const retryAfterMs = parseRetryAfterMs(retryAfter, clock.getTimeMs());
    return new HttpError(status, body, retryAfterMs);
  }

  function abortRequests(): void {
    abortCallbacks.forEach(abortRequest => abortRequest('aborted'));
  }

  return { sendRequest, transferFile, abortRequests };
}

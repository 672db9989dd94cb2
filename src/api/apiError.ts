import { z } from 'zod';

import type { components } from './schema.generated';

type ServerErrorCode = components['schemas']['ErrorCode'];

/** `aborted` means that the app cancelled the request. */
export type TransportFailure = 'unreachable' | 'timeout' | 'aborted';

/** A request that got no usable response. The server may still have applied it. */
export class TransportError extends Error {
  readonly failure: TransportFailure;

  constructor(failure: TransportFailure, detail: string) {
    super(`request failed (${failure}): ${detail}`);
    this.failure = failure;
  }
}

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

/** A response with an error status, from the API or from a proxy in front of it. */
export class HttpError extends Error {
  readonly status: number;
  /** 0 without a `Retry-After` header. */
  readonly retryAfterMs: number;
  private readonly code: string | null;

  constructor(status: number, body: unknown, retryAfterMs: number) {
    const { data } = errorBodySchema.safeParse(body);
    super(`server answered ${status}: ${data?.detail ?? 'no detail'}`);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.code = data?.code ?? null;
  }

  hasCode(code: ServerErrorCode): boolean {
    return this.code === code;
  }
}

export function hasErrorCode(error: unknown, code: ServerErrorCode): boolean {
  return error instanceof HttpError && error.hasCode(code);
}

/** Reads both forms of `Retry-After`: a number of seconds and an HTTP date. */
export function parseRetryAfterMs(
  header: string | null | undefined,
  timeMs: number,
): number {
  if (!header) {
    return 0;
  }
  const delayMs = /^\d{1,9}$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - timeMs;
  return delayMs > 0 ? delayMs : 0;
}

import type { components } from '../../../src/api/schema.generated';

export type ErrorCode = components['schemas']['ErrorCode'];

export interface ServerRequest {
  method: string;
  url: URL;
  /** Header names are lower-case. */
  headers: Record<string, string>;
  /** For an upload, the content of the multipart field. */
  body: Buffer;
}

export interface ServerResponse {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

/** Thrown by a route to answer with an error. */
export class ErrorResponse extends Error {
  readonly response: ServerResponse;

  constructor(status: number, code: ErrorCode) {
    super(code);
    this.response = buildJsonResponse({ code, detail: code }, status);
  }
}

export function buildJsonResponse(body: unknown, status = 200): ServerResponse {
  return {
    status,
    headers: { 'content-type': 'application/json' },
    body: Buffer.from(JSON.stringify(body)),
  };
}

export function buildEmptyResponse(): ServerResponse {
  return { status: 204, headers: {}, body: Buffer.alloc(0) };
}

export function readJsonBody(request: ServerRequest) {
  return JSON.parse(request.body.toString());
}

/** Returns a text such as `PUT /media/3f2a…`. */
export function formatRoute({ method, url }: ServerRequest) {
  return `${method} ${url.pathname}`;
}

export function toLowerCaseHeaders(headers: Record<string, string> | Headers) {
  const lowerCaseHeaders: Record<string, string> = {};
  new Headers(headers).forEach((value: string, name: string) => {
    lowerCaseHeaders[name] = value;
  });
  return lowerCaseHeaders;
}

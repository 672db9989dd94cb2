import {
  buildJsonResponse,
  formatRoute,
  type ErrorCode,
  type ServerRequest,
  type ServerResponse,
} from './messages';

/** A fault affects every request unless these narrow it. */
export interface FaultFilter {
  /** The start of a route, such as `POST /sync/push` or `PUT /media`. */
  route?: string;
  /** A text that the request's body contains. */
  bodyText?: string;
  /** The fault ends by itself after this many requests. */
  requestCount?: number;
}

export interface Refusal {
  status: number;
  /** Omit it for an answer from a proxy. */
  code?: ErrorCode;
  retryAfterSeconds?: number;
}

type Interceptor = (respond: () => ServerResponse) => Promise<ServerResponse>;

interface Fault extends Required<FaultFilter> {
  intercept: Interceptor;
}

/** Each method starts a fault and returns the function that ends it. */
export class FaultInjector {
  private readonly faults = new Set<Fault>();

  refuseRequests(
    { status, code, retryAfterSeconds }: Refusal,
    filter?: FaultFilter,
  ) {
    const response = buildJsonResponse({ code, detail: 'refused' }, status);
    if (retryAfterSeconds) {
      response.headers['retry-after'] = String(retryAfterSeconds);
    }
    return this.addFault(async () => response, filter);
  }

  /** The connection fails before the server sees the request. */
  dropRequests(filter?: FaultFilter) {
    return this.addFault(async () => {
      throw new Error('request was dropped');
    }, filter);
  }

  /** The server commits the request, then the connection fails. */
  dropResponses(filter?: FaultFilter) {
    return this.addFault(async respond => {
      respond();
      throw new Error('response was dropped');
    }, filter);
  }

  /** The requests reach the server when the fault ends, also those that the phone has abandoned. */
  delayRequests(filter?: FaultFilter) {
    const releaseCallbacks: (() => void)[] = [];
    const removeFault = this.addFault(async respond => {
      await new Promise<void>(resolve => releaseCallbacks.push(resolve));
      return respond();
    }, filter);

    return () => {
      removeFault();
      releaseCallbacks.forEach(release => release());
    };
  }

  protected async applyFaults(
    request: ServerRequest,
    respond: () => ServerResponse,
  ) {
    const fault = [...this.faults].find(
      ({ route, bodyText, requestCount }) =>
        requestCount > 0 &&
        formatRoute(request).startsWith(route) &&
        request.body.includes(bodyText),
    );
    if (!fault) {
      return respond();
    }
    fault.requestCount -= 1;
    return fault.intercept(respond);
  }

  private addFault(intercept: Interceptor, filter?: FaultFilter) {
    const defaults = { route: '', bodyText: '', requestCount: Infinity };
    const fault = { ...defaults, ...filter, intercept };
    this.faults.add(fault);
    return () => {
      this.faults.delete(fault);
    };
  }
}

import { HttpError, TransportError } from '../api/apiError';
import { findAccessLoss } from '../api/authoriser';
import { RequestFailedError, type RequestFailureCode } from '../domain/errors';

/** Rethrows the failure of a request that the user waits for, with a code that has a message. */
export function throwRequestError(error: unknown): never {
  if (error instanceof TransportError) {
    throw new RequestFailedError('serverUnreachable', error.message);
  }
  if (error instanceof HttpError) {
    throw new RequestFailedError(getFailureCode(error), error.message);
  }
  throw error;
}

function getFailureCode(error: HttpError): RequestFailureCode {
  if (error.hasCode('invalidCode')) {
    return 'invalidCode';
  }
  if (error.hasCode('tooManyAttempts')) {
    return 'tooManyAttempts';
  }
  if (error.status === 429) {
    return 'rateLimited';
  }
  return findAccessLoss(error) ? 'signInRequired' : 'serverUnreachable';
}

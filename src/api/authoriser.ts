import { hasErrorCode } from './apiError';

export type AccessLoss = 'tokenExpired' | 'deviceRevoked' | 'accountDeleted';

type AuthorisationHeaders = Record<'Authorization', string>;

export type Authoriser = ReturnType<typeof createAuthoriser>;

/** Reads the error code, never the status alone: a proxy's 410 must not erase an account. */
export function findAccessLoss(error: unknown): AccessLoss | null {
  if (hasErrorCode(error, 'accountDeleted')) {
    return 'accountDeleted';
  }
  if (hasErrorCode(error, 'deviceRevoked')) {
    return 'deviceRevoked';
  }
  return hasErrorCode(error, 'tokenExpired') ||
    hasErrorCode(error, 'tokenInvalid')
    ? 'tokenExpired'
    : null;
}

/** Holds the bearer token, and reports when the server stops accepting it. */
export function createAuthoriser(
  initialToken: string,
  onAccessLoss?: (loss: AccessLoss) => void,
) {
  let token = initialToken;

  function getHeaders(): AuthorisationHeaders {
    return { Authorization: `Bearer ${token}` };
  }

  async function authoriseRequest<Result>(
    send: (headers: AuthorisationHeaders) => Promise<Result>,
  ): Promise<Result> {
    const sentToken = token;
    try {
      return await send(getHeaders());
    } catch (error) {
      const loss = findAccessLoss(error);
      // A late refusal of a replaced token says nothing about the current one.
      if (loss && sentToken === token) {
        onAccessLoss?.(loss);
      }
      throw error;
    }
  }

  function replaceToken(newToken: string): void {
    token = newToken;
  }

  return { getHeaders, authoriseRequest, replaceToken };
}

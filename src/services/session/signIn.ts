import { hasErrorCode } from '../../api/apiError';
import {
  createAuthApi,
  type CodeSubmission,
  type Credentials,
} from '../../api/authApi';
import type { Language } from '../../domain/entities/fields';
import { RequestFailedError } from '../../domain/errors';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signInCode';
import { normaliseEmail } from '../../domain/typedInput';
import type { Adapters } from '../../interfaces/Adapters';
import { throwRequestError } from '../requestErrors';

/** Accepts a code as people paste it, such as `123 456`. */
export function normaliseSubmission({
  challengeId,
  code,
}: CodeSubmission): CodeSubmission {
  const digits = code.replace(/\D/g, '');
  if (digits.length !== SIGN_IN_CODE_LENGTH) {
    throw new RequestFailedError(
      'invalidCode',
      `code must have ${SIGN_IN_CODE_LENGTH} digits, received ${digits.length}`,
    );
  }
  return { challengeId, code: digits };
}

/** Mails a code in `language`. Resolves to the challenge id. */
export async function requestCode(
  adapters: Adapters,
  email: string,
  language: Language,
): Promise<string> {
  const authApi = createAuthApi(adapters);
  try {
    return await authApi.requestCode(normaliseEmail(email), language);
  } catch (error) {
    if (hasErrorCode(error, 'invalidRequest')) {
      throw new RequestFailedError('invalidEmail', 'server refused email');
    }
    return throwRequestError(error);
  }
}

export function exchangeCode(
  adapters: Adapters,
  submission: CodeSubmission,
): Promise<Credentials> {
  const deviceName = adapters.device.getName().slice(0, MAX_NAME_LENGTH);
  return createAuthApi(adapters)
    .verifyCode(normaliseSubmission(submission), deviceName)
    .catch(throwRequestError);
}

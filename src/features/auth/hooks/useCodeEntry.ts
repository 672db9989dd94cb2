import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DomainError } from '../../../domain/errors';
import {
  parseCodeEntry,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/signInCode';
import { describeError } from '../../../i18n/domainText';
import type { SessionService } from '../../../services/session/sessionService';
import { useSession } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useToast } from '../../../shared/hooks/useToast';
import type { CodeChallenge } from '../../../shared/types/navigation';

export interface CodeEntryOptions {
  challenge: CodeChallenge;
  onSubmit: SessionService['verifyCode'];
  /** A destructive action waits for its button. Any other submits at the last digit. */
  destructive?: boolean;
}

export function useCodeEntry({
  challenge,
  onSubmit,
  destructive = false,
}: CodeEntryOptions) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const requestCode = useSession(state => state.requestCode);
  const [challengeId, setChallengeId] = useState(challenge.challengeId);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);

  const submission = useAction(async (enteredCode: string) => {
    setError(null);
    await onSubmit({ challengeId, code: enteredCode }).catch(setError);
  });

  const resend = useAction(async () => {
    setChallengeId(await requestCode(challenge.email, language));
    clearCode();
    showToast(t('auth.code.resent'));
  });

  function clearCode() {
    setCode('');
    setError(null);
  }

  function changeCode(text: string) {
    const nextCode = parseCodeEntry(code, text);
    // A stray space must not spend one of the challenge's attempts.
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !destructive) {
      submission.runAction(nextCode);
    }
  }

  return {
    challengeId,
    code,
    errorCode: error instanceof DomainError ? error.code : null,
    errorMessage: error ? describeError(error, language) : null,
    isBusy: submission.isRunning || resend.isRunning,
    changeCode,
    clearCode,
    submitCode: () => submission.runAction(code),
    resendCode: resend.runAction,
  };
}

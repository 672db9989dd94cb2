import { useState } from 'react';

import { describeError } from '../../../i18n/domainText';
import { useSession } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import type { CodeChallenge } from '../../../shared/types/navigation';

/** Mails a code, and keeps a failure in `requestError` so that it stays beside its retry button. */
export function useCodeRequest(onSent: (challenge: CodeChallenge) => void) {
  const requestCode = useSession(state => state.requestCode);
  const language = useLanguage();
  const [requestError, setRequestError] = useState<string | null>(null);

  const { runAction, isRunning } = useAction(async (email: string) => {
    setRequestError(null);
    try {
      onSent({ email, challengeId: await requestCode(email, language) });
    } catch (error) {
      setRequestError(describeError(error, language));
    }
  });

  return { sendCode: runAction, isSending: isRunning, requestError };
}

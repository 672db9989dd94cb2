import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { CodeChallenge } from '../../../shared/types/navigation';
import type { CodeEntryOptions } from '../hooks/useCodeEntry';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { CodeForm } from './CodeForm';
import { SendCodeButton } from './SendCodeButton';

interface CodeConfirmationProps extends Omit<CodeEntryOptions, 'challenge'> {
  title: string;
  submitLabel: string;
  /** The explanation that is shown until the user asks for the code. */
  children: ReactNode;
}

/** A screen that confirms an action with a code mailed to the signed-in account. */
export function CodeConfirmation({
  title,
  children,
  ...formProps
}: CodeConfirmationProps) {
  const { t } = useTranslation();
  const { account } = useServices();
  const navigation = useStackNavigation();
  const [challenge, setChallenge] = useState<CodeChallenge | null>(null);
  const { sendCode, isSending, requestError } = useCodeRequest(setChallenge);

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={title} onClose={navigation.goBack} />}
      footer={
        !challenge && (
          <SendCodeButton
            error={requestError}
            busy={isSending}
            onPress={() => sendCode(account.email)}
          />
        )
      }
    >
      {challenge ? (
        <CodeForm {...formProps} challenge={challenge} />
      ) : (
        <>
          {children}
          <Notice
            icon="email-outline"
            message={t('auth.code.willSendTo', { email: account.email })}
          />
        </>
      )}
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { emailFormSchema } from '../../../domain/forms/emailForm';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { CodeChallenge } from '../../../shared/types/navigation';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { SendCodeButton } from './SendCodeButton';

interface EmailFormProps {
  onCodeSent: (challenge: CodeChallenge) => void;
}

export function EmailForm({ onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const { sendCode, isSending, requestError } = useCodeRequest(onCodeSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitEmail = handleSubmit(({ email }) => {
    // Android does not report an already open keyboard to the next screen.
    Keyboard.dismiss();
    return sendCode(email);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        hint={requestError ? undefined : t('auth.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <SendCodeButton
        error={requestError}
        busy={isSending}
        onPress={submitEmail}
      />
    </>
  );
}

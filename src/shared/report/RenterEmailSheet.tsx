import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { emailFormSchema } from '../../domain/forms/emailForm';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { Sheet } from '../components/Sheet';
import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';

interface RenterEmailSheetProps extends SheetVisibility {
  renterName: string;
  initialEmail: string;
  onSubmit: (email: string) => void;
}

export function RenterEmailSheet({
  renterName,
  initialEmail,
  onSubmit,
  ...visibility
}: RenterEmailSheetProps) {
  const { t } = useTranslation();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    values: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) =>
    closeWithResult(() => onSubmit(email)),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('reports.send.emailTitle')}
      footer={
        <Button
          icon="email-fast-outline"
          label={t('reports.send.saveAndSend')}
          onPress={submitEmail}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('reports.send.emailLabel')}
        hint={t('reports.send.emailHint', { name: renterName })}
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Sheet>
  );
}

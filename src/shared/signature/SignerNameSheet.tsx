import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signerFormSchema } from '../../domain/forms/signingForms';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { Sheet } from '../components/Sheet';
import type { SheetVisibility } from '../hooks/useSheetResult';

interface SignerNameSheetProps extends SheetVisibility {
  signerName: string;
  onSave: (signerName: string) => void;
}

export function SignerNameSheet({
  signerName,
  onSave,
  ...visibility
}: SignerNameSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signerFormSchema),
    defaultValues: { signerName },
  });
  const saveName = handleSubmit(values => {
    onSave(values.signerName);
    visibility.onClose();
  });

  return (
    <Sheet
      {...visibility}
      title={t('signing.signer.nameTitle')}
      footer={<Button label={t('common.save')} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="signerName"
        label={t('signing.signer.name')}
        hint={t('signing.signer.nameHint')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  declarationFormSchema,
  type DeclarationValues,
} from '../../../domain/forms/signingForms';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Sheet } from '../../../shared/components/Sheet';
import { getNextKeyProps } from '../../../shared/forms/returnKey';
import type { SheetVisibility } from '../../../shared/hooks/useSheetResult';

interface DeclarationSheetProps extends SheetVisibility {
  onSubmit: (values: DeclarationValues) => void;
}

/** Keeps what was typed when it is dismissed and opened again. */
export function DeclarationSheet({
  onSubmit,
  ...visibility
}: DeclarationSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm<DeclarationValues>({
    resolver: zodResolver(declarationFormSchema),
    defaultValues: { reason: 'absent', signerName: '', explanation: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  return (
    <Sheet
      {...visibility}
      title={t('signing.declaration.title')}
      footer={
        <Button label={t('common.continue')} onPress={handleSubmit(onSubmit)} />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('signing.declaration.reasonLabel')}
        options={declarationFormSchema.shape.reason.options.map(reason => ({
          value: reason,
          label: t(`signing.declaration.reason.${reason}`),
        }))}
        value={reasonField.value}
        onChange={reasonField.onChange}
      />
      <FormTextField
        control={control}
        name="signerName"
        label={t('signing.declaration.witnessName')}
        hint={t('signing.declaration.witnessHint')}
        autoCapitalize="words"
        autoComplete="name"
        {...getNextKeyProps(() => setFocus('explanation'))}
      />
      <FormTextField
        multiline
        control={control}
        name="explanation"
        label={t('signing.declaration.explanation')}
        placeholder={t(`signing.declaration.example.${reasonField.value}`)}
      />
    </Sheet>
  );
}

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../components/SelectField';
import { useFormField, type FormFieldProps } from '../hooks/useFormField';
import { useSheet } from '../hooks/useSheet';
import { CurrencySheet } from './CurrencySheet';

export function FormCurrencyField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: FormFieldProps<Values, Output> & { hint?: string }) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const { field } = useFormField({ control, name });

  return (
    <>
      <SelectField
        label={t('rentals.currency')}
        hint={hint}
        value={field.value}
        onPress={openSheet}
      />
      <CurrencySheet
        {...sheetProps}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}

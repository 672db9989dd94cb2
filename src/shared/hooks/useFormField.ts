import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Binds one field and translates its error, whose message is a translation key. */
export function useFormField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({ control, name }: FormFieldProps<Values, Output, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message;

  return {
    field,
    error: errorKey && t(errorKey, { defaultValue: t('common.invalidValue') }),
  };
}

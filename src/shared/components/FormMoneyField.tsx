import type { FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldProps } from '../hooks/useFormField';
import { MoneyField, type MoneyFieldProps } from './MoneyField';

type UnboundProps = Omit<
  MoneyFieldProps,
  'ref' | 'cents' | 'onChangeCents' | 'onBlur' | 'error'
>;

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & UnboundProps) {
  const { field, error } = useFormField({ control, name });

  return (
    <MoneyField
      {...fieldProps}
      ref={field.ref}
      cents={field.value ?? 0}
      onChangeCents={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}

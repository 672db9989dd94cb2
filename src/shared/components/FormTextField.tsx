import type { FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldProps } from '../hooks/useFormField';
import { TextField, type TextFieldProps } from './TextField';

type UnboundProps = Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'
>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & UnboundProps) {
  const { field, error } = useFormField({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}

import { sanitiseText } from '../../domain/text';
import { TextField, type TextFieldProps } from '../components/TextField';
import { useAutosavedValue } from './useAutosavedValue';

interface AutosaveTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'defaultValue' | 'onChangeText'
> {
  /** The stored text. It may lag behind the typing, or never update. */
  storedText: string;
  onSave: (text: string) => Promise<unknown>;
  maxLength: number;
}

/** Saves each change. The text being typed is local state, so a slow save loses no keystroke. */
export function AutosaveTextField({
  storedText,
  onSave,
  ...fieldProps
}: AutosaveTextFieldProps) {
  const [text, setText] = useAutosavedValue(storedText, onSave);

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={editedText => setText(sanitiseText(editedText))}
    />
  );
}

import { useServices } from '../../../../shared/contexts';
import { AutosaveTextField } from '../../../../shared/forms/AutosaveTextField';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';

interface DraftTextFieldProps {
  name: 'remarks' | 'legalNoticesText';
  label: string;
  placeholder?: string;
  hint?: string;
  maxLength: number;
}

export function DraftTextField({ name, ...fieldProps }: DraftTextFieldProps) {
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const storedText = useDraft(({ document }) => document[name]);

  return (
    <AutosaveTextField
      {...fieldProps}
      multiline
      storedText={storedText}
      onSave={text => inspection.updateFields(reportId, { [name]: text })}
    />
  );
}

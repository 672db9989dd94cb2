import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { useToast } from '../hooks/useToast';

interface SubmissionOptions<Input, Result> {
  /** Translated sentences that the user must accept before `saveInput` runs. */
  listWarnings?: (input: Input) => Promise<string[]>;
  saveInput: (input: Input) => Promise<Result>;
  savedMessage: string;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Result) => void;
}

export interface FormSubmission {
  submitForm: () => void;
  isSaving: boolean;
  warnings: string[];
  acceptWarnings: () => void;
  dismissWarnings: () => void;
  /** Leaves without saving or asking, as after deleting the record. */
  closeForm: (message: string) => void;
  guardSheetProps: ReturnType<typeof useLeaveGuard>['guardSheetProps'];
}

/** Validates, warns, saves and leaves, and guards unsaved edits. Pass the result to `FormScreen`. */
export function useFormSubmission<Values extends FieldValues, Input, Result>(
  form: UseFormReturn<Values, unknown, Input>,
  {
    listWarnings,
    saveInput,
    savedMessage,
    onSaved,
  }: SubmissionOptions<Input, Result>,
): FormSubmission {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { allowLeaving, guardSheetProps } = useLeaveGuard(
    form.formState.isDirty,
  );
  const [warnings, setWarnings] = useState<string[]>([]);
  const { runAction: validateForm, isRunning } = useAction(
    (onValid: (input: Input) => Promise<void>) => form.handleSubmit(onValid)(),
  );

  async function saveUnlessWarned(input: Input): Promise<void> {
    Keyboard.dismiss();
    const foundWarnings = (await listWarnings?.(input)) ?? [];
    setWarnings(foundWarnings);
    if (foundWarnings.length === 0) {
      await saveAndLeave(input);
    }
  }

  async function saveAndLeave(input: Input): Promise<void> {
    const result = await saveInput(input);
    closeForm(savedMessage, onSaved && (() => onSaved(result)));
  }

  function closeForm(message: string, leaveScreen = navigation.goBack): void {
    showToast(message);
    allowLeaving();
    leaveScreen();
  }

  return {
    submitForm: () => validateForm(saveUnlessWarned),
    isSaving: isRunning,
    warnings,
    acceptWarnings: () => validateForm(saveAndLeave),
    dismissWarnings: () => setWarnings([]),
    closeForm,
    guardSheetProps,
  };
}

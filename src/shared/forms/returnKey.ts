/** Returns the props of a text field whose return key calls `focusNextField` and keeps the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}

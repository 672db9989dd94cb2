import { useCallback, useContext, useEffect, useState } from 'react';

import { useErrorToast } from '../hooks/useErrorToast';
import { RegisterUnsavedEditContext } from './AutosaveProvider';

/** Returns a function that shows the failure of `save`, and reports an unsaved edit until a later save succeeds. */
export function useSaveTracker(): (save: Promise<unknown>) => Promise<void> {
  const showError = useErrorToast();
  const registerUnsavedEdit = useContext(RegisterUnsavedEditContext);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () => (hasFailed ? registerUnsavedEdit?.() : undefined),
    [hasFailed, registerUnsavedEdit],
  );

  return useCallback(
    async save => {
      try {
        await save;
        setHasFailed(false);
      } catch (error) {
        setHasFailed(true);
        showError(error);
      }
    },
    [showError],
  );
}

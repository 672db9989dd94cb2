import { createContext, useCallback, useState, type ReactNode } from 'react';

/** Marks an edit as unsaved, and returns the function that removes the mark. */
export const RegisterUnsavedEditContext = createContext<
  (() => () => void) | null
>(null);
export const HasUnsavedEditsContext = createContext(false);

/** Tells a `SaveStatusPill` whether any autosaved field shows an edit that was not stored. */
export function AutosaveProvider({ children }: { children: ReactNode }) {
  const [unsavedEditCount, setUnsavedEditCount] = useState(0);

  const registerUnsavedEdit = useCallback(() => {
    setUnsavedEditCount(count => count + 1);
    return () => setUnsavedEditCount(count => count - 1);
  }, []);

  return (
    <RegisterUnsavedEditContext value={registerUnsavedEdit}>
      <HasUnsavedEditsContext value={unsavedEditCount > 0}>
        {children}
      </HasUnsavedEditsContext>
    </RegisterUnsavedEditContext>
  );
}

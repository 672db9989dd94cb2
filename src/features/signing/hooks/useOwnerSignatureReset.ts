import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onReset` when a change to the draft, such as new rates from another phone, clears the owner's signature. */
export function useOwnerSignatureReset(
  hasOwnerSigned: boolean,
  onReset: () => void,
): void {
  const hadOwnerSigned = useRef(hasOwnerSigned);
  const notifyReset = useEffectEvent(onReset);

  useEffect(() => {
    if (hadOwnerSigned.current && !hasOwnerSigned) {
      notifyReset();
    }
    hadOwnerSigned.current = hasOwnerSigned;
  }, [hasOwnerSigned]);
}

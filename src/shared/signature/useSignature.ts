import { useRef, useState, type RefObject } from 'react';

import { DomainError } from '../../domain/errors';
import type { SignaturePadHandle } from '../../interfaces/SignaturePad';
import { useAction } from '../hooks/useAction';

export interface SignatureControl {
  padRef: RefObject<SignaturePadHandle | null>;
  /** The last submission found an empty pad or a dot. */
  isRefused: boolean;
  onEdit: () => void;
}

interface SignatureSubmission {
  /** Spread on `SignatureCard`. */
  cardProps: SignatureControl;
  submitSignature: () => Promise<void>;
  isSigning: boolean;
}

/** Passes the pad's image to `sign`, one call at a time. The strokes stay after a failure. */
export function useSignature(
  sign: (imageBase64: string | null) => Promise<unknown>,
): SignatureSubmission {
  const padRef = useRef<SignaturePadHandle>(null);
  const [isRefused, setIsRefused] = useState(false);

  const { runAction, isRunning } = useAction(async () => {
    try {
      await sign((await padRef.current?.readSignature()) ?? null);
    } catch (error) {
      if (error instanceof DomainError && error.code === 'signatureTooSmall') {
        setIsRefused(true);
      } else {
        throw error;
      }
    }
  });

  return {
    cardProps: { padRef, isRefused, onEdit: () => setIsRefused(false) },
    submitSignature: runAction,
    isSigning: isRunning,
  };
}

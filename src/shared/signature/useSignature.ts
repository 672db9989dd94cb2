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

interface SignatureSubmission<Arguments extends unknown[]> {
  /** Spread on `SignatureCard`. */
  cardProps: SignatureControl;
  submitSignature: (...args: Arguments) => Promise<void>;
  isSigning: boolean;
}

/** Passes the pad's image to `sign`, one call at a time. The strokes stay after a failure. */
export function useSignature<Arguments extends unknown[]>(
  sign: (imageBase64: string | null, ...args: Arguments) => Promise<unknown>,
): SignatureSubmission<Arguments> {
  const padRef = useRef<SignaturePadHandle>(null);
  const [isRefused, setIsRefused] = useState(false);

  const { runAction, isRunning } = useAction(async (...args: Arguments) => {
    try {
      await sign((await padRef.current?.readSignature()) ?? null, ...args);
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

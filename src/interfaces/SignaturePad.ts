import type { Ref } from 'react';

export interface SignaturePadHandle {
  /** Resolves to a transparent PNG in base64, or null when the pad is empty. */
  readSignature(): Promise<string | null>;
  clearSignature(): void;
}

/** The pad fills its parent, has a transparent background and keeps its strokes across renders. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  inkColor: string;
  onStrokeStart: () => void;
  onStrokeEnd: () => void;
}

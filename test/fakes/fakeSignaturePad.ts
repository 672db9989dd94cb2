import { useEffect, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '../../src/interfaces/SignaturePad';
import { encodeFakeImage } from './fakeImageProcessor';

export function encodeFakeSignature(extentFraction = 0.6) {
  return encodeFakeImage({ format: 'png', extentFraction }).toString('base64');
}

/** The strokes live in the mounted pad, so unmounting it loses them, as on a phone. */
export function createFakeSignaturePad() {
  let drawOnMountedPad: ((base64: string) => void) | null = null;

  function SignaturePad({
    ref,
    onStrokeStart,
    onStrokeEnd,
  }: SignaturePadProps) {
    const strokes = useRef<string | null>(null);

    useImperativeHandle(ref, () => ({
      readSignature: async () => strokes.current,
      clearSignature: () => {
        strokes.current = null;
      },
    }));
    useEffect(() => {
      drawOnMountedPad = base64 => {
        onStrokeStart();
        strokes.current = base64;
        onStrokeEnd();
      };
      return () => {
        drawOnMountedPad = null;
      };
    });
    return null;
  }

  function drawSignature(base64 = encodeFakeSignature()) {
    if (!drawOnMountedPad) {
      throw new Error('no signature pad is mounted');
    }
    drawOnMountedPad(base64);
  }

  return { SignaturePad, drawSignature };
}

import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import CanvasPad from 'signature_pad';

import type { SignaturePadProps } from '../../src/interfaces/SignaturePad';
import { stripDataUrlPrefix } from './base64';

const PIXEL_RATIO = 2;

export function SignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<CanvasPad>(null);
  const startStroke = useEffectEvent((pad: CanvasPad) => {
    pad.penColor = inkColor;
    onStrokeStart();
  });
  const endStroke = useEffectEvent(onStrokeEnd);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return;
    }
    const pad = new CanvasPad(canvas, {
      minWidth: 1,
      maxWidth: 2,
      throttle: 0,
    });
    pad.addEventListener('beginStroke', () => startStroke(pad));
    pad.addEventListener('endStroke', () => endStroke());
    padRef.current = pad;
    const observer = new ResizeObserver(() => resizeCanvas(canvas, pad));
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async readSignature() {
      const pad = padRef.current;
      return !pad || pad.isEmpty() ? null : stripDataUrlPrefix(pad.toDataURL());
    },
    clearSignature: () => padRef.current?.clear(),
  }));

  return (
    <canvas
      ref={canvasRef}
      className="fill-parent"
      role="img"
      aria-label={accessibilityLabel}
      data-testid="signature-pad"
    />
  );
}

/** Resizing erases a canvas, so the strokes are drawn again. */
function resizeCanvas(canvas: HTMLCanvasElement, pad: CanvasPad): void {
  canvas.width = canvas.offsetWidth * PIXEL_RATIO;
  canvas.height = canvas.offsetHeight * PIXEL_RATIO;
  canvas.getContext('2d')?.scale(PIXEL_RATIO, PIXEL_RATIO);
  pad.fromData(pad.toData());
}

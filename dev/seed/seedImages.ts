import type { CapturedFile } from '../../src/services/media/captureService';
import { stripDataUrlPrefix } from '../adapters/base64';
import { writeTemporaryFile } from '../adapters/fileStore';
import { createCanvasContext } from '../canvas';
import { buildSignatureStrokes } from '../drawings/signature';
import {
  renderDrawingJpeg,
  type DrawingOptions,
  type DrawingSubject,
} from '../drawings/vanDrawing';

const SIGNATURE_SIZE = { width: 680, height: 320 };

export async function createPhotoFile(
  subject: DrawingSubject,
  options?: DrawingOptions,
): Promise<CapturedFile> {
  const jpeg = await renderDrawingJpeg(subject, options);
  return {
    path: writeTemporaryFile(`${subject}.jpg`, jpeg),
    captureSource: 'camera',
  };
}

/** Returns a transparent PNG in base64, as the signature pad does. */
export function createSignatureImage(name: string): string {
  const context = createCanvasContext(SIGNATURE_SIZE);
  context.strokeStyle = '#10192E';
  context.lineWidth = 5;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const stroke of buildSignatureStrokes(name)) {
    context.beginPath();
    for (const { x, y } of stroke) {
      context.lineTo(x * SIGNATURE_SIZE.width, y * SIGNATURE_SIZE.height);
    }
    context.stroke();
  }
  return stripDataUrlPrefix(context.canvas.toDataURL());
}

import type { ZoneRegion } from '../../src/domain/entities/vehicle';
import {
  drawFront,
  drawLeftSide,
  drawRear,
  drawRightSide,
  drawRoof,
  drawTyre,
} from './exterior';
import {
  drawCab,
  drawDashboard,
  drawEquipment,
  drawLivingArea,
} from './interior';
import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  drawScratch,
  type Appearance,
} from './scenery';

export type DrawingSubject = ZoneRegion | 'dashboard' | 'equipment';

export interface DrawingOptions extends Partial<Appearance> {
  hasScratch?: boolean;
}

const SCENES: Record<DrawingSubject, (appearance: Appearance) => string> = {
  front: drawFront,
  leftSide: drawLeftSide,
  rightSide: drawRightSide,
  rear: drawRear,
  roof: drawRoof,
  interiorCab: drawCab,
  livingArea: drawLivingArea,
  tyres: drawTyre,
  dashboard: drawDashboard,
  equipment: drawEquipment,
};

/** In the coordinates of an annotation: fractions of the image's width and height. */
export const SCRATCH_CENTERS: Record<DrawingSubject, { x: number; y: number }> =
  {
    front: { x: 0.61, y: 0.27 },
    leftSide: { x: 0.6, y: 0.52 },
    rightSide: { x: 0.395, y: 0.52 },
    rear: { x: 0.585, y: 0.64 },
    roof: { x: 0.615, y: 0.42 },
    interiorCab: { x: 0.7, y: 0.67 },
    livingArea: { x: 0.2, y: 0.84 },
    tyres: { x: 0.73, y: 0.26 },
    dashboard: { x: 0.6, y: 0.12 },
    equipment: { x: 0.555, y: 0.78 },
  };

const PHOTO_SCALE = 1.2;
const JPEG_QUALITY = 0.9;

/** Returns the drawing as an SVG `data:` URL. */
export function buildDrawingUrl(
  subject: DrawingSubject,
  { stripeColor = '#1B8A9B', sky = 'day', hasScratch }: DrawingOptions = {},
): string {
  const { x, y } = SCRATCH_CENTERS[subject];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}">
      ${SCENES[subject]({ stripeColor, sky })}
      ${hasScratch ? drawScratch(x * DRAWING_WIDTH, y * DRAWING_HEIGHT) : ''}
    </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Returns the drawing as a JPEG of 960×720 pixels. */
export async function renderDrawingJpeg(
  subject: DrawingSubject,
  options?: DrawingOptions,
): Promise<Blob> {
  const image = new Image();
  image.src = buildDrawingUrl(subject, options);
  await image.decode();
  const canvas = new OffscreenCanvas(
    DRAWING_WIDTH * PHOTO_SCALE,
    DRAWING_HEIGHT * PHOTO_SCALE,
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

import type { ImageSize } from '../src/interfaces/ImageProcessor';

export function createCanvasContext({
  width,
  height,
}: ImageSize): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`cannot create a 2D canvas of ${width}×${height} pixels`);
  }
  return context;
}

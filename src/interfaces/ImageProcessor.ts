import type { MediaContent } from '../domain/entities/media';

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageVariant {
  /** The image is scaled down to this size, never up. */
  maxEdgePx: number;
  format: 'jpeg' | 'png';
  /** 0 to 100. */
  quality: number;
  /** Drawn into the bottom right corner. */
  stampText?: string;
  /** A longer result is encoded again at `minQuality`, then at lower resolutions until it fits. */
  budget?: { maxBase64Length: number; minQuality: number };
}

/** Every method applies EXIF orientation and throws `UnreadableImageError` for invalid input. */
export interface ImageProcessor {
  measureImage(base64: string): Promise<ImageSize>;
  /** Decodes the image once and encodes one result for each variant. */
  renderVariants(
    base64: string,
    variants: ImageVariant[],
  ): Promise<MediaContent[]>;
  /** Crops a transparent PNG to its visible pixels. Resolves to null when it has none. */
  trimTransparentEdges(base64: string): Promise<TrimmedImage | null>;
}

export interface TrimmedImage {
  content: MediaContent;
  /** The longer edge of the visible pixels, as a fraction of the source's longer edge. */
  extentFraction: number;
}

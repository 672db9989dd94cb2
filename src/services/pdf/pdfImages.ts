import type { MediaReference } from '../../domain/entities/fields';
import type { MediaContent } from '../../domain/entities/media';
import type { Photo } from '../../domain/entities/photo';
import type { SignedRecord } from '../../domain/entities/records';
import {
  MediaUnavailableError,
  UnreadableImageError,
} from '../../domain/errors';
import { listSignatures, toDataUri } from '../../domain/mediaReferences';
import type { ImageProcessor } from '../../interfaces/ImageProcessor';
import type { PdfImages } from '../../pdf/pdfDocument';
import type { PhotoVariantService } from '../media/photoVariantService';
import type { MediaService } from '../media/mediaService';

/** Leaves 2 MB of the renderer's 12 MB HTML limit for text, fonts, logo and signatures. */
const MAX_PHOTOS_HTML_LENGTH = 10_000_000;
const HTML_LENGTH_PER_ANNOTATION_POINT = 16;

export interface PdfBuildOptions {
  /** The user confirmed that a file lost for good prints as "photo missing". */
  acceptsLostFiles?: boolean;
  /** Receives the loaded fraction of the photos, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface PrintedPhoto {
  photo: Photo;
  plate: string;
}

interface PdfImageSources {
  media: MediaService;
  photoVariants: PhotoVariantService;
  imageProcessor: ImageProcessor;
}

/** Loads `printedPhotos` and the logo and signatures of `record`, within the size budget. */
export async function loadPdfImages(
  { media, photoVariants, imageProcessor }: PdfImageSources,
  record: SignedRecord,
  printedPhotos: PrintedPhoto[],
  { acceptsLostFiles = false, onProgress }: PdfBuildOptions,
): Promise<PdfImages> {
  const images = new Map<string, string | null>();

  async function addImage(
    { mediaId }: MediaReference,
    loadImage: () => Promise<MediaContent>,
  ): Promise<void> {
    try {
      images.set(mediaId, toDataUri(await loadImage()));
    } catch (error) {
      if (!isPermanentLoss(error)) {
        throw error;
      }
      if (!acceptsLostFiles) {
        throw new MediaUnavailableError(mediaId, 'lost');
      }
      images.set(mediaId, null);
    }
  }

  const { logo } = record.signedContent.branding;
  for (const reference of [
    ...listSignatures(record.signedContent),
    ...(logo ? [logo] : []),
  ]) {
    await addImage(reference, async () => {
      const content = await media.loadContent(reference);
      // The renderer would print an undecodable image as a blank box.
      await imageProcessor.measureImage(content.base64);
      return content;
    });
  }

  const maxBase64Length = computePhotoBudget(printedPhotos);
  for (const [photoIndex, { photo, plate }] of printedPhotos.entries()) {
    await addImage(photo, () =>
      photoVariants.loadPdfCopy(photo, plate, maxBase64Length),
    );
    onProgress?.((photoIndex + 1) / printedPhotos.length);
  }
  return images;
}

/** Returns the base64 length that each photo may have, after the space that annotations take. */
function computePhotoBudget(printedPhotos: PrintedPhoto[]): number {
  const pointCount = printedPhotos
    .flatMap(({ photo }) => photo.annotations)
    .flatMap(annotation => annotation.points).length;
  const annotationLength = pointCount * HTML_LENGTH_PER_ANNOTATION_POINT;
  return (MAX_PHOTOS_HTML_LENGTH - annotationLength) / printedPhotos.length;
}

function isPermanentLoss(error: unknown): boolean {
  return (
    error instanceof UnreadableImageError ||
    (error instanceof MediaUnavailableError && error.reason === 'lost')
  );
}

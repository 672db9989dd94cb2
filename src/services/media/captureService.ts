import type { CaptureSource, Photo } from '../../domain/entities/photo';
import type { Signature } from '../../domain/entities/snapshot';
import { assertRule, StorageFullError } from '../../domain/errors';
import { getImageMime } from '../../domain/imageFormat';
import { toTimestamp } from '../../domain/time';
import type { ImageVariant } from '../../interfaces/ImageProcessor';
import type { MediaService } from './mediaService';
import type { ServiceContext } from '../serviceContext';

/** Room for the largest photo, its temporary file and the report's PDFs. */
const REQUIRED_FREE_BYTES = 100_000_000;
/** Strokes that span less of the pad than this are a dot, not a signature. */
const MIN_SIGNATURE_EXTENT_FRACTION = 0.06;

const DECODING_PROBE: ImageVariant = {
  maxEdgePx: 16,
  format: 'jpeg',
  quality: 1,
};

/** A temporary image file from the camera or the gallery. */
export interface CapturedFile {
  path: string;
  captureSource: CaptureSource;
}

export type PhotoTarget = Pick<Photo, 'kind'> &
  Partial<Pick<Photo, 'zoneEntryId' | 'equipmentEntryId'>>;

export interface SignatureInput {
  signerName: string;
  /** The pad's PNG. Null when the pad is empty. */
  imageBase64: string | null;
}

export type CaptureService = ReturnType<typeof createCaptureService>;

/** Validates and stores what the camera, the gallery and the signature pad produce. */
export function createCaptureService(
  { adapters }: ServiceContext,
  media: MediaService,
) {
  const { clock, fileStore, imageProcessor, random } = adapters;

  async function assertFreeStorage(): Promise<void> {
    const missingByteCount =
      REQUIRED_FREE_BYTES - (await fileStore.getFreeByteCount());
    if (missingByteCount > 0) {
      throw new StorageFullError(missingByteCount);
    }
  }

  /** Stores the file's bytes unchanged. */
  async function storePhoto(
    { path, captureSource }: CapturedFile,
    target: PhotoTarget,
    ownerId: string,
  ): Promise<Photo> {
    const takenAtMs = clock.getTimeMs();
    await assertFreeStorage();
    const base64 = await media.readFile(path);
    const mime = getImageMime(base64);
    const size = await imageProcessor.measureImage(base64);
    if (captureSource === 'gallery') {
      // Measuring reads only the header, and an imported file's pixels may be corrupt.
      await imageProcessor.renderVariants(base64, [DECODING_PROBE]);
    }
    const reference = await media.storeFile(path, { mime, base64 }, ownerId);
    return {
      id: random.createUuid(),
      kind: target.kind,
      zoneEntryId: target.zoneEntryId ?? null,
      equipmentEntryId: target.equipmentEntryId ?? null,
      ...reference,
      ...size,
      takenAt: toTimestamp(takenAtMs),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(takenAtMs),
      captureSource,
      annotations: [],
    };
  }

  async function storeSignature(
    { signerName, imageBase64 }: SignatureInput,
    ownerId: string,
  ): Promise<Signature> {
    const signedAt = toTimestamp(clock.getTimeMs());
    const strokes = imageBase64
      ? await imageProcessor.trimTransparentEdges(imageBase64)
      : null;
    assertRule(
      strokes !== null &&
        strokes.extentFraction >= MIN_SIGNATURE_EXTENT_FRACTION,
      'signatureTooSmall',
      `extentFraction must be at least ${MIN_SIGNATURE_EXTENT_FRACTION}, received ${strokes?.extentFraction ?? 0}`,
    );
    return {
      ...(await media.storeContent(strokes.content, ownerId)),
      signerName,
      signedAt,
    };
  }

  return { assertFreeStorage, storePhoto, storeSignature };
}

import { Mutex } from 'async-mutex';

import { buildMediaKey } from '../../database/mediaStore';
import type { MediaContent } from '../../domain/entities/media';
import type { Photo } from '../../domain/entities/photo';
import { UnreadableImageError } from '../../domain/errors';
import { buildStampText } from '../../domain/photoStamp';
import type { ImageVariant } from '../../interfaces/ImageProcessor';
import type { MediaService } from './mediaService';
import type { ServiceContext } from '../serviceContext';
import { renderVariant } from './renderVariant';

/** 175 kB of JPEG, so that 24 photos, the logo and the fonts make a PDF below 5 MB. */
const MAX_STAMPED_BASE64_LENGTH = 233_000;
const MIN_STAMPED_QUALITY = 60;

const THUMBNAIL: ImageVariant = { maxEdgePx: 400, format: 'jpeg', quality: 72 };
const STAMPED_COPY: ImageVariant = {
  maxEdgePx: 1280,
  format: 'jpeg',
  quality: 74,
  budget: {
    maxBase64Length: MAX_STAMPED_BASE64_LENGTH,
    minQuality: MIN_STAMPED_QUALITY,
  },
};

type PhotoVariants = Record<'thumbnail' | 'stamped', MediaContent>;
export type PhotoVariantName = keyof PhotoVariants;

export type PhotoVariantService = ReturnType<typeof createPhotoVariantService>;

/** The local cache of thumbnails and stamped copies. Originals are only read. */
export function createPhotoVariantService(
  { adapters, mediaStore }: ServiceContext,
  media: MediaService,
) {
  const { imageProcessor } = adapters;
  // One decoded original in memory at a time.
  const renderQueue = new Mutex();

  /** Returns the cached variant, or builds it, downloading the original if needed. */
  async function loadVariant(
    photo: Photo,
    plate: string,
    name: PhotoVariantName,
  ): Promise<MediaContent> {
    const key = getCacheKeys(photo, plate)[name];
    const cachedContent = await mediaStore.readContent(key);
    if (cachedContent) {
      return cachedContent;
    }
    await media.ensureDownloaded(photo);
    return renderQueue.runExclusive(
      async () =>
        (await mediaStore.readContent(key)) ??
        (await buildVariants(photo, plate))[name],
    );
  }

  /** Fills the cache in the background, so that finalising has no photo left to prepare. */
  function prepareVariants(photo: Photo, plate: string): void {
    // A variant that fails here is rebuilt on demand, where the error is shown.
    loadVariant(photo, plate, 'stamped').catch(() => undefined);
  }

  /** Reduces the stamped copy if needed. Decoding the original instead would delay the PDF. */
  async function loadPdfCopy(
    photo: Photo,
    plate: string,
    maxBase64Length: number,
  ): Promise<MediaContent> {
    const stamped = await loadVariant(photo, plate, 'stamped');
    if (stamped.base64.length <= maxBase64Length) {
      return stamped;
    }
    return renderVariant(imageProcessor, stamped.base64, {
      ...STAMPED_COPY,
      quality: MIN_STAMPED_QUALITY,
      budget: { maxBase64Length, minQuality: MIN_STAMPED_QUALITY },
    });
  }

  async function buildVariants(
    photo: Photo,
    plate: string,
  ): Promise<PhotoVariants> {
    const original = await media.loadContent(photo);
    const [thumbnail, stamped] = await imageProcessor.renderVariants(
      original.base64,
      [THUMBNAIL, { ...STAMPED_COPY, stampText: buildStampText(photo, plate) }],
    );
    if (!thumbnail || !stamped) {
      throw new UnreadableImageError();
    }

    const keys = getCacheKeys(photo, plate);
    await mediaStore.writeContent(keys.thumbnail, thumbnail);
    await mediaStore.writeContent(keys.stamped, stamped);
    return { thumbnail, stamped };
  }

  function runBetweenRenders(operation: () => Promise<void>): Promise<void> {
    return renderQueue.runExclusive(operation);
  }

  return { loadVariant, prepareVariants, loadPdfCopy, runBetweenRenders };
}

/** The plate can change while a report is a draft, so it is part of the stamped copy's key. */
function getCacheKeys(
  { mediaId }: Photo,
  plate: string,
): Record<PhotoVariantName, string> {
  return {
    thumbnail: buildMediaKey(mediaId, 'thumbnail'),
    stamped: buildMediaKey(mediaId, `stamped/${plate}`),
  };
}

import { getRecord } from '../../database/repositories/recordRepository';
import type { Annotation, Photo } from '../../domain/entities/photo';
import { updateById } from '../../domain/entryEdits';
import { assertRule } from '../../domain/errors';
import { MAX_ADDENDUM_PHOTO_COUNT, MAX_PHOTO_COUNT } from '../../domain/limits';
import { getInspection } from '../../domain/summaries';
import type {
  CapturedFile,
  CaptureService,
  PhotoTarget,
} from '../media/captureService';
import type { PhotoVariantService } from '../media/photoVariantService';
import type { ServiceContext } from '../serviceContext';
import { consumeFile } from '../temporaryFiles';
import { editAddendumDraft, readAddendumDraft } from './addendumDraft';
import type { CoverService } from './coverService';
import { createDraftEditor } from './draftEditor';
import { readPlate } from './reportDocumentReader';

/** A draft report, or the unsigned addendum to a signed report. */
export interface PhotoOwner {
  kind: 'draft' | 'addendumDraft';
  reportId: string;
}

const MAX_COUNT_BY_OWNER_KIND = {
  draft: MAX_PHOTO_COUNT,
  addendumDraft: MAX_ADDENDUM_PHOTO_COUNT,
};

interface Dependencies {
  capture: CaptureService;
  photoVariants: PhotoVariantService;
  covers: CoverService;
}

/** Adds, annotates and removes photos until their owner is signed. */
export function createPhotoService(
  context: ServiceContext,
  { capture, photoVariants, covers }: Dependencies,
) {
  const { database, adapters } = context;
  const { editDraft } = createDraftEditor(context);

  function getPhotoSet({ kind, reportId }: PhotoOwner): Promise<{
    photos: Photo[];
    plate: string;
    remainingCount: number;
  }> {
    return database.runQuery(async executor => {
      const report = await getRecord(executor, 'report', reportId);
      const { photos } =
        kind === 'draft'
          ? getInspection(report)
          : await readAddendumDraft(executor, reportId);
      return {
        photos,
        plate: await readPlate(executor, report),
        remainingCount: MAX_COUNT_BY_OWNER_KIND[kind] - photos.length,
      };
    });
  }

  /** Returns how many more photos `owner` can hold. Rejects when it is full or storage is low. */
  async function requireCapacity(owner: PhotoOwner): Promise<number> {
    const { photos, remainingCount } = await getPhotoSet(owner);
    assertBelowPhotoLimit(owner, photos);
    await capture.assertFreeStorage();
    return remainingCount;
  }

  /** Stores the photo and deletes its temporary file. On failure the owner is unchanged. */
  function addPhoto(
    owner: PhotoOwner,
    target: PhotoTarget,
    file: CapturedFile,
  ): Promise<Photo> {
    return consumeFile(adapters.fileStore, file.path, async () => {
      const { photos: existingPhotos, plate } = await getPhotoSet(owner);
      assertBelowPhotoLimit(owner, existingPhotos);

      const photo = await capture.storePhoto(file, target, owner.reportId);
      await editPhotos(owner, photos => {
        assertBelowPhotoLimit(owner, photos);
        return [...photos, photo];
      });
      photoVariants.prepareVariants(photo, plate);
      return photo;
    });
  }

  function removePhoto(owner: PhotoOwner, photoId: string): Promise<void> {
    return editPhotos(owner, photos =>
      photos.filter(photo => photo.id !== photoId),
    );
  }

  function saveAnnotations(
    owner: PhotoOwner,
    photoId: string,
    annotations: Annotation[],
  ): Promise<void> {
    return editPhotos(owner, photos =>
      updateById(photos, photoId, photo => ({ ...photo, annotations })),
    );
  }

  async function editPhotos(
    { kind, reportId }: PhotoOwner,
    updatePhotos: (photos: Photo[]) => Photo[],
  ): Promise<void> {
    const buildChanges = ({ photos }: { photos: Photo[] }) => ({
      photos: updatePhotos(photos),
    });
    if (kind === 'addendumDraft') {
      await editAddendumDraft(database, reportId, buildChanges);
      return;
    }
    await editDraft(reportId, buildChanges);
    covers.ensureCover(reportId);
  }

  return {
    getPhotoSet,
    addPhoto,
    removePhoto,
    saveAnnotations,
    requireCapacity,
  };
}

function assertBelowPhotoLimit(
  { kind, reportId }: PhotoOwner,
  photos: Photo[],
): void {
  assertRule(
    photos.length < MAX_COUNT_BY_OWNER_KIND[kind],
    'photoLimitReached',
    `${kind} of report ${reportId} already has ${photos.length} photos`,
  );
}

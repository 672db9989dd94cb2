import type { Addendum } from './entities/addendum';
import { PDF_MIME, type Media } from './entities/media';
import type { SyncFailureReason } from './entities/syncOp';
import type { Photo } from './entities/photo';
import type { Entity } from './entities/records';
import type { Inspection, Report, ReportType } from './entities/report';
import { listSignatures } from './mediaReferences';
import { getInspection } from './summaries';

export type SyncSubjectKind =
  | Exclude<Entity, 'report'>
  | ReportType
  | 'photo'
  | 'odometerPhoto'
  | 'signature'
  | 'cover'
  | 'pdf'
  | 'differentialPdf'
  | 'logo';

/** What a queued op sends, in parts that a screen can put into words. */
export interface SyncSubject {
  kind: SyncSubjectKind;
  /** The name of the record, the photographed zone or item, the signer, or a rental's or report's renter. */
  name: string | null;
  vehicleName: string | null;
}

export interface SyncLogEntry {
  /** The id to pass to `retryOp` or `dismissOp`. */
  id: string;
  /** The id of the record or file. It matches `SyncStatus.upload` during an upload. */
  entityId: string;
  subject: SyncSubject;
  isDeletion: boolean;
  state: 'queued' | 'waitingForFiles' | 'retrying' | 'failed';
  attemptCount: number;
  nextAttemptAt: string | null;
  failureReason: SyncFailureReason | null;
  /** The file is lost for good, so `dismissOp` accepts the entry. */
  canDismiss: boolean;
}

type FileDescription = Pick<SyncSubject, 'kind' | 'name'>;

/** Describes a file that no record refers to, such as a photo of an unsigned addendum. */
export function describeUnreferencedFile({ mime }: Media): FileDescription {
  return { kind: mime === PDF_MIME ? 'pdf' : 'photo', name: null };
}

export function describeFile(
  media: Media,
  owner: Report | Addendum,
): FileDescription {
  const signatures =
    owner.status === 'draft'
      ? [owner.draftContent.ownerSignature]
      : listSignatures(owner.signedContent);
  const signature = signatures.find(item => item?.mediaId === media.id);
  if (signature) {
    return { kind: 'signature', name: signature.signerName };
  }
  if (!('type' in owner)) {
    return describeUnreferencedFile(media);
  }
  if (owner.cover?.mediaId === media.id) {
    return { kind: 'cover', name: null };
  }
  if (owner.status !== 'draft' && owner.diffPdfMediaId === media.id) {
    return { kind: 'differentialPdf', name: null };
  }
  const inspection = getInspection(owner);
  const photo = inspection.photos.find(item => item.mediaId === media.id);
  return photo
    ? describePhoto(photo, inspection)
    : describeUnreferencedFile(media);
}

function describePhoto(
  photo: Photo,
  { zoneEntries, equipmentEntries }: Inspection,
): FileDescription {
  if (photo.kind === 'odometer') {
    return { kind: 'odometerPhoto', name: null };
  }
  const item = equipmentEntries.find(({ id }) => id === photo.equipmentEntryId);
  const zone = zoneEntries.find(({ id }) => id === photo.zoneEntryId);
  return {
    kind: 'photo',
    name: item?.nameSnapshot ?? zone?.zoneNameSnapshot ?? null,
  };
}

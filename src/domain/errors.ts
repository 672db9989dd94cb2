/** Each code has a message for users under the translation key `errors.<code>`. */
type RuleViolationCode =
  | 'addendumTextRequired'
  | 'chargeLimitReached'
  | 'checkinNotFinalised'
  | 'declarationAtCheckin'
  | 'draftOnOtherDevice'
  | 'equipmentLimitReached'
  | 'evidenceNotSynced'
  | 'lastZone'
  | 'mediaTooLarge'
  | 'odometerAboveCheckout'
  | 'odometerBelowCheckin'
  | 'ownerSignatureRequired'
  | 'pdfNotBuilt'
  | 'photoLimitReached'
  | 'rentalCancelled'
  | 'rentalHasReports'
  | 'rentalNotPlanned'
  | 'renterEmailRequired'
  | 'renterHasRentals'
  | 'reportAlreadySigned'
  | 'reportChanged'
  | 'reportIncomplete'
  | 'reportNotSigned'
  | 'signatureTooSmall'
  | 'zoneLimitReached';

export type RequestFailureCode =
  | 'invalidCode'
  | 'invalidEmail'
  | 'offline'
  | 'rateLimited'
  | 'serverUnreachable'
  | 'signInRequired'
  | 'tooManyAttempts';

type DomainErrorCode =
  | RuleViolationCode
  | RequestFailureCode
  | 'mediaUnavailable'
  | 'recordNotFound'
  | 'reportLocked'
  | 'storageFull'
  | 'unreadableImage';

export class DomainError extends Error {
  readonly code: DomainErrorCode;

  constructor(code: DomainErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The user asked for something that a business rule forbids. */
class RuleViolationError extends DomainError {}

/** A request that the user is waiting for failed. */
export class RequestFailedError extends DomainError {}

export class RecordNotFoundError extends DomainError {
  constructor(entity: string, id: string) {
    super('recordNotFound', `${entity} ${id} does not exist`);
  }
}

export class ReportLockedError extends DomainError {
  constructor(reportId: string) {
    super('reportLocked', `report ${reportId} is signed and cannot change`);
  }
}

export class UnreadableImageError extends DomainError {
  constructor() {
    super('unreadableImage', 'content is not a decodable JPEG, PNG or WebP');
  }
}

export class StorageFullError extends DomainError {
  readonly missingByteCount: number;

  constructor(missingByteCount: number) {
    super('storageFull', `storage needs ${missingByteCount} more free bytes`);
    this.missingByteCount = missingByteCount;
  }
}

/** `unreachable` may succeed later; `lost` means neither this device nor the server holds the file. */
type MediaUnavailableReason = 'unreachable' | 'lost';

export class MediaUnavailableError extends DomainError {
  readonly mediaId: string;
  readonly reason: MediaUnavailableReason;

  constructor(mediaId: string, reason: MediaUnavailableReason) {
    super('mediaUnavailable', `media ${mediaId} is ${reason}`);
    this.mediaId = mediaId;
    this.reason = reason;
  }
}

export function assertRule(
  condition: boolean,
  code: RuleViolationCode,
  message: string,
): asserts condition {
  if (!condition) {
    throw new RuleViolationError(code, message);
  }
}

export function assertFound<Value>(
  value: Value,
  entity: string,
  id: string,
): asserts value is NonNullable<Value> {
  if (value === null || value === undefined) {
    throw new RecordNotFoundError(entity, id);
  }
}

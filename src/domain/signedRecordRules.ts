import { isSignedRecord, type SyncedRecord } from './entities/records';
import { ReportLockedError } from './errors';
import { isEqualJson } from './jsonEquality';

const MUTABLE_FIELDS = ['updatedAt', 'status'];
const WRITE_ONCE_FIELDS = ['pdfMediaId', 'diffPdfMediaId', 'sentAt'];

/** After signing, only the status changes and only empty PDF and sending fields are filled. */
export function assertSignedRecordIsPreserved(
  previous: SyncedRecord,
  next: object,
): void {
  if (!isSignedRecord(previous)) {
    return;
  }
  const nextValues = new Map(Object.entries(next));
  for (const [field, value] of Object.entries(previous)) {
    const isMutable =
      MUTABLE_FIELDS.includes(field) ||
      (WRITE_ONCE_FIELDS.includes(field) && value === null);
    if (!isMutable && !isEqualJson(value, nextValues.get(field))) {
      throw new ReportLockedError(previous.id);
    }
  }
}

import type { AddendumContent } from './entities/addendum';
import type { MediaReference } from './entities/fields';
import type { MediaContent } from './entities/media';
import { isSignedRecord, type SyncedRecord } from './entities/records';
import type { ReportDocument } from './entities/report';
import type { Signature } from './entities/snapshot';

export function toDataUri({ mime, base64 }: MediaContent): string {
  return `data:${mime};base64,${base64}`;
}

export function listSignatures(
  content: ReportDocument | AddendumContent,
): Signature[] {
  if ('signature' in content) {
    return [content.signature];
  }
  return [
    content.ownerSignature,
    content.renterSignature,
    content.declaration?.signature,
  ].flatMap(signature => signature ?? []);
}

/**
 * Lists the ids of the files that must be uploaded before `record`. Reference
 * photos of known damage belong to an earlier record and are not included.
 */
export function listMediaIds(record: SyncedRecord): string[] {
  const references: (MediaReference | null)[] = [];
  const pdfMediaIds: (string | null)[] = [];

  if ('logo' in record) {
    references.push(record.logo);
  }
  if ('cover' in record) {
    references.push(record.cover);
  }
  if ('draftContent' in record) {
    const { photos, ownerSignature } = record.draftContent;
    references.push(...photos, ownerSignature);
  }
  if (isSignedRecord(record)) {
    const content = record.signedContent;
    references.push(
      ...content.photos,
      ...listSignatures(content),
      content.branding.logo,
    );
    pdfMediaIds.push(record.pdfMediaId);
  }
  if ('diffPdfMediaId' in record) {
    pdfMediaIds.push(record.diffPdfMediaId);
  }
  return [
    ...references.flatMap(reference => reference?.mediaId ?? []),
    ...pdfMediaIds.flatMap(mediaId => mediaId ?? []),
  ];
}

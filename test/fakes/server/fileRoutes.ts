import { createHash } from 'node:crypto';

import { isSignedRecord } from '../../../src/domain/entities/records';
import { MAX_MEDIA_BYTES } from '../../../src/domain/limits';
import {
  buildJsonResponse,
  ErrorResponse,
  type ServerRequest,
  type ServerResponse,
} from './messages';
import type { StoredAccount } from './serverState';

export function uploadMedia(
  { account, media }: StoredAccount,
  mediaId: string,
  { headers, body }: ServerRequest,
) {
  if (body.length > MAX_MEDIA_BYTES) {
    throw new ErrorResponse(413, 'payloadTooLarge');
  }
  const sha256 = createHash('sha256').update(body).digest('hex');
  if (sha256 !== headers['x-content-sha256']) {
    throw new ErrorResponse(422, 'hashMismatch');
  }
  if ((media.get(mediaId)?.sha256 ?? sha256) !== sha256) {
    throw new ErrorResponse(409, 'mediaConflict');
  }
  media.set(mediaId, { content: body, mime: headers['content-type']!, sha256 });
  return buildJsonResponse({ remoteKey: `${account.id}/${mediaId}` });
}

export function downloadMedia(
  { media }: StoredAccount,
  mediaId: string,
): ServerResponse {
  const file = media.get(mediaId);
  if (!file) {
    throw new ErrorResponse(404, 'notFound');
  }
  return {
    status: 200,
    headers: { 'content-type': file.mime, 'x-content-sha256': file.sha256 },
    body: file.content,
  };
}

/** A fake archive is the ZIP signature followed by the ids of the rental's signed records. */
export function exportEvidence(
  { records }: StoredAccount,
  rentalId: string,
): ServerResponse {
  const recordIds = [...records.values()]
    .map(stored => stored.record)
    .filter(record => isSignedRecord(record) && record.rentalId === rentalId)
    .map(record => record.id);
  if (recordIds.length === 0) {
    throw new ErrorResponse(404, 'notFound');
  }
  return {
    status: 200,
    headers: { 'content-type': 'application/zip' },
    body: Buffer.from(`PK\x03\x04${recordIds.join('\n')}`),
  };
}

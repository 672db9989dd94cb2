import { z } from 'zod';

import type { MediaReference } from '../domain/entities/fields';
import type { MediaContent } from '../domain/entities/media';
import { MINUTE_MS } from '../domain/time';
import type { TransferResponse } from '../interfaces/HttpTransport';
import { HttpError, TransportError } from './apiError';
import type { Authoriser } from './authoriser';
import {
  parseBody,
  parseJson,
  type HttpAdapters,
  type HttpClient,
} from './httpClient';
import type { components } from './schema.generated';

const SHA256_HEADER = 'x-content-sha256';
const TRANSFER_IDLE_TIMEOUT_MS = MINUTE_MS;
/** The archive is streamed with no length, so no progress restarts its timeout. */
const EVIDENCE_TIMEOUT_MS = 20 * MINUTE_MS;

const uploadResponseSchema: z.ZodType<components['schemas']['UploadResponse']> =
  z.object({ remoteKey: z.string() });

export function createFileApi(
  { configuration, httpTransport }: HttpAdapters,
  { sendRequest, transferFile }: HttpClient,
  { authoriseRequest }: Authoriser,
) {
  /** Resolves to the file's remote key. */
  async function uploadMedia(
    { mediaId, sha256 }: MediaReference,
    content: MediaContent,
    onProgress?: (fraction: number) => void,
  ): Promise<string> {
    const { body } = await authoriseRequest(headers =>
      transferFile(
        ({ signal, restartTimeout }) =>
          httpTransport.uploadFile({
            url: `${configuration.apiUrl}/media/${mediaId}`,
            headers: { ...headers, [SHA256_HEADER]: sha256 },
            content,
            signal,
            onProgress(fraction) {
              restartTimeout();
              onProgress?.(fraction);
            },
          }),
        TRANSFER_IDLE_TIMEOUT_MS,
      ),
    );
    return parseBody(uploadResponseSchema, parseJson(body)).remoteKey;
  }

  /** Resolves to true only when the server holds an intact file with this hash. */
  async function hasMedia({
    mediaId,
    sha256,
  }: MediaReference): Promise<boolean> {
    const params = { path: { id: mediaId } };
    try {
      const { response } = await authoriseRequest(headers =>
        sendRequest((client, signal) =>
          client.HEAD('/media/{id}', { params, headers, signal }),
        ),
      );
      return response.headers.get(SHA256_HEADER) === sha256;
    } catch (error) {
      if (error instanceof HttpError && error.status === 404) {
        return false;
      }
      throw error;
    }
  }

  async function downloadMedia(
    mediaId: string,
    destinationPath: string,
  ): Promise<{ mime: string; sha256: string }> {
    const { headers } = await downloadFile(
      `/media/${mediaId}`,
      destinationPath,
      TRANSFER_IDLE_TIMEOUT_MS,
    );
    const { 'content-type': mime, [SHA256_HEADER]: sha256 } = headers;
    if (!mime || !sha256) {
      throw new TransportError('unreachable', 'response has no type or hash');
    }
    return { mime, sha256 };
  }

  async function downloadEvidence(
    rentalId: string,
    destinationPath: string,
  ): Promise<void> {
    await downloadFile(
      `/rentals/${rentalId}/evidence`,
      destinationPath,
      EVIDENCE_TIMEOUT_MS,
    );
  }

  function downloadFile(
    route: string,
    destinationPath: string,
    timeoutMs: number,
  ): Promise<TransferResponse> {
    return authoriseRequest(headers =>
      transferFile(
        ({ signal, restartTimeout }) =>
          httpTransport.downloadFile({
            url: `${configuration.apiUrl}${route}`,
            headers,
            destinationPath,
            signal,
            onProgress: restartTimeout,
          }),
        timeoutMs,
      ),
    );
  }

  return { uploadMedia, hasMedia, downloadMedia, downloadEvidence };
}

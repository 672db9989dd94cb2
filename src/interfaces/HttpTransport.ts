import type { MediaContent } from '../domain/entities/media';
import type { Unsubscribe } from './Clock';

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborting rejects the transfer. */
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  content: MediaContent;
}

export interface DownloadRequest extends TransferRequest {
  destinationPath: string;
}

export interface TransferResponse {
  status: number;
  /** Header names are lower-case. */
  headers: Record<string, string>;
  /** The response text. Empty for a successful download. */
  body: string;
}

export interface SocketRequest {
  url: string;
  headers: Record<string, string>;
  onMessage: () => void;
  /** Called once when the connection fails or the server closes it. */
  onClose: () => void;
}

/** Requests resolve for every HTTP status, and reject only on a network failure or abort. */
export interface HttpTransport {
  fetch(request: Request): Promise<Response>;
  /** Sends `PUT` with the content as the multipart field `file`. */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  downloadFile(request: DownloadRequest): Promise<TransferResponse>;
  /** Opens a WebSocket. The result closes it without calling `onClose`. */
  openSocket(request: SocketRequest): Unsubscribe;
}

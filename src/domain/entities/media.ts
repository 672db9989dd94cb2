export const PDF_MIME = 'application/pdf';

/** File content with its MIME type. Every consumer on the phone accepts base64. */
export interface MediaContent {
  mime: string;
  base64: string;
}

export interface Media {
  id: string;
  /** The key in the `MediaStore`. Null when this device does not hold the content. */
  localPath: string | null;
  remoteKey: string | null;
  mime: string;
  sha256: string;
  byteCount: number;
  uploadState: 'pending' | 'uploaded' | 'failed';
  uploadedAt: string | null;
  /** The report, addendum or branding for which this device created the file. */
  ownerId: string | null;
  /**
   * True until the upload is first acknowledged or rejected. Records wait for
   * that, so until then no other device can hold a reference to the file.
   */
  isLocalOnly: boolean;
}

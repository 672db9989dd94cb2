export interface SharedFile {
  /** A path from `FileStore.createTemporaryPath`. Its last segment is the file name. */
  path: string;
  mime: string;
}

export interface Mail {
  recipient: string;
  subject: string;
  body: string;
  attachments: SharedFile[];
}

/** No method reports delivery or cancellation, because neither system does so reliably. */
export interface ShareSheet {
  shareFiles(files: SharedFile[]): Promise<void>;
  composeMail(mail: Mail): Promise<void>;
  printPdf(path: string): Promise<void>;
}

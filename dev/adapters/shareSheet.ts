import type { SharedFile, ShareSheet } from '../../src/interfaces/ShareSheet';
import { phoneStore, type Share } from '../phoneStore';
import { readFile } from './fileStore';

export const shareSheet: ShareSheet = {
  shareFiles: files => recordShare('share', files),
  composeMail: ({ attachments, ...mail }) =>
    recordShare('mail', attachments, mail),
  printPdf: path => recordShare('print', [{ path, mime: 'application/pdf' }]),
};

async function recordShare(
  action: Share['action'],
  sharedFiles: SharedFile[],
  mail?: Share['mail'],
): Promise<void> {
  const files = sharedFiles.map(({ path, mime }) => {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    return new File([readFile(path)], fileName, { type: mime });
  });
  phoneStore.setState(({ shares }) => ({
    shares: [...shares, { action, files, mail }],
  }));
}

import type { AndroidApi } from 'react-native-blob-util';
import type Share from 'react-native-share';
import type { ShareOptions, Social } from 'react-native-share';

import { PDF_MIME } from '../domain/entities/media';
import type { Mail, SharedFile, ShareSheet } from '../interfaces/ShareSheet';
import { toFileUrl } from './fileUrl';
import type { OperatingSystem } from './operatingSystem';

interface ShareLibraries {
  share: Pick<typeof Share, 'open' | 'shareSingle'>;
  emailTarget: Social.Email;
  androidIntents: Pick<AndroidApi, 'actionViewIntent'>;
}

export function createShareSheet(
  { share, emailTarget, androidIntents }: ShareLibraries,
  operatingSystem: OperatingSystem,
): ShareSheet {
  async function openSheet(options: ShareOptions): Promise<void> {
    await share.open({ ...options, failOnCancel: false });
  }

  return {
    shareFiles: files => openSheet(buildFileOptions(files)),

    async composeMail(mail) {
      const options = buildMailOptions(mail);
      if (operatingSystem === 'android') {
        // `shareSingle` would target Gmail alone; the sheet passes the recipient to any app.
        await openSheet(options);
        return;
      }
      // The composer needs an Apple Mail account. The sheet cannot prefill the recipient.
      await share
        .shareSingle({ ...options, social: emailTarget })
        .catch(() => openSheet(options));
    },

    async printPdf(path) {
      const options = buildFileOptions([{ path, mime: PDF_MIME }]);
      if (operatingSystem === 'ios') {
        // The iOS sheet has a Print action.
        await openSheet(options);
        return;
      }
      // Android prints from a PDF viewer, and rejects when none is installed.
      await androidIntents
        .actionViewIntent(path, PDF_MIME)
        .catch(() => openSheet(options));
    },
  };
}

function buildMailOptions({
  recipient,
  subject,
  body,
  attachments,
}: Mail): ShareOptions {
  return {
    email: recipient,
    subject,
    message: body,
    ...buildFileOptions(attachments),
  };
}

function buildFileOptions(files: SharedFile[]): ShareOptions {
  const [firstFile] = files;
  if (!firstFile) {
    return {};
  }
  // `urls` sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
  if (files.length === 1) {
    return { url: toFileUrl(firstFile.path), type: firstFile.mime };
  }
  const urls = files.map(file => toFileUrl(file.path));
  const hasOneMime = files.every(file => file.mime === firstFile.mime);
  return hasOneMime ? { urls, type: firstFile.mime } : { urls };
}

import { MAILS_PATH } from './routes';
import { waitUntil } from './waitUntil';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  /** The six-digit code in `text`, or an empty string. */
  code: string;
}

/** Returns what the local SMTP server has received, oldest first. */
export async function fetchMails(previewUrl: string): Promise<ReceivedMail[]> {
  const response = await fetch(new URL(MAILS_PATH, previewUrl).href);
  return response.json();
}

/** Runs `requestCode` and resolves to the code in the next mail to `recipient`. */
export async function receiveCode(
  listMails: () => Promise<ReceivedMail[]>,
  recipient: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousMailCount = (await listMails()).length;
  await requestCode();
  const { code } = await waitUntil(`a mail to ${recipient}`, async () =>
    (await listMails())
      .slice(previousMailCount)
      .find(mail => mail.recipient === recipient),
  );
  return code;
}

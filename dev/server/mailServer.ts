import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { ReceivedMail } from '../inbox';
import { LOOPBACK_HOST } from './environment';

/** Starts an SMTP server that relays nothing. Resolves to a function that stops it. */
export async function startMailServer(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<() => Promise<void>> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMail(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  server.on('error', error => console.error(`[mail] ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return () => new Promise(resolve => server.close(resolve));
}

async function parseMail(stream: Readable): Promise<ReceivedMail> {
  const {
    to,
    subject = '',
    text = '',
  } = await PostalMime.parse(await buffer(stream));
  return {
    recipient: to?.[0]?.address ?? '',
    subject,
    text,
    code: /\b\d{6}\b/.exec(text)?.[0] ?? '',
  };
}

import { texts } from '../../src/i18n/texts';
import type { Adapters } from '../../src/interfaces/Adapters';
import { createSessionService } from '../../src/services/session/sessionService';
import { fetchMails, receiveCode } from '../inbox';

/** Completes the real sign-in with the code that the local SMTP server receives. */
export async function signInWithMailedCode(
  adapters: Adapters,
  email: string,
): Promise<void> {
  const session = createSessionService(adapters, texts);
  let challengeId = '';
  const code = await receiveCode(
    () => fetchMails(window.location.href),
    email,
    async () => {
      challengeId = await session.requestCode(email, 'en');
    },
  );
  await session.verifyCode({ challengeId, code });
  await session.closeSession();
}

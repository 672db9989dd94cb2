import { z } from 'zod';

import { accountSchema } from '../domain/entities/account';
import type { Language } from '../domain/entities/fields';
import { createHttpClient, parseBody, type HttpAdapters } from './httpClient';

export const credentialsSchema = z.object({
  token: z.string(),
  account: accountSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export interface CodeSubmission {
  challengeId: string;
  code: string;
}

/** The routes that need no token. */
export function createAuthApi(adapters: HttpAdapters) {
  const { sendRequest } = createHttpClient(adapters);

  /** Resolves to the challenge id. */
  async function requestCode(
    email: string,
    language: Language,
  ): Promise<string> {
    const { data } = await sendRequest((client, signal) =>
      client.POST('/auth/request', { body: { email, language }, signal }),
    );
    return data.challengeId;
  }

  async function verifyCode(
    submission: CodeSubmission,
    deviceName: string,
  ): Promise<Credentials> {
    const body = { ...submission, deviceName };
    const { data } = await sendRequest((client, signal) =>
      client.POST('/auth/verify', { body, signal }),
    );
    return parseBody(credentialsSchema, data);
  }

  return { requestCode, verifyCode };
}

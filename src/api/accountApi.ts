import type { CodeSubmission } from './authApi';
import type { Authoriser } from './authoriser';
import { createFileApi } from './fileApi';
import { createHttpClient, type HttpAdapters } from './httpClient';
import type { components } from './schema.generated';
import { createSyncApi } from './syncApi';

export type SignedInDevice = components['schemas']['DeviceResponse'];

export type AccountApi = ReturnType<typeof createAccountApi>;

/** Every route that needs a token. */
export function createAccountApi(
  adapters: HttpAdapters,
  authoriser: Authoriser,
) {
  const httpClient = createHttpClient(adapters);
  const { sendRequest, abortRequests } = httpClient;
  const { authoriseRequest } = authoriser;

  async function listDevices(): Promise<SignedInDevice[]> {
    const { data } = await authoriseRequest(headers =>
      sendRequest((client, signal) =>
        client.GET('/devices', { headers, signal }),
      ),
    );
    return data;
  }

  async function revokeDevice(id: string): Promise<void> {
    const params = { path: { id } };
    await authoriseRequest(headers =>
      sendRequest((client, signal) =>
        client.DELETE('/devices/{id}', { params, headers, signal }),
      ),
    );
  }

  async function revokeCurrentDevice(): Promise<void> {
    await authoriseRequest(headers =>
      sendRequest((client, signal) =>
        client.DELETE('/devices/current', { headers, signal }),
      ),
    );
  }

  async function deleteAccount(body: CodeSubmission): Promise<void> {
    await authoriseRequest(headers =>
      sendRequest((client, signal) =>
        client.POST('/account/deletion', { body, headers, signal }),
      ),
    );
  }

  return {
    ...createSyncApi(adapters, httpClient, authoriser),
    ...createFileApi(adapters, httpClient, authoriser),
    listDevices,
    revokeDevice,
    revokeCurrentDevice,
    deleteAccount,
    abortRequests,
  };
}

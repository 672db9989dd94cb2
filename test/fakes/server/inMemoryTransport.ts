import type { HttpTransport } from '../../../src/interfaces/HttpTransport';
import type { FakeFileStore } from '../fakeFileStore';
import type { FakeNetworkMonitor } from '../fakeSystem';
import type { InMemoryServer } from './inMemoryServer';
import { toLowerCaseHeaders, type ServerResponse } from './messages';

interface TransportRequest {
  method: string;
  url: string;
  headers: Record<string, string> | Headers;
  signal: AbortSignal | undefined;
}

/** One phone's connection to `server`. Requests fail while the phone is offline. */
export function createInMemoryTransport(
  server: InMemoryServer,
  networkMonitor: FakeNetworkMonitor,
  fileStore: FakeFileStore,
): HttpTransport {
  function sendRequest(
    { method, url, headers, signal }: TransportRequest,
    body: Buffer = Buffer.alloc(0),
  ) {
    return new Promise<ServerResponse>((resolve, reject) => {
      if (!networkMonitor.isConnected || signal?.aborted) {
        throw new Error('network request failed');
      }
      signal?.addEventListener('abort', () => reject(new Error('aborted')));
      server
        .handleRequest({
          method,
          url: new URL(url),
          headers: toLowerCaseHeaders(headers),
          body,
        })
        .then(resolve, reject);
    });
  }

  return {
    async fetch(request) {
      const requestBody = Buffer.from(await request.text());
      const { status, headers, body } = await sendRequest(request, requestBody);
      const hasBody = status !== 204 && request.method !== 'HEAD';
      return new Response(hasBody ? body.toString() : null, {
        status,
        headers,
      });
    },

    async uploadFile({ content, onProgress, ...request }) {
      const headers = { ...request.headers, 'content-type': content.mime };
      onProgress?.(0.5);
      const response = await sendRequest(
        { ...request, method: 'PUT', headers },
        Buffer.from(content.base64, 'base64'),
      );
      return { ...response, body: response.body.toString() };
    },

    async downloadFile({ destinationPath, ...request }) {
      const response = await sendRequest({ ...request, method: 'GET' });
      if (response.status !== 200) {
        return { ...response, body: response.body.toString() };
      }
      fileStore.files.set(destinationPath, response.body);
      return { ...response, body: '' };
    },

    openSocket: request => server.openSocket(request),
  };
}

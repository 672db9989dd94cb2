import WebSocket from 'ws';

import type {
  HttpTransport,
  TransferResponse,
} from '../../src/interfaces/HttpTransport';
import type { FakeFileStore } from '../fakes/fakeFileStore';
import { toLowerCaseHeaders } from '../fakes/server/messages';

/** Connects a test to a real server through Node's own network stack. */
export function createNodeTransport(fileStore: FakeFileStore): HttpTransport {
  return {
    fetch: request => fetch(request),

    async uploadFile({ url, headers, signal, content }) {
      const bytes = Buffer.from(content.base64, 'base64');
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: content.mime }));
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        signal,
        body,
      });
      return toTransferResponse(response, await response.text());
    },

    async downloadFile({ url, headers, signal, destinationPath }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        return toTransferResponse(response, await response.text());
      }
      const bytes = Buffer.from(await response.arrayBuffer());
      fileStore.files.set(destinationPath, bytes);
      return toTransferResponse(response, '');
    },

    openSocket({ url, headers, onMessage, onClose }) {
      const socket = new WebSocket(url, { headers })
        .on('message', onMessage)
        .on('close', onClose)
        // `close` follows every error.
        .on('error', () => undefined);
      return () =>
        socket.off('message', onMessage).off('close', onClose).terminate();
    },
  };
}

function toTransferResponse(
  response: Response,
  body: string,
): TransferResponse {
  const headers = toLowerCaseHeaders(response.headers);
  return { status: response.status, headers, body };
}

import type {
  HttpTransport,
  TransferResponse,
} from '../../src/interfaces/HttpTransport';
import { phoneStore, subscribeToPhoneState } from '../phoneStore';
import { decodeBase64, encodeBase64 } from './base64';
import { fileStore } from './fileStore';

export const httpTransport: HttpTransport = {
  fetch: sendRequest,

  async uploadFile({ url, headers, signal, content, onProgress }) {
    const body = new FormData();
    body.append('file', await decodeBase64(content.base64, content.mime));
    const response = await sendRequest(
      new Request(url, { method: 'PUT', headers, signal, body }),
    );
    onProgress?.(1);
    return readTransferResponse(response);
  },

  async downloadFile({ url, headers, signal, destinationPath, onProgress }) {
    const response = await sendRequest(new Request(url, { headers, signal }));
    if (response.ok) {
      const base64 = await encodeBase64(await response.blob());
      await fileStore.writeBase64(destinationPath, base64);
      onProgress?.(1);
    }
    return readTransferResponse(response);
  },

  openSocket({ url, headers, onMessage, onClose }) {
    if (phoneStore.getState().isOffline) {
      const timer = setTimeout(onClose);
      return () => clearTimeout(timer);
    }
    // A browser cannot set a WebSocket's headers. The API proxy restores them from the query.
    const socket = new WebSocket(`${url}?${new URLSearchParams(headers)}`);
    const unsubscribe = subscribeToPhoneState('isOffline', () =>
      socket.close(),
    );
    socket.addEventListener('close', unsubscribe);
    socket.onmessage = onMessage;
    socket.onclose = onClose;
    return () => {
      socket.onclose = null;
      socket.close();
    };
  },
};

/** Going offline during a request loses its response, as a dead network does. */
async function sendRequest(request: Request): Promise<Response> {
  assertOnline();
  const response = await fetch(request);
  assertOnline();
  return response;
}

function assertOnline(): void {
  if (phoneStore.getState().isOffline) {
    throw new TypeError('Network request failed');
  }
}

async function readTransferResponse(
  response: Response,
): Promise<TransferResponse> {
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: response.bodyUsed ? '' : await response.text(),
  };
}

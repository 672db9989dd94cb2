import type BlobUtil from 'react-native-blob-util';
import type {
  FetchBlobResponse,
  StatefulPromise,
} from 'react-native-blob-util';

import type { Unsubscribe } from '../interfaces/Clock';
import type {
  HttpTransport,
  SocketRequest,
  TransferResponse,
} from '../interfaces/HttpTransport';

interface NetworkLibraries {
  fetch: HttpTransport['fetch'];
  blobUtil: Pick<typeof BlobUtil, 'config' | 'fetch'>;
  WebSocket: typeof WebSocket;
}

export function createHttpTransport({
  fetch,
  blobUtil,
  WebSocket,
}: NetworkLibraries): HttpTransport {
  return {
    fetch,

    async uploadFile({ url, headers, content, signal, onProgress }) {
      // A field with a `filename` is decoded from base64 natively.
      const field = {
        name: 'file',
        filename: 'file',
        type: content.mime,
        data: content.base64,
      };
      const response = await runTransfer(signal, () =>
        blobUtil
          .fetch(
            'PUT',
            url,
            { ...headers, 'Content-Type': 'multipart/form-data' },
            [field],
          )
          .uploadProgress(createProgressListener(onProgress)),
      );
      return toTransferResponse(response, await response.text());
    },

    async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
      const response = await runTransfer(signal, () =>
        blobUtil
          .config({ path: destinationPath })
          .fetch('GET', url, headers)
          .progress(createProgressListener(onProgress)),
      );
      // The library writes an error's body to `destinationPath` too.
      const isSuccess = response.info().status < 300;
      return toTransferResponse(
        response,
        isSuccess ? '' : await response.readFile('utf8'),
      );
    },

    openSocket: request =>
      observeSocket(
        new WebSocket(request.url, null, { headers: request.headers }),
        request,
      ),
  };
}

async function runTransfer(
  signal: AbortSignal,
  startTransfer: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const transfer = startTransfer();
  const cancelTransfer = () => {
    transfer.cancel();
  };
  signal.addEventListener('abort', cancelTransfer);
  try {
    return await transfer;
  } finally {
    signal.removeEventListener('abort', cancelTransfer);
  }
}

function createProgressListener(onProgress?: (fraction: number) => void) {
  return (transferredByteCount: number, totalByteCount: number): void => {
    // The total is -1 for a response without Content-Length.
    if (totalByteCount > 0) {
      onProgress?.(Math.min(transferredByteCount / totalByteCount, 1));
    }
  };
}

function toTransferResponse(
  response: FetchBlobResponse,
  body: string,
): TransferResponse {
  const { status, headers } = response.info();
  const headerEntries = Object.entries<string>(headers).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  return { status, headers: Object.fromEntries(headerEntries), body };
}

function observeSocket(
  socket: WebSocket,
  { onMessage, onClose }: SocketRequest,
): Unsubscribe {
  socket.onmessage = () => onMessage();
  // React Native follows every `error` event with a `close` event.
  socket.onclose = () => onClose();

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close` during the handshake.
    socket.onopen = () => socket.close();
    socket.close();
  };
}

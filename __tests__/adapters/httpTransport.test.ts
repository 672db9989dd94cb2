import { createHttpTransport } from '../../src/adapters/httpTransport';

const MEDIA_URL = 'https://api.example/media/1';
const HEADERS = { Authorization: 'Bearer token' };

/** A blob-util task, which settles when the test calls `respond` or the adapter cancels it. */
function createTask() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.cancel = () => reject(new Error('canceled'));
    controls.respond = ({ status = 200, headers = {}, body = '' } = {}) =>
      resolve({
        info: () => ({ status, headers }),
        text: () => body,
        readFile: async () => body,
      });
  });
  return Object.assign(task, controls, {
    progress: emitDownloadProgress =>
      Object.assign(task, { emitDownloadProgress }),
    uploadProgress: emitUploadProgress =>
      Object.assign(task, { emitUploadProgress }),
  });
}

function startTransfer(methodName, overrides = {}) {
  const task = createTask();
  const blobUtil = {
    fetch: jest.fn(() => task),
    config: jest.fn(() => blobUtil),
  };
  const result = createHttpTransport({ blobUtil })[methodName]({
    url: MEDIA_URL,
    headers: HEADERS,
    content: { mime: 'image/jpeg', base64: '/9j/' },
    destinationPath: '/tmp/download',
    signal: new AbortController().signal,
    ...overrides,
  });
  return { task, blobUtil, result };
}

describe.each(['uploadFile', 'downloadFile'])('%s', methodName => {
  it('resolves with the status and body of an error response', async () => {
    const { task, result } = startTransfer(methodName);

    task.respond({ status: 409, body: 'conflict' });

    expect(await result).toMatchObject({ status: 409, body: 'conflict' });
  });

  it('lower-cases the response header names', async () => {
    const { task, result } = startTransfer(methodName);

    task.respond({ headers: { 'Retry-After': '30' } });

    expect((await result).headers).toEqual({ 'retry-after': '30' });
  });

  it('cancels the native task on abort', async () => {
    const controller = new AbortController();
    const { result } = startTransfer(methodName, { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow('canceled');
  });

  it('starts no task with an aborted signal', async () => {
    const { blobUtil, result } = startTransfer(methodName, {
      signal: AbortSignal.abort(),
    });

    await expect(result).rejects.toThrow('aborted');
    expect(blobUtil.fetch).not.toHaveBeenCalled();
  });
});

describe('an upload', () => {
  it('sends the content as the multipart field "file"', () => {
    const { blobUtil } = startTransfer('uploadFile');

    expect(blobUtil.fetch).toHaveBeenCalledWith(
      'PUT',
      MEDIA_URL,
      { ...HEADERS, 'Content-Type': 'multipart/form-data' },
      [{ name: 'file', filename: 'file', type: 'image/jpeg', data: '/9j/' }],
    );
  });

  it('reports progress as a fraction', () => {
    const onProgress = jest.fn();

    startTransfer('uploadFile', { onProgress }).task.emitUploadProgress(
      25,
      100,
    );

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('a download', () => {
  it('is written to destinationPath', () => {
    const { blobUtil } = startTransfer('downloadFile');

    expect(blobUtil.config).toHaveBeenCalledWith({ path: '/tmp/download' });
  });

  it('has an empty body on success', async () => {
    const { task, result } = startTransfer('downloadFile');

    task.respond({ body: 'file content' });

    expect((await result).body).toBe('');
  });

  it('reports no progress when the length is unknown', () => {
    const onProgress = jest.fn();

    startTransfer('downloadFile', { onProgress }).task.emitDownloadProgress(
      25,
      -1,
    );

    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('a socket', () => {
  function openSocket() {
    const socket = { close: jest.fn(() => socket.onclose?.()) };
    const WebSocket = jest.fn(() => socket);
    const request = {
      url: 'wss://api.example/live',
      headers: HEADERS,
      onMessage: jest.fn(),
      onClose: jest.fn(),
    };
    const closeSocket = createHttpTransport({ WebSocket }).openSocket(request);
    return { socket, WebSocket, request, closeSocket };
  }

  it('sends its headers with the handshake', () => {
    const { WebSocket, request } = openSocket();

    expect(WebSocket).toHaveBeenCalledWith(request.url, null, {
      headers: HEADERS,
    });
  });

  it('reports a message', () => {
    const { socket, request } = openSocket();

    socket.onmessage({ data: 'pull' });

    expect(request.onMessage).toHaveBeenCalledTimes(1);
  });

  it('reports closure by the server', () => {
    const { socket, request } = openSocket();

    socket.onclose();

    expect(request.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not report closure by the caller', () => {
    const { closeSocket, request } = openSocket();

    closeSocket();

    expect(request.onClose).not.toHaveBeenCalled();
  });

  it('closes again when Android completes the handshake after closure', () => {
    const { closeSocket, socket } = openSocket();

    closeSocket();
    socket.onopen();

    expect(socket.close).toHaveBeenCalledTimes(2);
  });
});

import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Browser } from 'playwright-core';
import type { Connect, InlineConfig, Logger, Plugin, ProxyOptions } from 'vite';

import { API_PROXY_PATH, MAILS_PATH, PDF_RENDERER_PATH } from '../routes';
import viteConfig from '../vite.config';
import type { Backend } from './backend';
import { launchChromium, renderHtmlToPdf } from './chromium';
import type { CleanupStack } from './cleanupStack';
import { LOOPBACK_HOST } from './environment';

interface PreviewOptions {
  port: number;
  backend: Backend;
  /** Serves a production build, written to this directory, instead of the live sources. */
  buildDirectory?: string;
}

/** Resolves to the preview's URL. */
export async function startPreviewServer(
  { port, backend, buildDirectory }: PreviewOptions,
  cleanupStack: CleanupStack,
): Promise<string> {
  const vite = await import('vite');
  const listenOptions = { host: LOOPBACK_HOST, port, strictPort: true };
  const config: InlineConfig = vite.mergeConfig(viteConfig, {
    configFile: false,
    logLevel: 'error',
    customLogger: omitSocketErrors(
      vite.createLogger('error', { allowClearScreen: false }),
    ),
    plugins: [createRoutesPlugin(backend, cleanupStack)],
    server: {
      ...listenOptions,
      proxy: { [`${API_PROXY_PATH}/`]: buildApiProxy(backend.apiUrl) },
    },
    preview: listenOptions,
    build: { outDir: buildDirectory },
  } satisfies InlineConfig);

  if (buildDirectory) {
    await vite.build(config);
    const server = await vite.preview(config);
    cleanupStack.defer(() => server.close());
  } else {
    const server = await vite.createServer(config);
    cleanupStack.defer(() => server.close());
    await server.listen();
  }
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Each relaunch resets the app's WebSocket, which the proxy would log with a stack trace. */
function omitSocketErrors(logger: Logger): Logger {
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
}

function buildApiProxy(apiUrl: string): ProxyOptions {
  return {
    target: apiUrl,
    ws: true,
    rewrite: path => path.slice(API_PROXY_PATH.length),
    // A browser cannot set a WebSocket's headers, so the transport sends them as the query.
    configure: proxy =>
      proxy.on('proxyReqWs', request => {
        const { pathname, searchParams } = new URL(request.path, apiUrl);
        request.path = pathname;
        searchParams.forEach((value, name) => request.setHeader(name, value));
      }),
  };
}

function createRoutesPlugin(
  { mails }: Backend,
  cleanupStack: CleanupStack,
): Plugin {
  let browserPromise: Promise<Browser> | undefined;
  cleanupStack.defer(async () => (await browserPromise)?.close());

  async function renderPdf(html: string): Promise<Buffer> {
    browserPromise ??= launchChromium();
    return renderHtmlToPdf(await browserPromise, html);
  }

  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(MAILS_PATH, (_request, response) =>
      sendBody(response, 'application/json', JSON.stringify(mails)),
    );
    middlewares.use(PDF_RENDERER_PATH, (request, response, next) => {
      text(request)
        .then(renderPdf)
        .then(pdf => sendBody(response, 'application/pdf', pdf), next);
    });
  }
  return {
    name: 'preview-routes',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}

function sendBody(
  response: ServerResponse,
  mime: string,
  body: string | Buffer,
): void {
  response.writeHead(200, { 'Content-Type': mime }).end(body);
}

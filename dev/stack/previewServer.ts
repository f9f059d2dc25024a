import {once} from 'node:events';
import {createReadStream, readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {Duplex} from 'node:stream';
import {createProxyServer} from 'http-proxy-3';
import {PREVIEW_BUNDLE_PATH} from './metro';
import {DEV_DIRECTORY} from './paths';
import {LOOPBACK_HOST} from './ports';

export interface PreviewServerOptions {
  apiUrl: string;
  metroUrl: string;
  port?: number;
  /** A finished bundle to serve in place of Metro's live one. */
  bundleFile?: string;
}

export interface PreviewServer {
  pageUrl: string;
  /** While false, API connections are dropped and the page still loads. */
  setApiReachable(isReachable: boolean): void;
  stop(): Promise<void>;
}

const API_PREFIX = '/api';

/**
 * Serves /preview, and forwards /api to the API and all else to Metro. The API
 * has no CORS headers, so the browser must reach it on the page's own origin.
 */
export async function startPreviewServer(
  options: PreviewServerOptions,
): Promise<PreviewServer> {
  const {apiUrl, metroUrl, port = 0, bundleFile} = options;
  const page = readFileSync(
    path.join(DEV_DIRECTORY, 'preview.html'),
    'utf8',
  ).replace('%BUNDLE_PATH%', PREVIEW_BUNDLE_PATH);
  const proxy = createProxyServer();
  const sockets = new Set<Duplex>();
  const apiSockets = new Set<Duplex>();
  let isApiReachable = true;

  // The client sees an unreachable target as a dropped connection.
  proxy.on('error', (_error, request) => request.socket.destroy());

  function resolveTarget(request: IncomingMessage) {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) {
      return {target: metroUrl};
    }
    if (!isApiReachable) {
      request.socket.destroy();
      return null;
    }
    apiSockets.add(request.socket);
    request.url = request.url.slice(API_PREFIX.length);
    return {target: apiUrl};
  }

  const server = createServer((request, response) => {
    if (request.url?.split('?')[0] === '/preview') {
      response.setHeader('Content-Type', 'text/html').end(page);
    } else if (request.url === PREVIEW_BUNDLE_PATH && bundleFile) {
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      createReadStream(bundleFile).pipe(response);
    } else {
      const target = resolveTarget(request);
      if (target) {
        proxy.web(request, response, target);
      }
    }
  });
  server.on('upgrade', (request, socket, head) => {
    const target = resolveTarget(request);
    if (target) {
      proxy.ws(request, socket, head, target);
    }
  });
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => {
      sockets.delete(socket);
      apiSockets.delete(socket);
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    pageUrl: `http://localhost:${(server.address() as AddressInfo).port}/preview`,
    setApiReachable(isReachable) {
      isApiReachable = isReachable;
      if (!isReachable) {
        apiSockets.forEach(socket => socket.destroy());
      }
    },
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

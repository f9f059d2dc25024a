import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {parseJson} from '../models/json';
import {DEFAULT_PREFERENCES} from '../models/preferences';
import type {Schemas} from '../services/api/types';
import {COMPLETE_REPORT} from './support/journal';

const ERROR_CODES: Record<number, string> = {
  401: 'invalid_token',
  404: 'not_found',
  410: 'account_deleted',
  422: 'validation_error',
  429: 'rate_limited',
  500: 'internal_error',
};

export const FAKE_USER: Schemas['UserPublic'] = {
  id: '00000000-0000-4000-8000-00000000000a',
  email: 'surfer@example.com',
  isEmailConfirmed: true,
  hasPassword: true,
  createdAt: '2025-01-01T00:00:00Z',
  ...DEFAULT_PREFERENCES,
};

export const EMPTY_SYNC_PAGE: Schemas['SyncPage'] = {
  changes: [],
  nextCursor: 0,
  hasMore: false,
  syncEpoch: '00000000-0000-4000-8000-00000000000e',
};

export interface FakeRequest {
  /** The method and the path, such as "POST /sessions". */
  route: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  authorization: string | undefined;
}

/** What is left out is as in a normal response. An error status brings its error body. */
export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
  delayMs?: number;
}

export interface FakeServer {
  apiUrl: string;
  requests: FakeRequest[];
  /** Assign it to change responses. Returning undefined gives the normal one. */
  respond(
    request: FakeRequest,
  ): FakeResponse | undefined | Promise<FakeResponse | undefined>;
  getRequests(route: string): FakeRequest[];
  stop(): Promise<void>;
}

function getNormalBody({route, body}: FakeRequest): unknown {
  switch (route) {
    case 'POST /auth/signup':
    case 'POST /auth/login':
    case 'POST /auth/code/verify':
      return {accessToken: 'token', tokenType: 'bearer', user: FAKE_USER};
    case 'POST /auth/refresh':
      return {
        accessToken: 'renewed-token',
        tokenType: 'bearer',
        user: FAKE_USER,
      };
    case 'GET /account':
    case 'PATCH /account':
      return {...FAKE_USER, ...body};
    case 'GET /conditions':
      return COMPLETE_REPORT;
    case 'GET /sync':
      return EMPTY_SYNC_PAGE;
    default:
      return body;
  }
}

/** Starts a stateless server that answers in the API's shapes. It has no WebSocket. */
export async function startFakeServer(): Promise<FakeServer> {
  const httpServer = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url ?? '', server.apiUrl);
    const request: FakeRequest = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: Object(parseJson(await text(incoming).catch(() => null))),
      authorization: incoming.headers.authorization,
    };
    server.requests.push(request);
    const {
      status = 200,
      body,
      headers,
      delayMs = 0,
    } = (await server.respond(request)) ?? {};
    await setTimeout(delayMs, undefined, {ref: false});
    const defaultBody =
      status < 400
        ? getNormalBody(request)
        : {code: ERROR_CODES[status], message: `status ${status}`};
    outgoing.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    outgoing.end(JSON.stringify(body ?? defaultBody));
  });
  httpServer.on('upgrade', (_request, socket) => socket.destroy());
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: FakeServer = {
    apiUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requests: [],
    respond: () => undefined,
    getRequests: route =>
      server.requests.filter(request => request.route === route),
    async stop() {
      if (httpServer.listening) {
        httpServer.close();
        httpServer.closeAllConnections();
        await once(httpServer, 'close');
      }
    },
  };
  return server;
}

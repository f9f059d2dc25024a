import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {waitUntil} from '../../test/support/realServer';
import {createSyncEngine} from './syncEngine';
import type {SyncEngine} from './syncEngine';

type FakeSocket = {
  close(): void;
  onmessage(message: {data: string}): void;
  onclose(event: {code: number}): void;
};

const fixture = setUpFakeServer();
let engine: SyncEngine;
let sockets: FakeSocket[];

const waitForSocket = (index: number) =>
  waitUntil(`socket ${index}`, async () => sockets.at(index));
const waitForPull = (index: number) =>
  waitUntil(`pull ${index}`, async () =>
    fixture.server.getRequests('GET /sync').at(index),
  );

beforeEach(async () => {
  sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    const socket = {close() {}} as FakeSocket;
    sockets.push(socket);
    return socket as unknown as WebSocket;
  });
  engine = await createSyncEngine({
    database: fixture.database,
    api: fixture.api,
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    appState: {subscribe: () => () => {}},
  });
  engine.start();
  await waitUntil(
    'the first pull',
    async () => engine.getStatus().firstDownload === null,
  );
});

afterEach(async () => {
  await engine.dispose();
  jest.restoreAllMocks();
});

it('opens a new event socket after a failure, and pulls on its event', async () => {
  (await waitForSocket(0)).onclose({code: 1006});
  const socket = await waitForSocket(1);
  const pullCount = fixture.server.getRequests('GET /sync').length;

  socket.onmessage({data: '{"type": "sync", "syncVersion": 7}'});

  expect(await waitForPull(pullCount)).toMatchObject({query: {cursor: '0'}});
});

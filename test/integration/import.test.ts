// An import against the real server.
import {createApi, type Api} from '../../services/api/client';
import {listBoards} from '../../services/database/boards';
import type {Database} from '../../services/database/database';
import {undoImport} from '../../services/database/imports';
import {pullChanges} from '../../services/sync/pull';
import {pushOutbox} from '../../services/sync/push';
import {createTestDatabase} from '../support/database';
import {createLogbookCsv, importCsv, planCsv} from '../support/logbook';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';

const CSV = createLogbookCsv(6);
let server: RealServer;
let api: Api;
let phone: Database;

async function synchronize(database: Database): Promise<void> {
  await pullChanges(database, api);
  expect((await pushOutbox(database, api)).error).toBeNull();
  await pullChanges(database, api);
}

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);
afterAll(() => server.stop());

beforeEach(async () => {
  const {apiUrl} = server.config;
  const {accessToken} = await authenticateAccount(apiUrl, 'signup');
  api = createApi({apiUrl, getToken: () => accessToken});
  phone = await createTestDatabase();
});

it('adds nothing when another device imports the same file', async () => {
  const tablet = await createTestDatabase();
  await importCsv(phone, CSV);
  await synchronize(phone);
  await synchronize(tablet);

  expect(await planCsv(tablet, CSV)).toMatchObject({
    sessions: [],
    duplicateCount: 6,
  });
});

it('keeps the boards of a synced import deleted after undo', async () => {
  const {id} = await importCsv(phone, CSV);
  await synchronize(phone);

  await undoImport(phone, id);
  await synchronize(phone);

  expect(await listBoards(phone)).toEqual([]);
});

import {DEMO_EMAIL, TEST_PASSWORD} from '../dev/testLogins';
import {seedDemoAccount} from './support/demoJournal';
import {
  executeSql,
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from './support/realServer';
import type {RealServer} from './support/realServer';
import {authenticateAccount} from './support/testAccount';

let server: RealServer;

function listChanges(): Promise<unknown> {
  return executeSql(
    server.config.databaseUrl,
    'select version from sync_change order by version',
  );
}

beforeAll(async () => {
  server = await startRealServer();
  await seedDemoAccount(server.config);
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(() => server.stop());

it('creates a confirmed account with complete conditions and pictures', async () => {
  const {user, api} = await authenticateAccount(server.config.apiUrl, 'login', {
    email: DEMO_EMAIL,
    password: TEST_PASSWORD,
  });
  const sessions = (await api.get('/sessions')).data.items;

  expect(user.isEmailConfirmed).toBe(true);
  expect(sessions[0].conditions).toMatchObject({
    status: 'complete',
    tideFt: expect.any(Number),
  });
  expect((await api.get('/media')).data.items).not.toHaveLength(0);
});

it('changes nothing on a second run', async () => {
  const changes = await listChanges();

  await seedDemoAccount(server.config);

  expect(await listChanges()).toEqual(changes);
});

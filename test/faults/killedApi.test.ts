import {Client} from 'pg';
import {logSession} from '../support/journal';
import {logSessionWithPhoto} from '../support/photos';
import {executeSql, waitUntil} from '../support/realServer';
import {
  RECOVERY_TIMEOUT_MS,
  setUpFaultTests,
  waitForBackup,
  waitForStatus,
} from './faultFixture';

const fixture = setUpFaultTests();

/** Kills the API while the request that `write` causes waits to insert into `table`. */
async function killApiDuring<Result>(
  table: 'surf_session' | 'media',
  write: () => Promise<Result>,
): Promise<Result> {
  const {databaseUrl} = fixture.server.config;
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
    const result = await write();
    await waitUntil(
      `a blocked insert into ${table}`,
      async () => {
        const blockedRows = await executeSql(
          databaseUrl,
          "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
        );
        return blockedRows.length > 0;
      },
      RECOVERY_TIMEOUT_MS,
    );
    await fixture.server.stopService('api', 'SIGKILL');
    return result;
  } finally {
    await client.end();
  }
}

it('keeps a session when the API is killed mid-write, and stores it once after the restart', async () => {
  const {phone, server} = fixture;
  const {id} = await killApiDuring('surf_session', () =>
    logSession(phone.getAccount().database),
  );
  await waitForStatus(phone, {
    state: 'offline',
    errorCode: 'no_connection',
    unsentCount: 1,
  });

  await server.startService('api');
  await waitForBackup(phone);

  expect(await fixture.listServerIds('/sessions')).toEqual([id]);
});

it('keeps a photo when the API is killed mid-upload, and stores it once after the restart', async () => {
  const {phone, server, account} = fixture;
  const {id} = await killApiDuring('media', () => logSessionWithPhoto(phone));
  await waitForStatus(phone, {failedUploadCount: 1});

  await server.startService('api');
  await waitForBackup(phone);

  expect(await fixture.listServerIds('/media')).toEqual([id]);
  expect((await account.api.get(`/media/${id}/file`)).status).toBe(200);
});

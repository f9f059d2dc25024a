// The API loses one of its dependencies, and the app is left alone to recover.
import {renameSync, rmSync, writeFileSync} from 'node:fs';
import {startService} from '../../dev/stack/backend';
import {findFreePort, LOOPBACK_HOST} from '../../dev/stack/ports';
import type {RunningProcess} from '../../dev/stack/processes';
import {getMedia} from '../../services/database/media';
import {media as mediaTable} from '../../services/database/schema';
import {updateSession} from '../../services/database/sessions';
import {logSession} from '../support/journal';
import {logSessionWithPhoto} from '../support/photos';
import {startRealServer, waitForMail, waitUntil} from '../support/realServer';
import {createCredentials} from '../support/testAccount';
import type {TestApp} from '../support/testApp';
import {
  RECOVERY_TIMEOUT_MS,
  setUpFaultTests,
  waitForBackup,
  waitForSession,
  waitForStatus,
} from './faultFixture';
import {startProxy} from './proxy';
import type {Proxy} from './proxy';

const logLines: string[] = [];
let postgres: Proxy;
let redis: Proxy;
let smtp: Proxy;

const fixture = setUpFaultTests(async () => {
  const server = await startRealServer({
    services: ['mail'],
    onLine: line => logLines.push(line),
  });
  const {environment} = server.config;
  postgres = await startProxy(environment.DATABASE_URL, 5432);
  redis = await startProxy(environment.REDIS_URL, 6379);
  smtp = await startProxy(environment.SMTP_URL, 25);
  environment.DATABASE_URL = postgres.url;
  environment.REDIS_URL = redis.url;
  environment.SMTP_URL = smtp.url;
  await server.startService('api');
  return server;
});

afterEach(() => [postgres, redis, smtp].forEach(proxy => proxy.reconnect()));
afterAll(() => Promise.all([postgres, redis, smtp].map(proxy => proxy.stop())));

function waitForLogLine(text: string): Promise<unknown> {
  return waitUntil(`"${text}" in the log`, async () =>
    logLines.find(line => line.includes(text)),
  );
}

it('keeps a session and its photo without PostgreSQL, and sends both afterwards', async () => {
  const {phone} = fixture;
  postgres.disconnect();
  const {id} = await logSessionWithPhoto(phone);
  await waitForStatus(phone, {
    state: 'waiting',
    errorCode: 'service_unavailable',
    unsentCount: 2,
  });

  postgres.reconnect();
  await waitForBackup(phone);

  expect(await fixture.listServerIds('/sessions')).toHaveLength(1);
  expect(await fixture.listServerIds('/media')).toEqual([id]);
});

it('signs in with a code that was requested without SMTP', async () => {
  const {phone, server} = fixture;
  const {email} = createCredentials();
  await waitForMail(server.config.mailboxFile, fixture.account.email);
  await phone.controller.signOut();
  smtp.disconnect();
  await phone.controller.requestCode(email);
  await waitForLogLine('A code was not sent');

  smtp.reconnect();
  const {code} = await waitForMail(server.config.mailboxFile, email);
  await phone.controller.signInWithCode(email, code ?? '');

  expect(phone.getAccount().user.email).toBe(email);
});

it('sends the text while the media directory is unwritable, and the photo afterwards', async () => {
  const {phone, server, account} = fixture;
  const directory = server.config.environment.MEDIA_DIRECTORY;
  // Root ignores permissions, but no user can write below a regular file.
  renameSync(directory, `${directory}.moved`);
  writeFileSync(directory, '');
  let photoId: string;
  try {
    photoId = (await logSessionWithPhoto(phone)).id;
    await waitForStatus(phone, {state: 'needsAttention', failedUploadCount: 1});
    await waitForLogLine('MEDIA_DIRECTORY is not writable');
    expect(
      await phone.getAccount().database.orm.select().from(mediaTable),
    ).toMatchObject([{uploadErrorCode: 'service_unavailable'}]);
    expect(await fixture.listServerIds('/sessions')).toHaveLength(1);
    expect(await fixture.listServerIds('/media')).toEqual([]);
  } finally {
    rmSync(directory);
    renameSync(`${directory}.moved`, directory);
  }

  await waitForBackup(phone);

  expect((await account.api.get(`/media/${photoId}/file`)).status).toBe(200);
});

describe('with a tablet on a second API process', () => {
  let secondApi: RunningProcess;
  let secondApiUrl: string;
  let tablet: TestApp;

  beforeAll(async () => {
    const apiPort = await findFreePort();
    secondApiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
    secondApi = await startService({...fixture.server.config, apiPort}, 'api');
  });
  afterAll(() => secondApi.stop());
  beforeEach(async () => {
    tablet = await fixture.launchDevice(secondApiUrl);
  });

  it('merges concurrent edits of one session', async () => {
    const {phone} = fixture;
    const session = await logSession(phone.getAccount().database);
    const tabletSession = await waitForSession(tablet, session.id);
    await Promise.all([
      updateSession(phone.getAccount().database, session, {stars: 1}),
      updateSession(tablet.getAccount().database, tabletSession, {
        notes: 'Glassy',
      }),
    ]);

    const expected = {stars: 1, notes: 'Glassy'};
    for (const app of [phone, tablet]) {
      await expect(
        waitForSession(app, session.id, expected),
      ).resolves.toBeDefined();
    }
  });

  it('downloads a photo that the first process stored', async () => {
    const {id} = await logSessionWithPhoto(fixture.phone);
    const {database, media} = tablet.getAccount();
    const photo = await waitUntil(
      'the photo on the tablet',
      async () => (await getMedia(database, id)) ?? false,
      RECOVERY_TIMEOUT_MS,
    );

    const uri = await media.getFileUri(photo, 'file');

    expect(await tablet.device.files.getSizeBytes(uri)).toBeGreaterThan(0);
  });

  it('keeps syncing without Redis', async () => {
    const {phone} = fixture;
    redis.disconnect();
    const {id} = await logSession(phone.getAccount().database, {stars: 5});

    expect((await waitForSession(tablet, id)).stars).toBe(5);
    await waitForBackup(phone);
  });
});

// Today's code opens what each release stored.
import fs from 'node:fs';
import {getStoredSessionDraft} from '../../services/database/sessionDrafts';
import {listImports} from '../../services/database/imports';
import {listSessionMedia} from '../../services/database/media';
import {readJournalSnapshot} from '../simulation/journalSnapshot';
import {readSession} from '../support/journal';
import {listAllSessions} from '../support/logbook';
import {
  executeSql,
  runPython,
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import {setUpTestApps} from '../support/testApp';
import type {TestApp} from '../support/testApp';
import {
  FIXTURE_FORECAST,
  FIXTURE_LOGIN,
  getFixturePaths,
  listFixtureNames,
} from './fixture';
import type {ExpectedContents, StoredValues} from './fixture';

const launchApp = setUpTestApps();
const readText = (filePath: string) => fs.readFileSync(filePath, 'utf8');
const getIds = (records: {id: string}[]) => records.map(({id}) => id).sort();

async function signIn(app: TestApp): Promise<TestApp> {
  await app.controller.signIn(FIXTURE_LOGIN.email, FIXTURE_LOGIN.password);
  await app.waitForSync('backedUp');
  return app;
}

/** Returns the size of each item's file, which is downloaded if the device lacks it. */
async function readFileSizes(app: TestApp): Promise<number[]> {
  const {database, media} = app.getAccount();
  const sizes: number[] = [];
  for (const {session} of await listAllSessions(database)) {
    for (const item of await listSessionMedia(database, session.id)) {
      const uri = await media.getFileUri(item, 'file');
      sizes.push(await app.device.files.getSizeBytes(uri));
    }
  }
  return sizes;
}

describe.each(listFixtureNames())('%s', name => {
  const paths = getFixturePaths(name);
  const expected: ExpectedContents = JSON.parse(
    readText(paths.expectedContents),
  );
  let server: RealServer;

  async function launchStoredApp(): Promise<TestApp> {
    const app = await launchApp(server.config.apiUrl);
    fs.cpSync(paths.phoneFiles, app.device.controls.directory, {
      recursive: true,
    });
    const values: StoredValues = JSON.parse(readText(paths.storedValues));
    for (const storage of ['secureStorage', 'preferenceStorage'] as const) {
      for (const [key, value] of Object.entries(values[storage])) {
        await app.device[storage].setItem(key, value);
      }
    }
    await app.restart();
    return app;
  }

  async function restoreServer(): Promise<void> {
    const {config} = server;
    await executeSql(
      config.databaseUrl,
      `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${readText(paths.serverDump)}`,
    );
    fs.cpSync(paths.serverMedia, config.environment.MEDIA_DIRECTORY, {
      recursive: true,
    });
    await runPython(config, ['-m', 'alembic', 'upgrade', 'head']);
  }

  beforeAll(async () => {
    server = await startRealServer({services: []});
    await restoreServer();
    await server.startService('api');
  }, SERVER_STARTUP_TIMEOUT_MS);
  afterAll(() => server.stop());

  describe('on the phone', () => {
    let app: TestApp;

    beforeEach(async () => {
      app = await launchStoredApp();
    });

    it('has the whole journal', async () => {
      expect(
        await readJournalSnapshot(app.getAccount().database),
      ).toMatchObject(expected.phoneJournal);
    });

    it('lists and numbers every session', async () => {
      const {database} = app.getAccount();
      const items = await listAllSessions(database);

      expect(items.map(item => item.spot?.name)).toEqual([
        'Steamer Lane',
        'Uluwatu',
        'Récif',
        'Mundaka',
      ]);
      expect((await readSession(database, items[0].session.id)).number).toBe(4);
    });

    it('has every file', async () => {
      expect((await readFileSizes(app)).filter(size => size > 0)).toHaveLength(
        expected.phoneJournal.media.length,
      );
    });

    it('has the draft and its photo', async () => {
      const {database, media} = app.getAccount();
      await media.removeUnattachedFiles();

      expect(await getStoredSessionDraft(database, {})).toMatchObject(
        expected.draft,
      );
      expect(app.device.files.listStoredPaths()).toContain(
        expected.draft.values.media.added[0].localPath,
      );
    });

    it('has the preferences, the import and the unsent changes', async () => {
      const {database, sync} = app.getAccount();

      expect(app.controller.getState().preferences).toMatchObject({
        themeId: 'oled',
        heightUnit: 'm',
      });
      expect(await listImports(database)).toMatchObject([{sessionCount: 1}]);
      expect(sync.getStatus().unsentCount).toBe(expected.unsentCount);
    });
  });

  describe('on the server', () => {
    it('gives a new device the whole journal and every file', async () => {
      const tablet = await signIn(await launchApp(server.config.apiUrl));

      expect(
        await readJournalSnapshot(tablet.getAccount().database),
      ).toMatchObject(expected.serverJournal);
      expect(
        (await readFileSizes(tablet)).filter(size => size > 0),
      ).toHaveLength(expected.serverJournal.media.length);
    });

    it('pulls the same records as it lists', async () => {
      const {api} = await authenticateAccount(
        server.config.apiUrl,
        'login',
        FIXTURE_LOGIN,
      );
      const {changes} = (await api.get('/sync')).data;
      const pulledRecords = changes.map(
        (change: {record: unknown}) => change.record,
      );

      for (const route of ['/sessions', '/boards', '/spots', '/media']) {
        const {items} = (await api.get(route)).data;
        expect(items).not.toEqual([]);
        for (const {conditions, ...record} of items) {
          expect(pulledRecords).toContainEqual(record);
        }
      }
    });

    it('has the forecast', async () => {
      const {api} = await authenticateAccount(
        server.config.apiUrl,
        'login',
        FIXTURE_LOGIN,
      );
      const {data} = await api.get('/conditions', {params: FIXTURE_FORECAST});

      expect(data.swellFt).toEqual(expect.any(Number));
    });
  });

  // Last, because it changes the server's journal.
  it("sends the phone's unsent changes to the server", async () => {
    const {api} = (await signIn(await launchStoredApp())).getAccount();
    const {sessions, media} = expected.phoneJournal;

    expect(getIds((await api.http.get('/sessions')).data.items)).toEqual(
      getIds(sessions),
    );
    expect(getIds((await api.http.get('/media')).data.items)).toEqual(
      getIds(media),
    );
  });
});

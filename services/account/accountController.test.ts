import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {DEFAULT_PREFERENCES} from '../../models/preferences';
import {EMPTY_SYNC_PAGE, FAKE_USER} from '../../test/fakeServer';
import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {logSession, readSession} from '../../test/support/journal';
import {waitUntil} from '../../test/support/realServer';
import {setUpTestApps} from '../../test/support/testApp';
import type {TestApp} from '../../test/support/testApp';
import {MigrationError} from '../database/errors';
import {listDraftKeys, saveDraft} from '../database/drafts';
import {hasSessions} from '../database/sessionList';
import * as preferenceSync from './preferenceSync';
import {loadCredentials, saveCredentials} from './storage';

const launchApp = setUpTestApps();
const fixture = setUpFakeServer();
let app: TestApp;

const signIn = () => app.controller.signIn(FAKE_USER.email, 'password');
const listDatabaseFiles = () =>
  readdirSync(join(app.device.controls.directory, 'databases'));
const waitForRequest = (route: string) =>
  waitUntil(route, async () => fixture.server.getRequests(route).at(0));

beforeEach(async () => {
  app = await launchApp(fixture.server.apiUrl);
  await signIn();
  await app.waitForSync('backedUp');
});

describe('start', () => {
  it('restores the account without a request until sync starts', async () => {
    await app.restart();
    const requestListener = jest.fn(config => config);
    app.getAccount().api.http.interceptors.request.use(requestListener);
    await logSession(app.getAccount().database);
    await app.waitForSync('waiting');
    expect(requestListener).not.toHaveBeenCalled();

    app.getAccount().sync.start();
    await app.waitForSync('backedUp');
  });

  it('reports a failed migration and keeps the database', async () => {
    await app.getAccount().database.orm.run('pragma user_version = 999');
    await app.restart();

    expect(app.controller.getState()).toMatchObject({
      status: 'failed',
      error: expect.any(MigrationError),
    });
    expect(listDatabaseFiles()).toHaveLength(1);
  });

  it('renews a token that is over a day old', async () => {
    await saveCredentials(app.device.secureStorage, {
      accessToken: 'token',
      issuedAt: '2025-01-01T00:00:00Z',
      user: FAKE_USER,
    });
    await app.restart();
    app.getAccount().sync.start();

    const credentials = await waitUntil('the renewal', async () => {
      const stored = await loadCredentials(app.device.secureStorage);
      return stored?.accessToken !== 'token' && stored;
    });
    expect(credentials?.accessToken).toBe('renewed-token');
  });
});

it('keeps the token in the keychain and out of the preference storage', async () => {
  const setItem = jest.spyOn(app.device.preferenceStorage, 'setItem');
  await signIn();
  await app.controller.setPreferences({themeId: 'oled'});

  expect(await loadCredentials(app.device.secureStorage)).toMatchObject({
    accessToken: 'token',
  });
  expect(setItem.mock.calls.map(([, text]) => JSON.parse(text))).toEqual([
    {...DEFAULT_PREFERENCES, themeId: 'oled'},
  ]);
});

describe('sync', () => {
  it('captures and sends an offline session on reconnect, after a restart', async () => {
    app.device.controls.setOnline(false);
    const {id} = await logSession(app.getAccount().database);
    await app.restart();
    app.getAccount().sync.start();
    await app.waitForSync('offline');
    expect(fixture.server.getRequests('POST /sessions')).toEqual([]);

    app.device.controls.setOnline(true);
    await waitUntil('the capture to be sent', async () =>
      fixture.server
        .getRequests('POST /sessions')
        .some(request => request.body.capturedConditions !== null),
    );
    expect(
      (await readSession(app.getAccount().database, id)).conditions.status,
    ).toBe('complete');
  });

  it('recovers from a 500 without any action', async () => {
    fixture.server.respond = () => ({status: 500});
    await logSession(app.getAccount().database, {
      startAt: '2025-01-01T15:00:00Z',
    });
    await waitUntil(
      'the failure',
      async () => app.getAccount().sync.getStatus().errorCode !== null,
    );
    expect(app.getAccount().sync.getStatus()).toMatchObject({
      state: 'waiting',
      unsentCount: 1,
    });

    fixture.server.respond = () => undefined;
    await app.waitForSync('backedUp');
  });

  it('needs attention after a 422', async () => {
    fixture.server.respond = ({route}) =>
      route === 'POST /sessions' ? {status: 422} : undefined;
    await logSession(app.getAccount().database, {
      startAt: '2025-01-01T15:00:00Z',
    });
    await app.waitForSync('needsAttention');

    expect(app.getAccount().sync.getStatus().rejectedCount).toBe(1);
  });

  it('pulls when the app returns to the foreground', async () => {
    fixture.server.requests.length = 0;
    app.device.controls.setForeground(true);

    expect(await waitForRequest('GET /sync')).toMatchObject({
      authorization: 'Bearer token',
    });
  });

  it('reports a first download until its last page', async () => {
    await app.controller.signOut();
    fixture.server.respond = ({route, query}) => {
      if (route !== 'GET /sync') {
        return undefined;
      }
      return query.cursor === '0'
        ? {body: {...EMPTY_SYNC_PAGE, nextCursor: 500, hasMore: true}}
        : {status: 500};
    };
    await signIn();
    await waitUntil(
      'the failure',
      async () => app.getAccount().sync.getStatus().errorCode !== null,
    );
    expect(app.getAccount().sync.getStatus().firstDownload).not.toBeNull();

    fixture.server.respond = () => undefined;
    await app.waitForSync('backedUp');
  });
});

describe('preferences', () => {
  it('sends only the changed one after an offline restart', async () => {
    app.device.controls.setOnline(false);
    await app.controller.setPreferences({themeId: 'oled'});
    await app.restart();
    expect(app.controller.getState().preferences.themeId).toBe('oled');

    app.getAccount().sync.start();
    app.device.controls.setOnline(true);
    expect((await waitForRequest('PATCH /account')).body).toEqual({
      themeId: 'oled',
    });
  });

  it('stores no change that the unsent list lacks', async () => {
    jest
      .spyOn(app.getAccount().database, 'write')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(
      app.controller.setPreferences({themeId: 'oled'}),
    ).rejects.toThrow('disk is full');
    await app.restart();

    expect(app.controller.getState().preferences).toEqual(DEFAULT_PREFERENCES);
  });

  it('keeps a change that is made while an account response is being applied', async () => {
    const {resolvePreferences} = preferenceSync;
    const change = Promise.withResolvers<void>();
    jest
      .spyOn(preferenceSync, 'resolvePreferences')
      .mockImplementationOnce(async (...parameters) => {
        const stalePreferences = await resolvePreferences(...parameters);
        app.device.controls.setOnline(false);
        change.resolve(app.controller.setPreferences({themeId: 'oled'}));
        return stalePreferences;
      });

    app.getAccount().sync.syncNow();
    await change.promise;

    expect(app.controller.getState().preferences.themeId).toBe('oled');
  });

  it('shows an unsent change after a kill between its two writes', async () => {
    app.device.controls.setOnline(false);
    jest.spyOn(app.device.preferenceStorage, 'setItem').mockResolvedValueOnce();
    await app.controller.setPreferences({themeId: 'oled'});
    await app.restart();

    expect(app.controller.getState().preferences.themeId).toBe('oled');
  });

  it.each([
    [
      '{"themeId":"neon","heightUnit":"m"}',
      {...DEFAULT_PREFERENCES, heightUnit: 'm'},
    ],
    ['{"themeId', DEFAULT_PREFERENCES],
  ])(
    'replaces what is invalid in %s with defaults',
    async (storedText, expected) => {
      await app.controller.dispose();
      await app.device.preferenceStorage.setItem('preferences', storedText);
      await app.restart();

      expect(app.controller.getState().preferences).toEqual(expected);
    },
  );
});

describe('signOut', () => {
  it('removes the token, the database and the media directory', async () => {
    const {files} = app.device;
    await files.moveToDocuments(
      files.createTemporaryFile('a.jpg', 'photo'),
      `media/${FAKE_USER.id}/a.jpg`,
    );
    await app.controller.signOut();

    expect(await loadCredentials(app.device.secureStorage)).toBeNull();
    expect([...listDatabaseFiles(), ...files.listStoredPaths()]).toEqual([]);
    expect((await waitForRequest('POST /auth/logout')).authorization).toBe(
      'Bearer token',
    );
  });

  it('keeps the journal after a 401, because the server may have lost it', async () => {
    fixture.server.respond = () => ({status: 401});
    app.getAccount().sync.syncNow();
    await app.waitForSync('needsSignIn');
    await app.controller.signOut();

    expect(listDatabaseFiles()).toHaveLength(1);
  });

  it("keeps a draft for the account's next sign-in", async () => {
    await saveDraft(app.getAccount().database, 'session:new', {});
    await app.controller.signOut();
    await signIn();

    expect(await listDraftKeys(app.getAccount().database)).toEqual([
      'session:new',
    ]);
  });

  it("keeps unsent changes for the account's next sign-in", async () => {
    app.device.controls.setOnline(false);
    await logSession(app.getAccount().database);
    await app.controller.signOut();
    await signIn();

    expect(await hasSessions(app.getAccount().database)).toBe(true);
  });
});

describe('deleteAccount', () => {
  it('erases nothing when the request fails', async () => {
    fixture.server.respond = () => ({status: 500});

    await expect(app.controller.deleteAccount()).rejects.toMatchObject({
      status: 500,
    });
    expect(app.controller.getState().status).toBe('signedIn');
  });

  it('succeeds when an earlier attempt has already deleted the account', async () => {
    fixture.server.respond = () => ({status: 410});
    await app.controller.deleteAccount();

    expect(app.controller.getState()).toMatchObject({
      status: 'signedOut',
      wasAccountDeleted: true,
    });
    expect(listDatabaseFiles()).toEqual([]);
  });
});

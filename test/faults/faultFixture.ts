import type {SurfSession} from '../../models/session';
import {getSession} from '../../services/database/sessionList';
import type {SyncStatus} from '../../services/sync/status';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
  waitUntil,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import type {TestAccount} from '../support/testAccount';
import {setUpTestApps} from '../support/testApp';
import type {TestApp} from '../support/testApp';

/** Covers a slow restart of the API and the backoff that has grown meanwhile. */
export const RECOVERY_TIMEOUT_MS = 2 * SERVER_STARTUP_TIMEOUT_MS;

export interface FaultFixture {
  server: RealServer;
  account: TestAccount;
  phone: TestApp;
  /** Signs another device in to `account`. */
  launchDevice(apiUrl?: string): Promise<TestApp>;
  listServerIds(path: '/sessions' | '/media'): Promise<string[]>;
}

export function waitForStatus(
  app: TestApp,
  expected: Partial<SyncStatus>,
): Promise<void> {
  return app.waitForStatus(expected, RECOVERY_TIMEOUT_MS);
}

export function waitForBackup(app: TestApp): Promise<void> {
  return waitForStatus(app, {
    state: 'backedUp',
    errorCode: null,
    firstDownload: null,
  });
}

/** Waits until `app` has the session, with every field of `expected`. */
export function waitForSession(
  app: TestApp,
  id: string,
  expected: Partial<SurfSession> = {},
): Promise<SurfSession> {
  return waitUntil(
    `session ${id} with ${JSON.stringify(expected)}`,
    async () => {
      const detail = await getSession(app.getAccount().database, id);
      return (
        detail !== null &&
        expect.objectContaining(expected).asymmetricMatch(detail.session) &&
        detail.session
      );
    },
    RECOVERY_TIMEOUT_MS,
  );
}

/** Gives the file a real server, and each test a new account with a phone that is backed up. */
export function setUpFaultTests(
  startServer: () => Promise<RealServer> = startRealServer,
): FaultFixture {
  jest.setTimeout(2 * RECOVERY_TIMEOUT_MS);
  const launchApp = setUpTestApps();
  const fixture = {} as FaultFixture;

  fixture.launchDevice = async (apiUrl = fixture.server.config.apiUrl) => {
    const app = await launchApp(apiUrl);
    await app.controller.signIn(
      fixture.account.email,
      fixture.account.password,
    );
    await waitForBackup(app);
    return app;
  };
  fixture.listServerIds = async path => {
    const {data} = await fixture.account.api.get<{items: {id: string}[]}>(path);
    return data.items.map(item => item.id);
  };

  beforeAll(async () => {
    fixture.server = await startServer();
  });
  afterAll(() => fixture.server.stop());
  beforeEach(async () => {
    fixture.account = await authenticateAccount(
      fixture.server.config.apiUrl,
      'signup',
    );
    fixture.phone = await fixture.launchDevice();
  });
  return fixture;
}

import {createApi} from '../../services/api/client';
import type {Api} from '../../services/api/client';
import type {Database} from '../../services/database/database';
import {pullChanges} from '../../services/sync/pull';
import {pushOutbox} from '../../services/sync/push';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import type {TestAccount} from '../support/testAccount';

export interface SyncFixture {
  server: RealServer;
  account: TestAccount;
  /** The app's client, with the token of `account`. */
  api: Api;
  /** Pulls, pushes and pulls again, for each database in turn. */
  syncDatabases(...databases: Database[]): Promise<void>;
}

/** Gives the file a real server, and each test a new account. */
export function setUpSyncTests(): SyncFixture {
  const fixture = {} as SyncFixture;

  fixture.syncDatabases = async (...databases) => {
    for (const database of databases) {
      await pullChanges(database, fixture.api);
      expect((await pushOutbox(database, fixture.api)).error).toBeNull();
      await pullChanges(database, fixture.api);
    }
  };

  beforeAll(async () => {
    fixture.server = await startRealServer();
  }, SERVER_STARTUP_TIMEOUT_MS);
  afterAll(() => fixture.server.stop());
  beforeEach(async () => {
    const {apiUrl} = fixture.server.config;
    fixture.account = await authenticateAccount(apiUrl, 'signup');
    fixture.api = createApi({
      apiUrl,
      getToken: () => fixture.account.accessToken,
    });
  });
  return fixture;
}

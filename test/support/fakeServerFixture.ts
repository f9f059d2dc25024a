import {createApi} from '../../services/api/client';
import type {Api} from '../../services/api/client';
import type {Database} from '../../services/database/database';
import {startFakeServer} from '../fakeServer';
import type {FakeServer} from '../fakeServer';
import {createTestDatabase} from './database';

export interface FakeServerFixture {
  server: FakeServer;
  api: Api;
  database: Database;
  /** How far the database's clock is ahead of the real one. */
  clockOffsetMs: number;
}

/** Gives each test of the file a new fake server, API client and database. */
export function setUpFakeServer(): FakeServerFixture {
  const fixture = {} as FakeServerFixture;
  beforeEach(async () => {
    fixture.clockOffsetMs = 0;
    fixture.server = await startFakeServer();
    fixture.api = createApi({
      apiUrl: fixture.server.apiUrl,
      getToken: () => 'token',
    });
    fixture.database = await createTestDatabase(
      () => new Date(Date.now() + fixture.clockOffsetMs),
    );
  });
  afterEach(() => fixture.server.stop());
  return fixture;
}

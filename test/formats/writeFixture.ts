// Writes the next fixture with the real app and the real server. It needs pg_dump.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import type {Database} from '../../services/database/database';
import {countUnsentChanges} from '../../services/sync/status';
import {readJournalSnapshot} from '../simulation/journalSnapshot';
import {
  executeSql,
  importSampleForecast,
  runPython,
  startRealServer,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import {launchTestApp} from '../support/testApp';
import type {TestApp} from '../support/testApp';
import {
  FIXTURE_FORECAST,
  FIXTURE_LOGIN,
  getFixturePaths,
  listFixtureNames,
} from './fixture';
import type {ExpectedContents, StoredValues} from './fixture';
import {writeSyncedRows, writeUnsentRows} from './fixtureJournal';

async function createSampleFile(
  {config}: RealServer,
  kind: 'photo' | 'video',
): Promise<Uint8Array> {
  const hexText = await runPython(config, [
    '-c',
    `from tests.support import media_files; print(media_files.create_${kind}().hex())`,
  ]);
  return Buffer.from(hexText, 'hex');
}

/** Throws for an empty table, so that the fixture's journal keeps up with the schema. */
async function assertEveryTableHasRows(
  database: Database,
  databaseUrl: string,
): Promise<void> {
  for (const [name] of await database.orm.values<[string]>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    if ((await database.orm.values(`SELECT 1 FROM ${name}`)).length === 0) {
      throw new Error(`SQLite table ${name} must have a row`);
    }
  }
  for (const {tablename} of await executeSql(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  )) {
    if (
      (await executeSql(databaseUrl, `SELECT 1 FROM ${tablename}`)).length === 0
    ) {
      throw new Error(`PostgreSQL table ${tablename} must have a row`);
    }
  }
}

async function writeAccount(
  server: RealServer,
  phone: TestApp,
  tablet: TestApp,
): Promise<ExpectedContents> {
  const {config} = server;
  const samples = {
    photo: await createSampleFile(server, 'photo'),
    video: await createSampleFile(server, 'video'),
  };
  const at = new Date(FIXTURE_FORECAST.at);
  await importSampleForecast(config, {
    location: FIXTURE_FORECAST,
    start: at,
    end: at,
  });
  const deletedAccount = await authenticateAccount(config.apiUrl, 'signup');
  await deletedAccount.api.delete('/account');

  await phone.controller.signUp(FIXTURE_LOGIN.email, FIXTURE_LOGIN.password);
  await phone.waitForSync('backedUp');
  await writeSyncedRows(phone, samples);
  await phone.waitForSync('backedUp');
  await tablet.controller.signIn(FIXTURE_LOGIN.email, FIXTURE_LOGIN.password);
  await tablet.waitForSync('backedUp');
  phone.device.controls.setOnline(false);
  const draft = await writeUnsentRows(phone, samples);

  const {database} = phone.getAccount();
  await assertEveryTableHasRows(database, config.databaseUrl);
  return {
    phoneJournal: await readJournalSnapshot(database),
    serverJournal: await readJournalSnapshot(tablet.getAccount().database),
    draft,
    unsentCount: (await countUnsentChanges(database)).unsentCount,
  };
}

async function readStoredValues({device}: TestApp): Promise<StoredValues> {
  const credentials = JSON.parse(
    (await device.secureStorage.getItem('credentials')) ?? '',
  );
  return {
    // The token's key ends with this run, so the test signs in again.
    secureStorage: {
      credentials: JSON.stringify({...credentials, accessToken: 'expired'}),
    },
    preferenceStorage: {
      preferences:
        (await device.preferenceStorage.getItem('preferences')) ?? '',
    },
  };
}

function dumpPostgres(databaseUrl: string): string {
  const dump = execFileSync(
    'pg_dump',
    ['--column-inserts', '--no-owner', '--no-privileges', databaseUrl],
    {encoding: 'utf8'},
  );
  // Drops comments, psql's own commands, and settings that depend on the server's version.
  return dump.replace(/^(--|\\|SET ).*\n|^\n/gm, '');
}

function writeJson(filePath: string, value: unknown): void {
  fs.writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

async function writeFixture(): Promise<void> {
  const paths = getFixturePaths(`format-${listFixtureNames().length + 1}`);
  const server = await startRealServer();
  const {apiUrl, databaseUrl, environment} = server.config;
  const phone = await launchTestApp({apiUrl});
  const tablet = await launchTestApp({apiUrl});
  try {
    const expectedContents = await writeAccount(server, phone, tablet);
    await phone.controller.dispose();
    for (const name of ['databases', 'documents']) {
      fs.cpSync(
        path.join(phone.device.controls.directory, name),
        path.join(paths.phoneFiles, name),
        {recursive: true},
      );
    }
    writeJson(paths.storedValues, await readStoredValues(phone));
    fs.cpSync(environment.MEDIA_DIRECTORY, paths.serverMedia, {
      recursive: true,
    });
    fs.writeFileSync(paths.serverDump, dumpPostgres(databaseUrl));
    writeJson(paths.expectedContents, expectedContents);
    console.log(`Wrote ${paths.directory}`);
  } finally {
    await Promise.all([phone.dispose(), tablet.dispose()]);
    await server.stop();
  }
}

writeFixture();

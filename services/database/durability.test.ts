import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  createFakeDatabaseFiles,
  openNodeDatabase,
} from '../../test/fakes/database';
import {logSession} from '../../test/support/journal';
import {openDatabase} from './database';
import {outbox, sessions} from './schema';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'glassoff-durability-'));
});
afterEach(() => rmSync(directory, {recursive: true}));

it('has a session and its outbox entry, or neither, after a kill at any statement of a save', async () => {
  const liveDirectory = join(directory, 'live');
  const connection =
    await createFakeDatabaseFiles(liveDirectory).open('journal.db');
  // A copy of the files is what a process that is killed at that moment leaves behind.
  const copyDirectories: string[] = [];
  const database = await openDatabase({
    close: connection.close,
    async execute(sql, params) {
      const rows = await connection.execute(sql, params);
      const copyDirectory = join(directory, String(copyDirectories.length));
      cpSync(liveDirectory, copyDirectory, {recursive: true});
      copyDirectories.push(copyDirectory);
      return rows;
    },
  });
  await logSession(database);

  const outcomes = new Set<string>();
  for (const copyDirectory of copyDirectories) {
    const {orm, close} = await openDatabase(
      openNodeDatabase(join(copyDirectory, 'journal.db')),
    );
    outcomes.add(
      `${await orm.$count(sessions)} sessions, ${await orm.$count(outbox)} entries`,
    );
    await close();
  }
  expect([...outcomes]).toEqual([
    '0 sessions, 0 entries',
    '1 sessions, 1 entries',
  ]);
});

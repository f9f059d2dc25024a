import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DatabaseSync} from 'node:sqlite';
import {z} from 'zod';
import {
  createFakeDatabaseFiles,
  openNodeDatabase,
} from '../../test/fakes/database';
import {logSession, readSession} from '../../test/support/journal';
import {openDatabase} from './database';
import {getDraft} from './drafts';
import {outbox, sessions, tombstones} from './schema';
import {listSessions} from './sessionList';
import {getSyncState} from './syncState';

// One dump of the same journal for each released schema version.
const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/sqlite');
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'glassoff-durability-'));
});
afterEach(() => rmSync(directory, {recursive: true}));

it.each(readdirSync(FIXTURE_DIRECTORY))('opens %s whole', async fixtureName => {
  const path = join(directory, 'journal.db');
  const connection = new DatabaseSync(path);
  connection.exec(readFileSync(join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  connection.close();
  const database = await openDatabase(openNodeDatabase(path));

  const {items} = await listSessions(database);
  expect(items).toMatchObject([
    {
      session: {waveHeightFt: 3.937, utcOffsetMin: 480, notes: 'Glassy 🌊'},
      spot: {name: 'Uluwatu'},
      board: {name: 'Twin', lengthIn: 70},
      conditions: {status: 'manual', windKn: 0, tideFt: 3.2},
      media: [{localPath: 'media/photo.jpg', uploadState: 'queued'}],
    },
    {session: {waveHeightFt: 0}, spot: {name: 'Récif'}},
  ]);
  expect((await readSession(database, items[0].session.id)).number).toBe(2);
  expect(await database.orm.$count(outbox)).toBe(5);
  expect(await database.orm.$count(tombstones)).toBe(1);
  expect((await getSyncState(database)).cursor).toBe(7);
  expect(await getDraft(database, 'new', z.unknown())).toEqual({stars: 3});
});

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

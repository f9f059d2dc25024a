// An import against the real server.
import {listBoards} from '../../services/database/boards';
import type {Database} from '../../services/database/database';
import {undoImport} from '../../services/database/imports';
import {createTestDatabase} from '../support/database';
import {createLogbookCsv, importCsv, planCsv} from '../support/logbook';
import {setUpSyncTests} from './syncFixture';

const CSV = createLogbookCsv(6);
const fixture = setUpSyncTests();
let phone: Database;

beforeEach(async () => {
  phone = await createTestDatabase();
});

it('adds nothing when another device imports the same file', async () => {
  const tablet = await createTestDatabase();
  await importCsv(phone, CSV);
  await fixture.syncDatabases(phone);
  await fixture.syncDatabases(tablet);

  expect(await planCsv(tablet, CSV)).toMatchObject({
    sessions: [],
    duplicateCount: 6,
  });
});

it('keeps the boards of a synced import deleted after undo', async () => {
  const {id} = await importCsv(phone, CSV);
  await fixture.syncDatabases(phone);

  await undoImport(phone, id);
  await fixture.syncDatabases(phone);

  expect(await listBoards(phone)).toEqual([]);
});

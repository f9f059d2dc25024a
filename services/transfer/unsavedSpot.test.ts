import {createTestDatabase} from '../../test/support/database';
import {importCsv, listAllSessions} from '../../test/support/logbook';
import {createSpot} from '../database/customSpots';
import type {Database} from '../database/database';
import {DuplicateNameError} from '../database/errors';
import {listCustomSpots} from '../database/spots';
import {buildUnsavedSpot} from './unsavedSpot';

const REEF = {name: 'Reef', lat: -8.81, lon: 115.09};
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('stores nothing', async () => {
  await buildUnsavedSpot(database, REEF, []);

  expect(await listCustomSpots(database)).toEqual([]);
});

it('is created once by an import that uses it for two names', async () => {
  const spot = await buildUnsavedSpot(database, REEF, []);
  const spots = new Map([
    ['left', spot],
    ['right', {...spot}],
  ]);

  await importCsv(
    database,
    'Date,Spot,Rating\n2024-04-16,Left,4\n2024-04-17,Right,4',
    {spots},
  );

  expect(await listCustomSpots(database)).toMatchObject([
    {...REEF, sessionCount: 2},
  ]);
  expect((await listAllSessions(database))[0].session.utcOffsetMin).toBe(480);
});

it('refuses the name of a stored spot', async () => {
  await createSpot(database, {...REEF, name: 'REEF'});

  await expect(buildUnsavedSpot(database, REEF, [])).rejects.toThrow(
    DuplicateNameError,
  );
});

it('refuses the name of another spot of the import', async () => {
  const spot = await buildUnsavedSpot(database, REEF, []);

  await expect(buildUnsavedSpot(database, REEF, [spot])).rejects.toThrow(
    DuplicateNameError,
  );
});

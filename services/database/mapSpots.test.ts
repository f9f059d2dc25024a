import {createTestDatabase} from '../../test/support/database';
import {logSession} from '../../test/support/journal';
import {createSpot, deleteSpot} from './customSpots';
import type {Database} from './database';
import {listMapSpots} from './mapSpots';
import {deleteSession} from './sessions';

const COVE = {name: 'The Cove', lat: 36.95, lon: -122.06};

let database: Database;

async function listCounts(): Promise<[string, number][]> {
  return (await listMapSpots(database)).map(spot => [
    spot.name,
    spot.sessionCount,
  ]);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

it('lists surfed spots and unused custom spots, the most surfed first', async () => {
  await createSpot(database, COVE);
  await logSession(database);
  await logSession(database);

  expect(await listCounts()).toEqual([
    ['Steamer Lane', 2],
    ['The Cove', 0],
  ]);
});

it('omits a built-in spot once its last session is deleted', async () => {
  const session = await logSession(database);
  await deleteSession(database, session.id);

  expect(await listCounts()).toEqual([]);
});

it('omits a deleted custom spot', async () => {
  await deleteSpot(database, await createSpot(database, COVE));

  expect(await listCounts()).toEqual([]);
});

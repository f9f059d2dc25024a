import {createTestDatabase} from '../../test/support/database';
import {
  logSession,
  PLEASURE_POINT,
  STEAMER_LANE,
  ULUWATU,
} from '../../test/support/journal';
import {createSpot, deleteSpot, updateSpot} from './customSpots';
import type {Database} from './database';
import {DuplicateNameError, InUseError} from './errors';
import {getSpot, listCustomSpots, listRecentSpots, listSpots} from './spots';

const REEF = {name: 'Récif', lat: 43.48, lon: -1.57};
let database: Database;
let spotId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  spotId = await createSpot(database, REEF);
});

it('looks up the time zone of a custom spot', async () => {
  expect(await getSpot(database, spotId)).toMatchObject({
    timeZone: 'Europe/Paris',
    builtIn: false,
  });
});

it('looks up the time zone again when the spot moves', async () => {
  const [opened] = await listCustomSpots(database);
  await updateSpot(database, opened, {lat: 38.93, lon: -9.3});

  expect((await getSpot(database, spotId))?.timeZone).toBe('Europe/Lisbon');
});

it('refuses a name that differs only in case and surrounding spaces', async () => {
  await expect(
    createSpot(database, {...REEF, name: ' RÉCIF '}),
  ).rejects.toThrow(DuplicateNameError);
});

it('lets a spot change the case of its own name', async () => {
  const [opened] = await listCustomSpots(database);
  await updateSpot(database, opened, {name: 'RÉCIF'});

  expect((await getSpot(database, spotId))?.name).toBe('RÉCIF');
});

it('frees the name of a deleted spot', async () => {
  await deleteSpot(database, spotId);
  const newId = await createSpot(database, REEF);

  expect(await listCustomSpots(database)).toMatchObject([
    {id: newId, sessionCount: 0},
  ]);
});

it('refuses to delete a spot that is in use', async () => {
  await logSession(database, {spotId});

  await expect(deleteSpot(database, spotId)).rejects.toThrow(InUseError);
});

it('refuses to delete a built-in spot', async () => {
  await expect(deleteSpot(database, ULUWATU)).rejects.toThrow(RangeError);
});

it('lists a built-in spot once after a session has used it', async () => {
  await logSession(database, {spotId: ULUWATU});

  expect(
    (await listSpots(database)).filter(spot => spot.id === ULUWATU),
  ).toHaveLength(1);
});

it('lists recent spots by their latest session', async () => {
  await logSession(database, {
    spotId: STEAMER_LANE,
    startAt: '2025-01-01T15:00:00Z',
  });
  await logSession(database, {
    spotId: ULUWATU,
    startAt: '2025-02-01T15:00:00Z',
  });
  await logSession(database, {
    spotId: PLEASURE_POINT,
    startAt: '2025-03-01T15:00:00Z',
  });
  await logSession(database, {
    spotId: STEAMER_LANE,
    startAt: '2025-04-01T15:00:00Z',
  });

  const recentSpots = await listRecentSpots(database, 10);
  expect(recentSpots.map(spot => spot.id)).toEqual([
    STEAMER_LANE,
    PLEASURE_POINT,
    ULUWATU,
  ]);
});

import {createTestDatabase} from '../../test/support/database';
import {logSession, ULUWATU} from '../../test/support/journal';
import type {Database} from './database';
import {getOnThisDay} from './onThisDay';

const TODAY = '2026-07-01';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(() => new Date(`${TODAY}T20:00:00Z`));
});

it('finds nothing in an empty journal', async () => {
  expect(await getOnThisDay(database, TODAY)).toBeNull();
});

it("omits today's sessions and other days", async () => {
  await logSession(database);
  await logSession(database, {startAt: '2025-07-02T15:00:00Z'});

  expect(await getOnThisDay(database, TODAY)).toBeNull();
});

it('matches the date at the spot', async () => {
  await logSession(database, {
    spotId: ULUWATU,
    startAt: '2025-06-30T22:30:00Z',
  });

  expect(await getOnThisDay(database, TODAY)).toMatchObject({sessionCount: 1});
});

it('features the best rated session of all earlier years', async () => {
  const {id} = await logSession(database, {
    startAt: '2022-07-01T15:00:00Z',
    stars: 5,
  });
  await logSession(database, {startAt: '2025-07-01T15:00:00Z', stars: 3});

  expect(await getOnThisDay(database, TODAY)).toMatchObject({
    featured: {id, spotName: 'Steamer Lane'},
    sessionCount: 2,
  });
});

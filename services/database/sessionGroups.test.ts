import {createTestDatabase} from '../../test/support/database';
import {logSession, ULUWATU} from '../../test/support/journal';
import type {Database} from './database';
import {
  groupSessionsByDate,
  groupSessionsByMonth,
  groupSessionsByStars,
  groupSessionsByYear,
} from './sessionGroups';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  // 31 December in California and 1 January in Bali, at the same instant.
  await logSession(database, {startAt: '2025-12-31T23:00:00Z', stars: 2});
  await logSession(database, {
    spotId: ULUWATU,
    startAt: '2025-12-31T23:00:00Z',
  });
  await logSession(database, {
    spotId: ULUWATU,
    startAt: '2026-01-01T08:00:00Z',
  });
});

it('groups by the date at the spot', async () => {
  expect(await groupSessionsByDate(database, {})).toEqual([
    {value: '2026-01-01', sessionCount: 2},
    {value: '2025-12-31', sessionCount: 1},
  ]);
});

it('groups the filtered sessions by month', async () => {
  expect(await groupSessionsByMonth(database, {year: 2026})).toEqual([
    {value: '2026-01', sessionCount: 2},
  ]);
});

it('groups by year, newest first', async () => {
  expect(await groupSessionsByYear(database)).toEqual([
    {value: 2026, sessionCount: 2},
    {value: 2025, sessionCount: 1},
  ]);
});

it('groups by stars, highest first', async () => {
  expect(await groupSessionsByStars(database, {})).toEqual([
    {value: 4, sessionCount: 2},
    {value: 2, sessionCount: 1},
  ]);
});

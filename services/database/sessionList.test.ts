import {createTestDatabase} from '../../test/support/database';
import {
  insertPhotoRow,
  logSession,
  readSession,
  STEAMER_LANE,
  ULUWATU,
} from '../../test/support/journal';
import {createBoard} from './boards';
import {createSpot} from './customSpots';
import type {Database} from './database';
import type {SessionFilter} from './sessionFilter';
import {getSessionTotals, listSessions} from './sessionList';
import {createSessions, deleteSession, updateSession} from './sessions';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('pages through sessions that share a start time without a gap or a repeat', async () => {
  const input = {
    spotId: STEAMER_LANE,
    startAt: '2025-01-01T15:00:00Z',
    stars: 3,
  };
  const ids = await createSessions(database, Array(45).fill(input), 'bulk');
  const firstPage = await listSessions(database);
  const lastPage = await listSessions(database, {}, firstPage.nextCursor);

  const listedIds = [...firstPage.items, ...lastPage.items].map(
    item => item.session.id,
  );
  expect(listedIds).toEqual(ids.sort().reverse());
  expect(lastPage.nextCursor).toBeNull();
});

it('counts an edit and its original once, and shows the edit', async () => {
  const {id} = await logSession(database);
  const original = await insertPhotoRow(database, id);
  const edit = await insertPhotoRow(database, id, {editedFromId: original.id});

  expect((await listSessions(database)).items).toMatchObject([
    {
      spot: {name: 'Steamer Lane'},
      board: null,
      coverMedia: edit,
      mediaCount: 1,
    },
  ]);
});

it('numbers sessions in start order after inserts, moves and deletes', async () => {
  const [january, february, march, april] = await Promise.all(
    ['01', '02', '03', '04'].map(month =>
      logSession(database, {startAt: `2025-${month}-10T15:00:00Z`}),
    ),
  );
  await updateSession(database, january, {startAt: '2025-03-20T15:00:00Z'});
  await deleteSession(database, february.id);

  const details = await Promise.all(
    [march, january, april].map(({id}) => readSession(database, id)),
  );
  expect(details.map(detail => detail.number)).toEqual([1, 2, 3]);
});

describe('filters', () => {
  // Each session is identified by its stars.
  beforeEach(async () => {
    const boardId = await createBoard(database, {
      name: 'Twin Fish',
      type: 'fish',
      lengthIn: null,
    });
    const spotId = await createSpot(database, {
      name: 'São Julião',
      lat: 38.93,
      lon: -9.42,
    });
    await logSession(database, {
      stars: 5,
      spotId: ULUWATU,
      startAt: '2025-06-30T22:30:00Z',
      waveHeightFt: 6,
      durationMin: 90,
      notes: '100% Glassy 🌊',
    });
    await logSession(database, {
      stars: 3,
      spotId,
      boardId,
      startAt: '2024-06-15T10:00:00Z',
      waveHeightFt: 0,
      durationMin: 30,
    });
    await logSession(database, {
      stars: 1,
      startAt: '2023-01-01T04:00:00Z',
      notes: "it's <b>flat</b>",
    });
  });

  it.each<[SessionFilter, number[]]>([
    [{}, [5, 3, 1]],
    [{spotId: ULUWATU}, [5]],
    [{stars: 3}, [3]],
    [{minStars: 3}, [5, 3]],
    [{year: 2022}, [1]],
    [{month: 7, day: 1}, [5]],
    [{date: '2025-07-01'}, [5]],
    [{date: '2025-06-30'}, []],
    [{fromDate: '2022-12-31', toDate: '2024-06-15'}, [3, 1]],
    [{weekday: 2, minHour: 6, maxHour: 7}, [5]],
    [{minWaveHeightFt: 0, maxWaveHeightFt: 6}, [3]],
    [{searchText: 'GLASSY'}, [5]],
    [{searchText: 'juliao twin'}, [3]],
    [{searchText: 'bali'}, [5]],
    [{searchText: '%'}, [5]],
    [{searchText: '_'}, []],
    [{searchText: '🌊'}, [5]],
    [{searchText: 'it’s <b>'}, [1]],
  ])('%j selects the sessions with stars %j', async (filter, expectedStars) => {
    const {items} = await listSessions(database, filter);

    expect(items.map(item => item.session.stars)).toEqual(expectedStars);
  });

  it('totals the sessions that a filter selects', async () => {
    expect(await getSessionTotals(database, {minStars: 3})).toEqual({
      sessionCount: 2,
      totalDurationMin: 120,
      spotCount: 2,
      averageStars: 4,
    });
  });
});

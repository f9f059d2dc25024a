import {createTestDatabase} from '../../test/support/database';
import {logSession, STEAMER_LANE} from '../../test/support/journal';
import {
  createLogbookCsv,
  importCsv,
  listAllSessions,
  planCsv,
} from '../../test/support/logbook';
import {createBoard, listBoards} from './boards';
import type {Database} from './database';
import {listImports, undoImport, writeImport} from './imports';
import {countEntriesByState, listNextEntries} from './outbox';
import {updateSession} from './sessions';

const CSV = createLogbookCsv(6);
const HEADER = 'Date,Spot,Rating\n';
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(() => new Date('2026-07-20T12:00:00Z'));
});

async function listBoardNames(): Promise<string[]> {
  return (await listBoards(database)).map(board => board.name);
}

describe('writeImport', () => {
  it('writes nothing while a file is only planned', async () => {
    await planCsv(database, CSV);

    expect((await countEntriesByState(database)).ready).toBe(0);
  });

  it('stores the values of a row', async () => {
    await importCsv(database, CSV);

    const [{session, board}] = await listAllSessions(database);
    expect(session).toMatchObject({
      spotId: STEAMER_LANE,
      startAt: '2026-06-30T13:30:00.000Z',
      stars: 4,
      waveHeightFt: 3,
      durationMin: 90,
      notes: 'Glassy, "perfect" lines\nCrowd: Empty',
    });
    expect(board).toMatchObject({name: 'Twin fish', type: 'fish'});
  });

  it('creates only the boards that are unknown', async () => {
    await createBoard(database, {
      name: 'OLD LOG',
      type: 'other',
      lengthIn: null,
    });

    await importCsv(database, CSV);

    expect(await listBoardNames()).toEqual(['OLD LOG', 'Twin fish']);
  });

  it('reports progress up to 1', async () => {
    const plan = await planCsv(database, createLogbookCsv(400));
    const onProgress = jest.fn();

    await writeImport(database, 'log.csv', plan, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('writes nothing if its last session fails', async () => {
    const plan = await planCsv(database, createLogbookCsv(201));
    plan.sessions[200].values.spotId = 'deleted-spot';

    await expect(writeImport(database, 'log.csv', plan)).rejects.toThrow();

    expect(await listAllSessions(database)).toEqual([]);
    expect(await listBoardNames()).toEqual([]);
  });

  it('sends a session that is logged afterwards first', async () => {
    await importCsv(database, `${HEADER}2024-04-16,Mundaka,4`);

    const {id} = await logSession(database);

    expect(await listNextEntries(database, 10, [])).toMatchObject([
      {entityId: id},
    ]);
  });
});

describe('a repeated import', () => {
  it('adds nothing, also after a session was edited', async () => {
    await importCsv(database, CSV);
    const [{session}] = await listAllSessions(database);
    await updateSession(database, session, {
      stars: 1,
      startAt: '2026-01-01T00:00:00Z',
    });

    expect(await planCsv(database, CSV)).toMatchObject({
      sessions: [],
      duplicateCount: 6,
    });
  });

  it('adds only the rows that the file has gained', async () => {
    await importCsv(database, CSV);

    expect((await importCsv(database, createLogbookCsv(8))).sessionCount).toBe(
      2,
    );
  });

  it('recognizes a session that this device did not import', async () => {
    await logSession(database, {startAt: '2024-04-16T14:00:00Z', stars: 4});

    const plan = await planCsv(
      database,
      `${HEADER}2024-04-16 7:00,Steamer Lane,4`,
    );

    expect(plan).toMatchObject({sessions: [], duplicateCount: 1});
  });

  it('counts equal rows as separate sessions', async () => {
    const row = '2024-04-16,Mundaka,4\n';
    await importCsv(database, HEADER + row.repeat(2));

    const plan = await planCsv(database, HEADER + row.repeat(3));

    expect([plan.duplicateCount, plan.sessions.length]).toEqual([2, 1]);
  });
});

describe('undoImport', () => {
  it('deletes only what the import created', async () => {
    const logged = await logSession(database);
    const {id} = await importCsv(database, CSV);

    await undoImport(database, id);

    expect(await listAllSessions(database)).toMatchObject([{session: logged}]);
    expect(await listBoardNames()).toEqual([]);
    expect(await listImports(database)).toEqual([]);
  });

  it('keeps a created board that another session uses', async () => {
    const {id} = await importCsv(database, CSV);
    const [board] = await listBoards(database);
    await logSession(database, {boardId: board.id});

    await undoImport(database, id);

    expect(await listBoardNames()).toEqual([board.name]);
  });

  it('lets the file be imported again', async () => {
    await undoImport(database, (await importCsv(database, CSV)).id);

    await importCsv(database, CSV);

    expect(await listImports(database)).toMatchObject([{sessionCount: 6}]);
  });
});

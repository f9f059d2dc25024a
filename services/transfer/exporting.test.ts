import * as fc from 'fast-check';
import Papa from 'papaparse';
import {createTestDatabase} from '../../test/support/database';
import {
  createCapture,
  logSession,
  STEAMER_LANE,
  ULUWATU,
} from '../../test/support/journal';
import {
  journalArbitrary,
  writeJournal,
} from '../../test/support/journalArbitrary';
import {
  analyzeCsv,
  createLogbookCsv,
  importCsv,
  listAllSessions,
  planCsv,
} from '../../test/support/logbook';
import {createSpot} from '../database/customSpots';
import type {Database} from '../database/database';
import {undoImport} from '../database/imports';
import {listCustomSpots} from '../database/spots';
import {buildSessionsCsv} from './exporting';

const PROPERTY_OPTIONS = {seed: 8, numRuns: 60};
const PROPERTY_TIMEOUT_MS = 120_000;
const ACCOUNT_SPECIFIC_KEYS = new Set([
  'id',
  'spotId',
  'boardId',
  'fieldTimestamps',
  'timestamp',
]);
const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);

function createDatabase(): Promise<Database> {
  return createTestDatabase(() => new Date('2026-07-20T12:00:00Z'));
}

/** Returns every session with its spot, board and conditions, without ids. */
async function readJournal(database: Database): Promise<unknown> {
  return JSON.parse(
    JSON.stringify(await listAllSessions(database), (key, value) =>
      ACCOUNT_SPECIFIC_KEYS.has(key) ? undefined : value,
    ),
  );
}

async function exportRows(
  database: Database,
): Promise<Record<string, string>[]> {
  return Papa.parse<Record<string, string>>(
    await buildSessionsCsv(database, '.'),
    {
      header: true,
      skipEmptyLines: true,
    },
  ).data;
}

describe('buildSessionsCsv', () => {
  it("shows the spot's local time, and typed values over captured ones", async () => {
    const database = await createDatabase();
    const start = {spotId: ULUWATU, startAt: '2026-06-30T22:30:00Z'};
    await logSession(database, {
      ...start,
      waveHeightFt: 0,
      manualTideFt: -0.5,
      capturedConditions: createCapture(start),
    });

    expect(await exportRows(database)).toMatchObject([
      {
        Date: '2026-07-01',
        Time: '06:30',
        Spot: 'Uluwatu',
        'Wave height (ft)': '0',
        'Tide height (ft)': '-0.5',
        'Wind speed (kn)': '11',
      },
    ]);
  });

  it.each(['=1+1', '+34 600', '-5', '@sam', '\t=1', '=A1\nB'])(
    'keeps the notes %j as text',
    async notes => {
      const database = await createDatabase();
      await logSession(database, {notes});

      expect((await exportRows(database))[0].Notes).toBe(`'${notes}`);
    },
  );

  it('starts with a byte order mark and pairs decimal commas with semicolons', async () => {
    const database = await createDatabase();
    await logSession(database, {waveHeightFt: 3.5});

    expect(await buildSessionsCsv(database, ',')).toMatch(
      /^\ufeffDate;.*;3,5;/s,
    );
  });

  it('includes every page of a long journal', async () => {
    const database = await createDatabase();
    await importCsv(database, createLogbookCsv(95));

    expect(await exportRows(database)).toHaveLength(95);
  });
});

describe('importing an export', () => {
  it(
    'gives the same journal in a new account',
    () =>
      fc.assert(
        fc.asyncProperty(
          journalArbitrary,
          separatorArbitrary,
          async (journal, separator) => {
            const [source, target] = [
              await createDatabase(),
              await createDatabase(),
            ];
            await writeJournal(source, journal);

            await importCsv(target, await buildSessionsCsv(source, separator));

            expect(await readJournal(target)).toEqual(
              await readJournal(source),
            );
          },
        ),
        PROPERTY_OPTIONS,
      ),
    PROPERTY_TIMEOUT_MS,
  );

  it(
    'adds nothing to the account that it came from',
    () =>
      fc.assert(
        fc.asyncProperty(journalArbitrary, async journal => {
          const database = await createDatabase();
          await writeJournal(database, journal);

          const plan = await planCsv(
            database,
            await buildSessionsCsv(database, '.'),
          );

          expect(plan.duplicateCount).toBe(journal.sessions.length);
        }),
        PROPERTY_OPTIONS,
      ),
    PROPERTY_TIMEOUT_MS,
  );

  it('stores a condition that was edited in a spreadsheet as typed', async () => {
    const [source, target] = [await createDatabase(), await createDatabase()];
    const start = {spotId: STEAMER_LANE, startAt: '2026-06-30T14:00:00Z'};
    await logSession(source, {
      ...start,
      capturedConditions: createCapture(start),
    });
    const [row] = await exportRows(source);

    await importCsv(target, Papa.unparse([{...row, 'Wind speed (kn)': '20'}]));

    expect((await listAllSessions(target))[0].conditions).toMatchObject({
      windKn: 20,
      gustKn: 16,
      manualFields: ['windKn'],
    });
  });

  it('rejects a row whose data column is damaged', async () => {
    const source = await createDatabase();
    await logSession(source);
    const [row] = await exportRows(source);
    const csv = Papa.unparse([{...row, 'Glassoff data': '{"id":'}]);

    const {rejectedRows} = await planCsv(await createDatabase(), csv);

    expect(rejectedRows).toMatchObject([{field: 'sessionData'}]);
  });

  describe('with a custom spot', () => {
    async function exportCoveSession(): Promise<string> {
      const source = await createDatabase();
      const spotId = await createSpot(source, {
        name: 'Cove',
        lat: 37,
        lon: -122,
      });
      await logSession(source, {spotId});
      return buildSessionsCsv(source, '.');
    }

    it('asks when its name belongs to a spot elsewhere', async () => {
      const target = await createDatabase();
      await createSpot(target, {name: 'cove', lat: 43, lon: -3});

      const {spotGroups} = await analyzeCsv(target, await exportCoveSession());

      expect(spotGroups).toMatchObject([{name: 'Cove', candidates: []}]);
    });

    it('deletes the spot on undo', async () => {
      const target = await createDatabase();
      const {id} = await importCsv(target, await exportCoveSession());

      await undoImport(target, id);

      expect(await listCustomSpots(target)).toEqual([]);
    });
  });
});

import Papa from 'papaparse';
import {DAY_MS} from '../../models/localTime';
import {NO_ANSWERS} from '../../models/transfer/analysis';
import type {
  ImportAnalysis,
  ImportAnswers,
} from '../../models/transfer/analysis';
import {parseCsv} from '../../models/transfer/csvTable';
import {suggestMapping} from '../../models/transfer/mapping';
import type {ImportPlan} from '../../models/transfer/plan';
import type {Queryable} from '../../services/database/database';
import {writeImport, type ImportBatch} from '../../services/database/imports';
import {listSessions} from '../../services/database/sessionList';
import type {
  SessionCursor,
  SessionListItem,
} from '../../services/database/sessionList';
import {analyzeSource, planImport} from '../../services/transfer/importPreview';

const LAST_DATE_MS = Date.parse('2026-06-30');
const SPOTS = ['Steamer Lane', 'mundaka', 'Pantin', 'Uluwatu', 'ZARAUTZ'];
const HEIGHTS = ['3', '3-4 ft', '1.2m', 'waist high', 'Flat', 'n/a', "1-3'"];
const RATINGS = ['8', '6', '7.5', '10', '0', '4'];
const DURATIONS = ['90', '1.5', '--', '45'];
const BOARDS = ['Twin fish', 'Old log', ''];
const NOTES = ['Glassy, "perfect" lines', '', 'Olas pequeñas\ny viento'];
const CROWDS = ['Empty', 'Busy', '?'];

/** Returns a spreadsheet with one session a day, back from 30 June 2026. */
export function createLogbookCsv(rowCount: number): string {
  const rows = Array.from({length: rowCount}, (_, index) => {
    const date = new Date(LAST_DATE_MS - index * DAY_MS).toISOString();
    return [
      date.slice(0, 10).split('-').reverse().join('/'),
      `${6 + (index % 12)}:30`,
      ...[SPOTS, HEIGHTS, RATINGS, DURATIONS, BOARDS, NOTES, CROWDS].map(
        values => values[index % values.length],
      ),
    ];
  });
  return Papa.unparse([
    [
      'Date',
      'Time',
      'Break',
      'Size',
      'Score',
      'Length',
      'Board',
      'Comments',
      'Crowd',
    ],
    ...rows,
  ]);
}

/** Analyzes `csv` with the suggested mapping, for an account in feet and knots. */
export function analyzeCsv(
  database: Queryable,
  csv: string,
): Promise<ImportAnalysis> {
  const table = parseCsv(new TextEncoder().encode(csv));
  return analyzeSource(
    database,
    {table, mapping: suggestMapping(table)},
    {heightUnit: 'ft', windUnit: 'kn'},
  );
}

export async function planCsv(
  database: Queryable,
  csv: string,
  answers: Partial<ImportAnswers> = {},
): Promise<ImportPlan> {
  const analysis = await analyzeCsv(database, csv);
  return planImport(database, analysis, {...NO_ANSWERS, ...answers});
}

export async function importCsv(
  database: Queryable,
  csv: string,
  answers: Partial<ImportAnswers> = {},
): Promise<ImportBatch> {
  return writeImport(
    database,
    'log.csv',
    await planCsv(database, csv, answers),
  );
}

export async function listAllSessions(
  database: Queryable,
  cursor: SessionCursor | null = null,
): Promise<SessionListItem[]> {
  const {items, nextCursor} = await listSessions(database, {}, cursor);
  return nextCursor
    ? [...items, ...(await listAllSessions(database, nextCursor))]
    : items;
}

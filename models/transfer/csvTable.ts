import Papa from 'papaparse';

import {isDate} from './dates';
import {findHeaderFields} from './headers';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_ROW_COUNT = 20_000;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 50_000;
const HEADER_SEARCH_ROW_COUNT = 30;

export type CsvErrorCode =
  | 'too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'workbook'
  | 'broken_quotes'
  | 'no_rows';

/** A file that is refused as a whole. */
export class CsvError extends Error {
  readonly code: CsvErrorCode;
  readonly line: number | null;

  constructor(code: CsvErrorCode, line: number | null = null) {
    super(`CSV refused with code "${code}"${line ? ` at line ${line}` : ''}`);
    this.name = 'CsvError';
    this.code = code;
    this.line = line;
  }
}

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

export interface CsvTable {
  /** One for each column; empty for a column without a name. */
  headers: string[];
  rows: CsvRow[];
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new CsvError('too_large');
  }
}

function decodeText(bytes: Uint8Array): string {
  // .xlsx, .ods and .numbers files are ZIP archives.
  if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\u0003\u0004') {
    throw new CsvError('workbook');
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new CsvError('not_utf8');
  }
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NULs.
  if (text.includes('\0')) {
    throw new CsvError('not_utf8');
  }
  return text.replace(/\r\n?/g, '\n');
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

interface Layout {
  delimiter: string;
  /** The index, among the rows that are not empty, of the header or first session. */
  firstRowIndex: number;
  hasHeader: boolean;
}

/**
 * Picks the delimiter and the row that name the most fields, or else give the
 * most cells. Papa's own guess is misled by a title and by decimal commas.
 */
function findLayout(text: string): Layout {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((cells, firstRowIndex) => {
        const hasHeader = !cells.some(isDate);
        const fieldCount = hasHeader
          ? cells.filter(cell => findHeaderFields(cell).length > 0).length
          : 0;
        return {delimiter, firstRowIndex, hasHeader, fieldCount, cells};
      }),
  );
  const firstSession = candidates
    .filter(row => !row.hasHeader && countFilledCells(row.cells) > 1)
    .sort((first, second) => first.firstRowIndex - second.firstRowIndex)
    .at(0);
  const [header] = candidates
    .filter(row => row.hasHeader)
    .sort(
      (first, second) =>
        second.fieldCount - first.fieldCount ||
        countFilledCells(second.cells) - countFilledCells(first.cells),
    );
  const isHeaderPlausible =
    header !== undefined &&
    (header.fieldCount > 1 ||
      header.firstRowIndex < (firstSession?.firstRowIndex ?? Infinity));
  const layout = isHeaderPlausible ? header : (firstSession ?? candidates[0]);
  if (!layout) {
    throw new CsvError('no_rows');
  }
  return layout;
}

function parseRows(text: string, delimiter: string, limit: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({data: cells, errors}) {
      // After a stray quote, Papa merges the following rows into one cell.
      if (errors.length > 0) {
        throw new CsvError('broken_quotes', line);
      }
      if (countFilledCells(cells) > 0 && rows.push({line, cells}) > limit) {
        throw new CsvError('too_many_rows');
      }
      line += cells.join('').split('\n').length;
    },
  });
  return rows;
}

/** Throws a `CsvError`. */
export function parseCsv(bytes: Uint8Array): CsvTable {
  assertFileSize(bytes.length);
  const text = decodeText(bytes);
  const {delimiter, firstRowIndex, hasHeader} = findLayout(text);
  const firstSessionIndex = firstRowIndex + (hasHeader ? 1 : 0);
  const allRows = parseRows(text, delimiter, firstSessionIndex + MAX_ROW_COUNT);
  const rows = allRows.slice(firstSessionIndex);
  if (rows.length === 0) {
    throw new CsvError('no_rows');
  }
  const headers = allRows[firstRowIndex].cells.map(cell =>
    hasHeader ? cell.trim() : '',
  );
  return {headers, rows};
}

/** Returns the column's cell in each row. A missing cell, or column -1, gives ''. */
export function getColumn(table: CsvTable, columnIndex: number): string[] {
  return table.rows.map(row => row.cells[columnIndex] ?? '');
}

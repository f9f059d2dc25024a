import Papa from 'papaparse';

import {countFilledCells, findLayout} from './csvLayout';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_ROW_COUNT = 20_000;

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
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL in every character.
  if (text.slice(0, 2).includes('\0')) {
    throw new CsvError('not_utf8');
  }
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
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
  const {delimiter, firstSessionIndex, headers} = findLayout(text);
  const rows = parseRows(
    text,
    delimiter,
    firstSessionIndex + MAX_ROW_COUNT,
  ).slice(firstSessionIndex);
  if (rows.length === 0) {
    throw new CsvError('no_rows');
  }
  return {headers, rows};
}

/** Returns the column's cell in each row. A missing cell, or column -1, gives ''. */
export function getColumn(table: CsvTable, columnIndex: number): string[] {
  return table.rows.map(row => row.cells[columnIndex] ?? '');
}

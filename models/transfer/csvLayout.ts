// Finds the delimiter and the header. Papa's own guess is misled by a title
// above the header and by decimal commas.
import Papa from 'papaparse';

import {isDate} from './dates';
import {normalizeCell} from './fields';
import {findHeaderFields} from './headers';
import {findUnit} from './quantities';

const DELIMITERS = [',', ';', '\t'];
const SEARCH_LENGTH = 50_000;
const SEARCH_ROW_COUNT = 30;

export interface CsvLayout {
  delimiter: string;
  /** One for each column; empty for a column without a name. */
  headers: string[];
  /** Among the rows that are not empty. */
  firstSessionIndex: number;
}

interface Candidate {
  index: number;
  cells: string[];
  hasDate: boolean;
  filledCount: number;
  /** Of the cells that name a field. */
  fieldCount: number;
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function createCandidate(cells: string[], index: number): Candidate {
  const hasDate = cells.some(isDate);
  return {
    index,
    cells,
    hasDate,
    filledCount: countFilledCells(cells),
    fieldCount: hasDate
      ? 0
      : cells.filter(cell => findHeaderFields(cell).length > 0).length,
  };
}

/** Sorts the row that names the most fields first, and then the widest. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.fieldCount - first.fieldCount ||
    second.filledCount - first.filledCount
  );
}

/** Returns the header or, in a file without one, the first session. */
function findFirstRow(rows: readonly Candidate[]): Candidate | undefined {
  // Stopping where the sessions start keeps a repeated header from hiding them.
  const evidentHeader = rows.find(
    row =>
      !row.hasDate &&
      (row.fieldCount > 1 || row.filledCount > 2) &&
      rows.at(row.index + 1)?.hasDate,
  );
  const [header] = rows
    .slice(0, evidentHeader && evidentHeader.index + 1)
    .filter(row => !row.hasDate)
    .sort(compareCandidates);
  const firstSession = rows.find(row => row.hasDate);
  if (!header || !firstSession) {
    return header ?? firstSession;
  }
  const isTitle = header.filledCount === 1 && firstSession.filledCount > 1;
  const isAboveSessions = header.index < firstSession.index && !isTitle;
  return header.fieldCount > 1 || isAboveSessions ? header : firstSession;
}

function isUnitName(name: string): boolean {
  return findUnit(name) !== undefined || /^(s|sec|deg|°)$/.test(name);
}

/** Returns the unit in each cell of a row such as ",-,[m]", or null for any other row. */
function parseUnitRow(row: Candidate | undefined): string[] | null {
  const names = (row?.cells ?? []).map(cell =>
    normalizeCell(cell).replace(/^[([-]|[)\]]$/g, ''),
  );
  const filledNames = names.filter(name => name !== '');
  return filledNames.length > 0 && filledNames.every(isUnitName) ? names : null;
}

export function findLayout(text: string): CsvLayout {
  const [best] = DELIMITERS.flatMap(delimiter => {
    const rows = Papa.parse<string[]>(text.slice(0, SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, SEARCH_ROW_COUNT)
      .map(createCandidate);
    const firstRow = findFirstRow(rows);
    return firstRow ? {delimiter, rows, firstRow} : [];
  }).sort((a, b) => compareCandidates(a.firstRow, b.firstRow));
  if (!best) {
    return {delimiter: DELIMITERS[0], headers: [], firstSessionIndex: 0};
  }
  const {delimiter, rows, firstRow} = best;
  const {cells, index} = firstRow;
  if (firstRow.hasDate) {
    return {delimiter, headers: cells.map(() => ''), firstSessionIndex: index};
  }
  const units = parseUnitRow(rows.at(index + 1));
  return {
    delimiter,
    headers: cells.map((cell, column) =>
      units?.[column] ? `${cell.trim()} (${units[column]})` : cell.trim(),
    ),
    firstSessionIndex: index + (units ? 2 : 1),
  };
}

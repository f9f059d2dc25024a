import type {CsvRow, CsvTable} from './csvTable';
import {
  IMPORT_FIELDS,
  isEmptyCell,
  normalizeCell,
  type ColumnMapping,
  type ImportField,
} from './fields';
import {
  parseSessionData,
  unescapeFormula,
  type SessionData,
} from './sessionData';

export interface ImportSource {
  table: CsvTable;
  mapping: ColumnMapping;
}

/** A row's text by field, before any value is parsed. */
export interface SourceRow extends CsvRow {
  /** '' where the cell is empty or the field has no column. */
  texts: Record<ImportField, string>;
  /** Present in a row of our own export. */
  data: SessionData | null;
  /** Equal for the rows that are at the same spot; '' for those that name none. */
  spotKey: string;
}

/** Folds a spot's or board's name for matching. */
export function getNameKey(name: string): string {
  return normalizeCell(name.replace(/[-_]/g, ' ')).replace(/['.]/g, '') || name;
}

export function readSourceRow(row: CsvRow, mapping: ColumnMapping): SourceRow {
  const getCell = (field: ImportField): string =>
    row.cells[mapping.indexOf(field)] ?? '';
  const dataText = getCell('sessionData');
  const data = dataText === '' ? null : parseSessionData(dataText);
  const entries = IMPORT_FIELDS.map(field => {
    const cell = getCell(field);
    // In our own export, notes such as "?" are what the surfer wrote.
    if (data) {
      return [field, unescapeFormula(cell)];
    }
    return [field, isEmptyCell(cell) ? '' : cell.trim()];
  });
  const texts: SourceRow['texts'] = Object.fromEntries(entries);
  const spotKey =
    data?.spot?.name === texts.spot
      ? `#${data.spot.id}`
      : getNameKey(texts.spot);
  return {...row, texts, data, spotKey};
}

export function getHeader(
  {table, mapping}: ImportSource,
  field: ImportField,
): string {
  return table.headers[mapping.indexOf(field)] ?? '';
}

import {getColumn, type CsvTable} from './csvTable';
import {isDate, parseTime} from './dates';
import {
  isEmptyCell,
  isMeasureField,
  normalizeCell,
  type ColumnMapping,
  type ColumnTarget,
  type ImportField,
} from './fields';
import {findHeaderFields} from './headers';
import {parseMeasure} from './measures';
import {parseTideTrendCell} from './quantities';

const SAMPLE_COUNT = 40;

/** Returns the first distinct values of a column that are not empty. */
export function getSamples(table: CsvTable, columnIndex: number): string[] {
  return [...new Set(getColumn(table, columnIndex))]
    .filter(text => !isEmptyCell(text))
    .slice(0, SAMPLE_COUNT);
}

function isReadable(field: ImportField, text: string): boolean {
  if (isMeasureField(field)) {
    return parseMeasure(field, text) !== null;
  }
  switch (field) {
    case 'date':
      return isDate(text);
    case 'time':
      return parseTime(text) !== null;
    case 'tideTrend':
      return parseTideTrendCell(normalizeCell(text)) !== null;
    default:
      return true;
  }
}

function countReadable(field: ImportField, samples: string[]): number {
  return samples.filter(text => isReadable(field, text)).length;
}

/** Any text fits the notes, so "Note" is a rating if most of its values are. */
function getFit(field: ImportField, samples: string[]): number {
  return field === 'notes' ? samples.length / 2 : countReadable(field, samples);
}

/** Suggests a target for each column from its header and its values. */
export function suggestMapping(table: CsvTable): ColumnMapping {
  const columns = table.headers.map((header, index) => ({
    fields: findHeaderFields(header),
    samples: getSamples(table, index),
  }));
  const mapping = columns.map(({samples}): ColumnTarget =>
    samples.length === 0 ? 'ignore' : 'appendToNotes',
  );
  const isOwnExport = columns.some(({fields}) => fields[0] === 'sessionData');
  columns.forEach(({fields, samples}, index) => {
    const [field] = fields
      .filter(candidate => !mapping.includes(candidate))
      .sort((a, b) => getFit(b, samples) - getFit(a, samples));
    if (field && (isOwnExport || countReadable(field, samples) > 0)) {
      mapping[index] = field;
    }
  });
  const dateIndex = columns.findIndex(
    ({samples}, index) =>
      mapping[index] === 'appendToNotes' &&
      countReadable('date', samples) > samples.length / 2,
  );
  if (!mapping.includes('date') && dateIndex !== -1) {
    mapping[dateIndex] = 'date';
  }
  return mapping;
}

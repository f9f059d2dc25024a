// Parses the cells of one row.
import type {TideTrend} from '../conditions';
import {countCharacters} from '../text';
import {LIMITS} from '../validation';
import type {ColumnUnits} from './analysis';
import {parseDate, parseTime} from './dates';
import type {DateOrder, ParsedDate, ParsedTime} from './dates';
import {isEmptyCell, MEASURE_FIELDS, normalizeCell} from './fields';
import type {ImportField, MeasureField} from './fields';
import {MEASURES, parseMeasure} from './measures';
import {parseTideTrendCell, type Reading} from './quantities';
import type {ImportSource, SourceRow} from './sourceRows';

export type RejectionReason =
  | 'missing'
  | 'unreadable'
  | 'out_of_range'
  | 'too_long'
  | 'in_future'
  | 'unmatched_spot'
  | 'extra_cells';

export interface Rejection {
  reason: RejectionReason;
  field: ImportField;
}

/** How one cell was read, where that is not evident. */
export interface Interpretation {
  field: ImportField;
  kind:
    | NonNullable<Reading['interpretation'] | ParsedDate['interpretation']>
    | 'noTime'
    | 'keptInNotes';
  text: string;
  /** A measure in its stored unit, a date as YYYY-MM-DD, or null. */
  value: number | string | null;
}

export interface RowValues {
  date: string;
  clock: ParsedTime | null;
  measures: Partial<Record<MeasureField, number>>;
  tideTrend: TideTrend | null;
  notes: string;
  interpretations: Interpretation[];
}

function findStructuralProblem(
  {cells, texts, data}: SourceRow,
  {table}: ImportSource,
): Rejection | null {
  // An unquoted delimiter, as in 1,5, shifts every later cell.
  if (cells.slice(table.headers.length).some(cell => cell.trim() !== '')) {
    return {reason: 'extra_cells', field: 'date'};
  }
  if (texts.sessionData !== '' && data === null) {
    return {reason: 'unreadable', field: 'sessionData'};
  }
  return texts.date === '' ? {reason: 'missing', field: 'date'} : null;
}

function buildNotes(
  {cells, texts}: SourceRow,
  {table, mapping}: ImportSource,
  unreadFields: readonly ImportField[],
): string {
  const appendedLines = mapping.flatMap((target, index) => {
    const text = (cells[index] ?? '').trim();
    const isAppended =
      target === 'appendToNotes' || unreadFields.some(name => name === target);
    const header = table.headers[index];
    return isAppended && !isEmptyCell(text)
      ? [header === '' ? text : `${header}: ${text}`]
      : [];
  });
  return [texts.notes, ...appendedLines].filter(line => line !== '').join('\n');
}

/** An optional value that cannot be read is kept in the notes. */
export function parseRow(
  row: SourceRow,
  source: ImportSource,
  dateOrder: DateOrder,
  units: ColumnUnits,
): RowValues | Rejection {
  const {texts} = row;
  const problem = findStructuralProblem(row, source);
  const day = parseDate(texts.date, dateOrder);
  if (problem || !day) {
    return problem ?? {reason: 'unreadable', field: 'date'};
  }
  const interpretations: Interpretation[] = [];
  function addInterpretation(
    field: ImportField,
    kind: Interpretation['kind'] | null,
    value: Interpretation['value'],
  ): void {
    if (kind !== null) {
      interpretations.push({field, kind, text: texts[field], value});
    }
  }
  const time = parseTime(texts.time);
  const clock = time ?? day.clock;
  addInterpretation('date', day.interpretation, day.date);
  addInterpretation('date', clock ? null : 'noTime', day.date);

  const measures: RowValues['measures'] = {};
  for (const field of MEASURE_FIELDS.filter(name => texts[name] !== '')) {
    const reading = parseMeasure(field, texts[field], units[field]);
    const {min, max} = MEASURES[field].range;
    if (reading && (reading.value < min || reading.value > max)) {
      return {reason: 'out_of_range', field};
    }
    if (reading) {
      measures[field] = reading.value;
      addInterpretation(field, reading.interpretation, reading.value);
    } else if (field === 'stars') {
      return {reason: 'unreadable', field};
    }
  }

  const tideTrend = parseTideTrendCell(normalizeCell(texts.tideTrend));
  const optionalValues = {...measures, time, tideTrend};
  const unreadFields = (
    ['time', 'tideTrend', ...MEASURE_FIELDS] as const
  ).filter(
    field => texts[field] !== '' && (optionalValues[field] ?? null) === null,
  );
  unreadFields.forEach(field => addInterpretation(field, 'keptInNotes', null));
  const notes = buildNotes(row, source, unreadFields);
  if (countCharacters(notes) > LIMITS.notes.max) {
    return {reason: 'too_long', field: 'notes'};
  }
  if (countCharacters(texts.board) > LIMITS.boardName.max) {
    return {reason: 'too_long', field: 'board'};
  }
  return {date: day.date, clock, measures, tideTrend, notes, interpretations};
}

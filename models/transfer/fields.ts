import {foldText} from '../text';

export const CONDITION_MEASURES = [
  'swellFt',
  'swellPeriodS',
  'swellDirDeg',
  'windKn',
  'gustKn',
  'windDirDeg',
  'tideFt',
] as const;

export const MEASURE_FIELDS = [
  'stars',
  'waveHeightFt',
  'durationMin',
  ...CONDITION_MEASURES,
] as const;

export const IMPORT_FIELDS = [
  'date',
  'time',
  'spot',
  'board',
  ...MEASURE_FIELDS,
  'tideTrend',
  'notes',
  'sessionData',
] as const;

export type MeasureField = (typeof MEASURE_FIELDS)[number];
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ColumnTarget = ImportField | 'appendToNotes' | 'ignore';

/** The target of each column, by index. A field appears at most once. */
export type ColumnMapping = readonly ColumnTarget[];

const EMPTY_PATTERN = /^(n\/?a|#n\/a|nan|null|[-–—]+|\?+)?$/i;

export function isMeasureField(target: ColumnTarget): target is MeasureField {
  return MEASURE_FIELDS.some(field => field === target);
}

export function isEmptyCell(text: string): boolean {
  return EMPTY_PATTERN.test(text.trim());
}

/** Folds case, accents and white space. */
export function normalizeCell(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** Sets one column's target. A column that had that field goes to the notes. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  target: ColumnTarget,
): ColumnMapping {
  return mapping.map((previousTarget, index) => {
    if (index === columnIndex) {
      return target;
    }
    return previousTarget === target && target !== 'ignore'
      ? 'appendToNotes'
      : previousTarget;
  });
}

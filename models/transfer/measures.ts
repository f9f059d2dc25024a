// Chooses the parser and the unit of each numeric column.
import type {Preferences} from '../preferences';
import {LIMITS, type Range} from '../validation';
import {normalizeCell, type MeasureField} from './fields';
import {normalizeHeader} from './headers';
import {
  COLUMN_UNITS,
  findUnit,
  parseAmount,
  parseDirectionCell,
  parseDurationCell,
  parseHeightCell,
  parsePeriodCell,
  parseRatingCell,
  parseSpeedCell,
  parseWaveHeightCell,
  type ColumnUnit,
  type Reading,
  type Unit,
} from './quantities';

export type UnitPreferences = Pick<Preferences, 'heightUnit' | 'windUnit'>;

interface Measure {
  range: Range;
  /** The units that the surfer can choose for the column. */
  units: readonly ColumnUnit[];
  parse(text: string, unit: Unit | undefined): Reading | null;
}

const WIND_SPEED: Measure = {
  range: LIMITS.windKn,
  units: COLUMN_UNITS.speed,
  parse: (text, unit = 'kn') => parseSpeedCell(text, unit),
};
const DIRECTION: Measure = {
  range: LIMITS.directionDeg,
  units: [],
  parse: parseDirectionCell,
};

export const MEASURES: Record<MeasureField, Measure> = {
  stars: {
    range: LIMITS.stars,
    units: COLUMN_UNITS.rating,
    parse: (text, scale = 'outOf5') => parseRatingCell(text, scale),
  },
  waveHeightFt: {
    range: LIMITS.waveHeightFt,
    units: COLUMN_UNITS.height,
    parse: (text, unit = 'ft') => parseWaveHeightCell(text, unit),
  },
  durationMin: {range: LIMITS.durationMin, units: [], parse: parseDurationCell},
  swellFt: {
    range: LIMITS.swellFt,
    units: COLUMN_UNITS.height,
    parse: (text, unit = 'ft') => parseHeightCell(text, unit),
  },
  swellPeriodS: {range: LIMITS.swellPeriodS, units: [], parse: parsePeriodCell},
  swellDirDeg: DIRECTION,
  windKn: WIND_SPEED,
  gustKn: WIND_SPEED,
  windDirDeg: DIRECTION,
  tideFt: {
    range: LIMITS.tideFt,
    units: COLUMN_UNITS.height,
    parse: (text, unit = 'ft') => parseHeightCell(text, unit),
  },
};

const MAX_MEASURE_LENGTH = 40;

function normalizeMeasure(text: string): string {
  return normalizeCell(text)
    .replace(/^[~≈] ?/, '')
    .replace(/ ?½| 1\/2/g, '.5');
}

export function parseMeasure(
  field: MeasureField,
  text: string,
  unit?: Unit,
): Reading | null {
  return text.length > MAX_MEASURE_LENGTH
    ? null
    : MEASURES[field].parse(normalizeMeasure(text), unit);
}

function findHeaderUnit(
  header: string,
  units: readonly Unit[],
): Unit | undefined {
  return normalizeHeader(header)
    .replace(/\b(km|m) ([hs])\b/, '$1/$2')
    .split(' ')
    .map(findUnit)
    .find(unit => unit !== undefined && units.includes(unit));
}

function detectRatingScale(header: string, texts: readonly string[]): Unit {
  const headerScale = /\b(5|10)$/.exec(normalizeHeader(header))?.[1];
  const hasRatingAbove5 = texts.some(text => {
    const stars = parseMeasure('stars', text, 'outOf5')?.value ?? 0;
    return stars > 5 && stars <= 10;
  });
  return (headerScale ? headerScale === '10' : hasRatingAbove5)
    ? 'outOf10'
    : 'outOf5';
}

/**
 * Returns the unit of a column's bare numbers: the header's, else the only one
 * that its other values name, else the account's.
 */
export function detectUnit(
  field: MeasureField,
  header: string,
  texts: readonly string[],
  {heightUnit, windUnit}: UnitPreferences,
): Unit | undefined {
  const distinctTexts = [...new Set(texts)];
  if (field === 'stars') {
    return detectRatingScale(header, distinctTexts);
  }
  if (field === 'durationMin') {
    return findHeaderUnit(header, ['hours', 'minutes']);
  }
  const {units} = MEASURES[field];
  const valueUnits = new Set(
    distinctTexts
      .filter(text => text.length <= MAX_MEASURE_LENGTH)
      .map(text => findUnit(parseAmount(normalizeMeasure(text))?.unitName)),
  );
  const namedUnits = units.filter(unit => valueUnits.has(unit));
  return (
    findHeaderUnit(header, [...units, 'cm']) ??
    (namedUnits.length === 1
      ? namedUnits[0]
      : units.find(unit => unit === heightUnit || unit === windUnit))
  );
}

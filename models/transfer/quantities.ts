// Parsers of one cell. Each takes normalized text and returns null if it cannot read it.
import type {TideTrend} from '../conditions';
import {COMPASS_POINTS, getCompassPointDegrees} from '../geo';
import {convertToFeet, convertToKnots, parseDecimal} from '../units';

export const COLUMN_UNITS = {
  height: ['ft', 'm'],
  speed: ['kn', 'mph', 'kmh', 'mps'],
  rating: ['outOf5', 'outOf10'],
} as const;

export type ColumnUnit =
  (typeof COLUMN_UNITS)[keyof typeof COLUMN_UNITS][number];
export type Unit = ColumnUnit | 'cm' | 'hours' | 'minutes';

export interface Reading {
  /** In the stored unit. */
  value: number;
  interpretation:
    | 'range'
    | 'bodyHeight'
    | 'assumedUnit'
    | 'convertedUnit'
    | 'hours'
    | 'minutes'
    | 'outOf5'
    | 'outOf10'
    | 'roundedRating'
    | 'zeroRating'
    | null;
}

const UNIT_NAMES: [Unit, RegExp][] = [
  ['ft', /^(ft|feet|foot|'|′|pies|pes|pieds|fuss|piedi)$/],
  ['m', /^(m|mts?|meters?|metres?|metros?|metri)$/],
  ['cm', /^cm$/],
  ['kn', /^(kn|kts?|knots?|nudos|nos|nds?|noeuds|knoten|nodi)$/],
  ['mph', /^mph$/],
  ['kmh', /^(km\/?h|kph)$/],
  ['mps', /^m\/s$/],
  ['hours', /^(h|hrs?|hours?|horas?|heures?|std|stunden?|ore)$/],
  ['minutes', /^(mins?|minutes?|minutos|minuten|minuti)$/],
];

const KMH_PER_KNOT = 1.852;
const KMH_PER_MPS = 3.6;
type Converters = Partial<Record<Unit, (amount: number) => number>>;
const HEIGHT_CONVERTERS: Converters = {
  ft: amount => convertToFeet(amount, 'ft'),
  m: amount => convertToFeet(amount, 'm'),
  cm: amount => convertToFeet(amount / 100, 'm'),
};
const SPEED_CONVERTERS: Converters = {
  kn: amount => convertToKnots(amount, 'kn'),
  mph: amount => convertToKnots(amount, 'mph'),
  kmh: amount => convertToKnots(amount / KMH_PER_KNOT, 'kn'),
  mps: amount => convertToKnots((amount * KMH_PER_MPS) / KMH_PER_KNOT, 'kn'),
};

const BODY_HEIGHTS_FT: [RegExp, number][] = [
  [/^(flat|plano|plat|flach|piatto)$/, 0],
  [/^(ankle|tobillo|tornozelo|cheville|knochel|caviglia)$/, 1],
  [/^(knee|rodilla|joelho|genou|knie|ginocchio)$/, 1.5],
  [/^(thigh|muslo|coxa|cuisse|coscia)$/, 2],
  [/^(waist|hip|cintura|taille|huft|vita)$/, 3],
  [/^(chest|pecho|peito|poitrine|brust|petto)$/, 4],
  [/^(shoulder|hombro|ombro|epaule|schulter|spalla)$/, 5],
  [/^(head|cabeza|cabeca|tete|kopf|testa)$/, 6],
  [/^(over ?head|oh|uberkopf)$/, 7],
  [/^(double over ?head|doh)$/, 12],
  [/^triple over ?head$/, 18],
];

const TIDE_TREND_NAMES: [TideTrend, RegExp][] = [
  [
    'rising',
    /^(rising|incoming|pushing|subiendo|enchendo|enchente|montante|steigend|auflaufend|crescente)$/,
  ],
  [
    'falling',
    /^(falling|outgoing|dropping|bajando|vazando|vazante|descendante|fallend|ablaufend|calante)$/,
  ],
  ['slack', /^(slack|estoa|etale|stauwasser|stanca)$/],
];

const NUMBER = '(\\d+(?:[.,]\\d+)?|[.,]\\d+)';
const UNIT = "([a-z/]+|['′])?\\.?";
const RANGE_SEPARATOR = '(?: ?[-–—] ?| (?:to|a|bis) )';
const AMOUNT_PATTERN = new RegExp(`^([-−+]?)${NUMBER}\\+? ?${UNIT}\\+?$`);
const RANGE_PATTERN = new RegExp(
  `^${NUMBER} ?${UNIT}${RANGE_SEPARATOR}${NUMBER}\\+? ?${UNIT}\\+?$`,
);
const RATING_PATTERN = new RegExp(
  `^${NUMBER}(?: ?(?:/|out of|of|de|sur|von|su) ?(5|10))? ?(stars?|estrell?as?|etoiles?|sterne?|stell[ae]|[*★⭐])?$`,
);
const HOURS_AND_MINUTES_PATTERN =
  /^(\d+) ?(?::|h|hrs?|hours?|std\.?) ?([0-5]?\d)(?::\d{2}| ?m[a-z]*)?$/;
const MAX_BARE_HOURS = 10;

function parseNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

export function findUnit(name: string | undefined): Unit | undefined {
  return UNIT_NAMES.find(([, pattern]) => pattern.test(name ?? ''))?.[0];
}

interface Amount {
  amount: number;
  unitName: string | undefined;
  isRange: boolean;
}

/** Parses a number or a range, with an optional unit. A range gives its middle. */
export function parseAmount(text: string): Amount | null {
  const single = AMOUNT_PATTERN.exec(text);
  if (single) {
    const amount = parseNumber(single[1] + single[2]);
    return {amount, unitName: single[3], isRange: false};
  }
  const range = RANGE_PATTERN.exec(text);
  if (!range) {
    return null;
  }
  const [, low, lowUnit, high, highUnit = lowUnit] = range;
  const amount = (parseNumber(low) + parseNumber(high)) / 2;
  return lowUnit && findUnit(lowUnit) !== findUnit(highUnit)
    ? null
    : {amount, unitName: highUnit, isRange: true};
}

function parseQuantity(
  text: string,
  columnUnit: Unit,
  converters: Converters,
): Reading | null {
  const parsed = parseAmount(text);
  const unit = parsed?.unitName ? findUnit(parsed.unitName) : columnUnit;
  const convert = unit && converters[unit];
  if (!parsed || !convert) {
    return null;
  }
  const unitSource = parsed.unitName ? 'convertedUnit' : 'assumedUnit';
  return {
    value: convert(parsed.amount),
    interpretation: parsed.isRange ? 'range' : unitSource,
  };
}

function parseBodyHeight(text: string): Reading | null {
  const heightsFt = text
    .replace(/[ -]?(high|hoch)|\+$/g, '')
    .split(/ ?[-–/] ?| to /)
    .map(part => BODY_HEIGHTS_FT.find(([pattern]) => pattern.test(part))?.[1]);
  const lowFt = heightsFt[0];
  const highFt = heightsFt.at(-1);
  return lowFt === undefined || highFt === undefined || heightsFt.length > 2
    ? null
    : {value: (lowFt + highFt) / 2, interpretation: 'bodyHeight'};
}

export function parseHeightCell(text: string, unit: Unit): Reading | null {
  return parseQuantity(text, unit, HEIGHT_CONVERTERS);
}

export function parseWaveHeightCell(text: string, unit: Unit): Reading | null {
  return parseHeightCell(text, unit) ?? parseBodyHeight(text);
}

export function parseSpeedCell(text: string, unit: Unit): Reading | null {
  return parseQuantity(text, unit, SPEED_CONVERTERS);
}

export function parsePeriodCell(text: string): Reading | null {
  const parsed = parseAmount(text.replace(/ ?(s|secs?|seconds)$/, ''));
  return parsed && !parsed.unitName
    ? {value: parsed.amount, interpretation: parsed.isRange ? 'range' : null}
    : null;
}

export function parseDirectionCell(text: string): Reading | null {
  const point = COMPASS_POINTS.find(name => name.toLowerCase() === text);
  const value = point
    ? getCompassPointDegrees(point)
    : parseNumber(text.replace(/ ?(°|deg)$/, ''));
  return Number.isNaN(value) ? null : {value, interpretation: null};
}

/** Without a `columnUnit`, a bare number below 10 is hours and any other is minutes. */
export function parseDurationCell(
  text: string,
  columnUnit: Unit | undefined,
): Reading | null {
  const clock = HOURS_AND_MINUTES_PATTERN.exec(text);
  if (clock) {
    const value = Number(clock[1]) * 60 + Number(clock[2]);
    return {value, interpretation: 'hours'};
  }
  const parsed = parseAmount(text.replace(/(\d) ?(m|')$/, '$1min'));
  if (!parsed) {
    return null;
  }
  const unit = parsed.unitName
    ? findUnit(parsed.unitName)
    : (columnUnit ?? (parsed.amount < MAX_BARE_HOURS ? 'hours' : 'minutes'));
  if (unit !== 'hours' && unit !== 'minutes') {
    return null;
  }
  return {
    value: Math.round(parsed.amount * (unit === 'hours' ? 60 : 1)),
    interpretation: parsed.isRange ? 'range' : unit,
  };
}

/** A rating above its scale gives more than 5 stars, which validation refuses. */
export function parseRatingCell(text: string, scale: Unit): Reading | null {
  const symbols = /^([*★⭐]*)(\.5)?☆*$/.exec(text.replace(/\ufe0f| /g, ''));
  const match = RATING_PATTERN.exec(
    symbols ? `${symbols[1].length}${symbols[2] ?? ''}/5` : text,
  );
  if (!match) {
    return null;
  }
  const isOutOf10 = match[2] ? match[2] === '10' : scale === 'outOf10';
  const stars = parseNumber(match[1]) / (isOutOf10 ? 2 : 1);
  if (stars === 0) {
    return {value: 1, interpretation: 'zeroRating'};
  }
  const value = stars > 5 ? stars : Math.max(1, Math.round(stars));
  const scaleName = isOutOf10 ? 'outOf10' : 'outOf5';
  return {value, interpretation: value === stars ? scaleName : 'roundedRating'};
}

export function parseTideTrendCell(text: string): TideTrend | null {
  return (
    TIDE_TREND_NAMES.find(([, pattern]) => pattern.test(text))?.[0] ?? null
  );
}

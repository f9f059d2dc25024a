import type {ConditionValues, TideTrend} from './conditions';
import {
  countBy,
  getCircularInterquartileRange,
  getInterquartileRange,
} from './statistics';
import type {ValueRange} from './statistics';

export const MIN_HIGH_RATING_STARS = 4;
export const MIN_SAMPLE_COUNT = 5;
const MIN_VALUE_COUNT = 3;
const MIN_BOARD_SESSION_COUNT = 2;
const MAX_DIRECTION_SPREAD_DEG = 135;

const RANGE_FIELDS = [
  'swellFt',
  'swellPeriodS',
  'swellDirDeg',
  'windKn',
  'windDirDeg',
  'tideFt',
] as const;

type RangeField = (typeof RANGE_FIELDS)[number];

export type ConditionsSample = Pick<ConditionValues, RangeField | 'tideTrend'>;

/** A null member has too few values, or values without a pattern. */
export type ConditionRanges = Record<RangeField, ValueRange | null> & {
  tideTrend: TideTrend | null;
};

export interface BestConditions {
  /** The number of samples that have at least one value. */
  sampleCount: number;
  /** Null while `sampleCount` is below `MIN_SAMPLE_COUNT`. */
  ranges: ConditionRanges | null;
}

export interface BoardRating {
  name: string;
  sessionCount: number;
  averageStars: number;
}

function getRange(values: number[]): ValueRange | null {
  return values.length < MIN_VALUE_COUNT ? null : getInterquartileRange(values);
}

function getDirectionRange(directionsDeg: number[]): ValueRange | null {
  if (directionsDeg.length < MIN_VALUE_COUNT) {
    return null;
  }
  const range = getCircularInterquartileRange(directionsDeg);
  const spreadDeg = (range.high - range.low + 360) % 360;
  return spreadDeg > MAX_DIRECTION_SPREAD_DEG ? null : range;
}

function getMajorityTrend(trends: TideTrend[]): TideTrend | null {
  const majority = [...countBy(trends, trend => trend)].find(
    ([, count]) => count > trends.length / 2,
  );
  return majority && trends.length >= MIN_VALUE_COUNT ? majority[0] : null;
}

/** Summarizes the conditions of one spot's highly rated sessions. */
export function calculateBestConditions(
  samples: readonly ConditionsSample[],
): BestConditions {
  const sampleCount = samples.filter(sample =>
    RANGE_FIELDS.some(field => sample[field] !== null),
  ).length;
  if (sampleCount < MIN_SAMPLE_COUNT) {
    return {sampleCount, ranges: null};
  }
  const listValues = (field: RangeField): number[] =>
    samples.flatMap(sample => sample[field] ?? []);
  return {
    sampleCount,
    ranges: {
      swellFt: getRange(listValues('swellFt')),
      swellPeriodS: getRange(listValues('swellPeriodS')),
      swellDirDeg: getDirectionRange(listValues('swellDirDeg')),
      windKn: getRange(listValues('windKn')),
      windDirDeg: getDirectionRange(listValues('windDirDeg')),
      tideFt: getRange(listValues('tideFt')),
      tideTrend: getMajorityTrend(
        samples.flatMap(sample => sample.tideTrend ?? []),
      ),
    },
  };
}

/** Returns the board with the highest average, ignoring boards that were ridden once. */
export function selectBestBoard(
  ratings: readonly BoardRating[],
): BoardRating | null {
  const rankedRatings = ratings
    .filter(rating => rating.sessionCount >= MIN_BOARD_SESSION_COUNT)
    .sort(
      (first, second) =>
        second.averageStars - first.averageStars ||
        second.sessionCount - first.sessionCount,
    );
  return rankedRatings.at(0) ?? null;
}

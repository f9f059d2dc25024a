import {getMonth, getMonthNumber} from './calendar';
import type {DateRange} from './calendar';
import {DAY_MS} from './localTime';
import {countBy, findMaximum} from './statistics';
import {convertToFeet} from './units';
import type {HeightUnit} from './units';

const HOURS_PER_BUCKET = 2;
const DAYTIME_HOURS = {first: 6, last: 19};
const WAVE_HEIGHT_EDGES: Record<HeightUnit, number[]> = {
  ft: [0, 2, 3, 4, 6, 8, 10],
  m: [0, 0.5, 1, 1.5, 2, 3],
};

/** The fields of a session that the charts and records read. */
export interface SessionFacts {
  id: string;
  spotId: string;
  localDate: string;
  localWeekday: number;
  localHour: number;
  durationMin: number | null;
  waveHeightFt: number | null;
}

/** Counts the values from `min` (inclusive) to `max` (exclusive; null is unbounded). */
export interface Bucket {
  min: number;
  max: number | null;
  sessionCount: number;
}

export interface SessionRecord {
  item: SessionFacts;
  value: number;
}

export interface Streak extends DateRange {
  dayCount: number;
}

/** A record is null when no session has the value that it needs. */
export interface Records {
  maxWaveHeight: SessionRecord | null;
  maxDuration: SessionRecord | null;
  busiestMonth: {month: string; sessionCount: number} | null;
  longestStreak: Streak | null;
}

export interface Distributions {
  /** Index 0 is January. */
  monthCounts: number[];
  /** Index 0 is Sunday. */
  weekdayCounts: number[];
  hourBuckets: Bucket[];
  /** In feet, with edges that are round numbers in the display unit. */
  waveHeightBuckets: Bucket[];
}

function countPerIndex(indexes: number[], length: number): number[] {
  const counts = countBy(indexes, index => index);
  return Array.from({length}, (_, index) => counts.get(index) ?? 0);
}

/** Covers the daytime, and extends to the earliest and the latest start. */
function createHourBuckets(hours: number[]): Bucket[] {
  const getIndex = (hour: number): number =>
    Math.floor(hour / HOURS_PER_BUCKET);
  const coveredIndexes = [
    ...new Set(hours),
    DAYTIME_HOURS.first,
    DAYTIME_HOURS.last,
  ].map(getIndex);
  return countPerIndex(hours.map(getIndex), 24 / HOURS_PER_BUCKET)
    .map((sessionCount, index) => ({
      min: index * HOURS_PER_BUCKET,
      max: (index + 1) * HOURS_PER_BUCKET,
      sessionCount,
    }))
    .slice(Math.min(...coveredIndexes), Math.max(...coveredIndexes) + 1);
}

function createWaveHeightBuckets(
  heightsFt: number[],
  unit: HeightUnit,
): Bucket[] {
  const edgesFt = WAVE_HEIGHT_EDGES[unit].map(edge =>
    convertToFeet(edge, unit),
  );
  return edgesFt.map((min, index) => {
    const max = edgesFt.at(index + 1) ?? null;
    const sessionCount = heightsFt.filter(
      heightFt => heightFt >= min && (max === null || heightFt < max),
    ).length;
    return {min, max, sessionCount};
  });
}

export function calculateDistributions(
  sessions: readonly SessionFacts[],
  heightUnit: HeightUnit,
): Distributions {
  return {
    monthCounts: countPerIndex(
      sessions.map(session => getMonthNumber(session.localDate) - 1),
      12,
    ),
    weekdayCounts: countPerIndex(
      sessions.map(session => session.localWeekday),
      7,
    ),
    hourBuckets: createHourBuckets(sessions.map(session => session.localHour)),
    waveHeightBuckets: createWaveHeightBuckets(
      sessions.flatMap(session => session.waveHeightFt ?? []),
      heightUnit,
    ),
  };
}

function findLongestStreak(datesNewestFirst: string[]): Streak | null {
  const streaks: Streak[] = [];
  let laterDateMs = NaN;
  for (const date of new Set(datesNewestFirst)) {
    const dateMs = Date.parse(date);
    const streak = streaks.at(-1);
    if (streak && laterDateMs - dateMs === DAY_MS) {
      streak.fromDate = date;
      streak.dayCount += 1;
    } else {
      streaks.push({fromDate: date, toDate: date, dayCount: 1});
    }
    laterDateMs = dateMs;
  }
  const longest = findMaximum(streaks, streak => streak.dayCount);
  return longest && longest.value > 1 ? longest.item : null;
}

/** `sessions` must be sorted by descending `localDate`; the most recent of a tie wins. */
export function findRecords(sessions: readonly SessionFacts[]): Records {
  const dates = sessions.map(session => session.localDate);
  const busiestMonth = findMaximum(
    [...countBy(dates, getMonth)],
    ([, sessionCount]) => sessionCount,
  );
  return {
    maxWaveHeight: findMaximum(sessions, session => session.waveHeightFt),
    maxDuration: findMaximum(sessions, session => session.durationMin),
    busiestMonth: busiestMonth && {
      month: busiestMonth.item[0],
      sessionCount: busiestMonth.value,
    },
    longestStreak: findLongestStreak(dates),
  };
}

import {and, between, eq, gte, lt, lte, or, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {getSearchTerms} from '../../models/text';
import {boards, sessions, spots} from './schema';

/** Every given criterion must hold. Dates and times are local to the spot. */
export interface SessionFilter {
  spotId?: string;
  boardId?: string;
  stars?: number;
  minStars?: number;
  year?: number;
  /** 1 to 12 */
  month?: number;
  /** The day of the month. */
  day?: number;
  /** YYYY-MM-DD */
  date?: string;
  /** YYYY-MM-DD, inclusive. */
  fromDate?: string;
  /** YYYY-MM-DD, inclusive. */
  toDate?: string;
  /** 0 (Sunday) to 6 */
  weekday?: number;
  /** Inclusive. */
  minHour?: number;
  /** Exclusive. */
  maxHour?: number;
  /** Inclusive. */
  minWaveHeightFt?: number;
  /** Exclusive. */
  maxWaveHeightFt?: number;
  /** Each word must occur in the notes, the spot or the board. */
  searchText?: string;
}

function buildIfDefined<T>(
  value: T | undefined,
  buildCondition: (value: T) => SQL | undefined,
): SQL | undefined {
  return value === undefined ? undefined : buildCondition(value);
}

// Unlike LIKE, instr gives % and _ no special meaning.
function buildTermCondition(term: string): SQL | undefined {
  return or(
    sql`instr(${sessions.searchText}, ${term})`,
    sql`${sessions.spotId} in (select id from ${spots} as matched where instr(matched.search_text, ${term}))`,
    sql`${sessions.boardId} in (select id from ${boards} as matched where instr(matched.search_text, ${term}))`,
  );
}

/** Returns the WHERE condition on `sessions`, or undefined for an empty filter. */
export function buildSessionCondition(filter: SessionFilter): SQL | undefined {
  const {localDate} = sessions;
  return and(
    buildIfDefined(filter.spotId, spotId => eq(sessions.spotId, spotId)),
    buildIfDefined(filter.boardId, boardId => eq(sessions.boardId, boardId)),
    buildIfDefined(filter.stars, stars => eq(sessions.stars, stars)),
    buildIfDefined(filter.minStars, stars => gte(sessions.stars, stars)),
    buildIfDefined(filter.year, year =>
      between(localDate, `${year}-01-01`, `${year}-12-31`),
    ),
    buildIfDefined(
      filter.month,
      month => sql`cast(substr(${localDate}, 6, 2) as integer) = ${month}`,
    ),
    buildIfDefined(
      filter.day,
      day => sql`cast(substr(${localDate}, 9, 2) as integer) = ${day}`,
    ),
    buildIfDefined(filter.date, date => eq(localDate, date)),
    buildIfDefined(filter.fromDate, date => gte(localDate, date)),
    buildIfDefined(filter.toDate, date => lte(localDate, date)),
    buildIfDefined(filter.weekday, weekday =>
      eq(sessions.localWeekday, weekday),
    ),
    buildIfDefined(filter.minHour, hour => gte(sessions.localHour, hour)),
    buildIfDefined(filter.maxHour, hour => lt(sessions.localHour, hour)),
    buildIfDefined(filter.minWaveHeightFt, heightFt =>
      gte(sessions.waveHeightFt, heightFt),
    ),
    buildIfDefined(filter.maxWaveHeightFt, heightFt =>
      lt(sessions.waveHeightFt, heightFt),
    ),
    ...getSearchTerms(filter.searchText ?? '').map(buildTermCondition),
  );
}

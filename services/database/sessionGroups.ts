// Counts of the sessions that match a filter, grouped by one of their fields.
import {count, desc, eq, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Queryable} from './database';
import {boards, sessions, spots} from './schema';
import {buildSessionCondition} from './sessionFilter';
import type {SessionFilter} from './sessionFilter';

export interface SessionGroup<Value> {
  value: Value;
  sessionCount: number;
}

/** The sessions of one spot or one board. */
export interface NamedSessionGroup {
  id: string;
  name: string;
  sessionCount: number;
}

function groupByValue<Value>(
  database: Queryable,
  value: SQL<Value>,
  filter: SessionFilter,
): Promise<SessionGroup<Value>[]> {
  return database.orm
    .select({value, sessionCount: count()})
    .from(sessions)
    .where(buildSessionCondition(filter))
    .groupBy(value)
    .orderBy(desc(value));
}

function groupByParent(
  database: Queryable,
  parents: typeof spots | typeof boards,
  parentId: typeof sessions.spotId | typeof sessions.boardId,
  filter: SessionFilter,
): Promise<NamedSessionGroup[]> {
  return database.orm
    .select({
      id: parents.id,
      name: parents.name,
      sessionCount: count(),
    })
    .from(sessions)
    .innerJoin(parents, eq(parents.id, parentId))
    .where(buildSessionCondition(filter))
    .groupBy(parentId)
    .orderBy(desc(count()), parents.searchText);
}

/** Newest first. The date is YYYY-MM-DD at the spot. */
export function groupSessionsByDate(
  database: Queryable,
  filter: SessionFilter,
): Promise<SessionGroup<string>[]> {
  return groupByValue(database, sql<string>`${sessions.localDate}`, filter);
}

/** Newest first. The month is YYYY-MM. */
export function groupSessionsByMonth(
  database: Queryable,
  filter: SessionFilter,
): Promise<SessionGroup<string>[]> {
  const month = sql<string>`substr(${sessions.localDate}, 1, 7)`;
  return groupByValue(database, month, filter);
}

/** Newest first. */
export function groupSessionsByYear(
  database: Queryable,
  filter: SessionFilter = {},
): Promise<SessionGroup<number>[]> {
  const year = sql<number>`cast(substr(${sessions.localDate}, 1, 4) as integer)`;
  return groupByValue(database, year, filter);
}

/** Highest rating first. */
export function groupSessionsByStars(
  database: Queryable,
  filter: SessionFilter,
): Promise<SessionGroup<number>[]> {
  return groupByValue(database, sql<number>`${sessions.stars}`, filter);
}

/** Largest group first, then by name. */
export function groupSessionsBySpot(
  database: Queryable,
  filter: SessionFilter,
): Promise<NamedSessionGroup[]> {
  return groupByParent(database, spots, sessions.spotId, filter);
}

/** Largest group first, then by name. Omits sessions without a board. */
export function groupSessionsByBoard(
  database: Queryable,
  filter: SessionFilter,
): Promise<NamedSessionGroup[]> {
  return groupByParent(database, boards, sessions.boardId, filter);
}

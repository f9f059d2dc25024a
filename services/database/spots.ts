import {and, desc, eq, isNotNull, max, sql} from 'drizzle-orm';
import type {Spot} from '../../models/spot';
import {getBuiltInSpots} from './builtInSpots';
import {spotColumns} from './columns';
import type {Queryable} from './database';
import {sessions, spots} from './schema';

export interface SpotWithCount extends Spot {
  sessionCount: number;
}

export async function getSpot(
  database: Queryable,
  id: string,
): Promise<Spot | null> {
  const spot = await database.orm
    .select(spotColumns)
    .from(spots)
    .where(eq(spots.id, id))
    .get();
  return spot ?? getBuiltInSpots().get(id) ?? null;
}

/** Sorted by name. */
export function listCustomSpots(database: Queryable): Promise<SpotWithCount[]> {
  return database.orm
    .select({
      ...spotColumns,
      sessionCount: database.orm.$count(
        sessions,
        eq(sessions.spotId, spots.id),
      ),
    })
    .from(spots)
    .where(and(eq(spots.builtIn, false), eq(spots.deleted, false)))
    .orderBy(spots.searchText);
}

/** Returns the custom spots, then the built-in ones. */
export async function listSpots(database: Queryable): Promise<Spot[]> {
  return [...(await listCustomSpots(database)), ...getBuiltInSpots().values()];
}

/** Returns the spots of the latest sessions, most recent first. */
export function listRecentSpots(
  database: Queryable,
  limit: number,
): Promise<Spot[]> {
  const lastStartAt = database.orm
    .select({lastStartAt: max(sessions.startAt)})
    .from(sessions)
    .where(eq(sessions.spotId, spots.id));
  return database.orm
    .select(spotColumns)
    .from(spots)
    .where(and(eq(spots.deleted, false), isNotNull(sql`${lastStartAt}`)))
    .orderBy(desc(sql`${lastStartAt}`))
    .limit(limit);
}

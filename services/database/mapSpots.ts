import {and, count, desc, eq, gt, or} from 'drizzle-orm';
import type {MapSpot} from '../../models/spotClusters';
import type {Queryable} from './database';
import {sessions, spots} from './schema';

/** Returns each spot with a session and each custom spot, the most surfed first. */
export function listMapSpots(database: Queryable): Promise<MapSpot[]> {
  const sessionCount = count(sessions.spotId);
  const isCustomSpot = and(eq(spots.builtIn, false), eq(spots.deleted, false));
  return database.orm
    .select({
      id: spots.id,
      name: spots.name,
      lat: spots.lat,
      lon: spots.lon,
      sessionCount,
    })
    .from(spots)
    .leftJoin(sessions, eq(sessions.spotId, spots.id))
    .groupBy(spots.id)
    .having(or(gt(sessionCount, 0), isCustomSpot))
    .orderBy(desc(sessionCount), spots.searchText);
}

import {count} from 'drizzle-orm';

import type {Queryable} from './database';
import {sessions} from './schema';

/** Returns the session count by spot id, for the spots that have sessions. */
export async function countSessionsBySpot(
  database: Queryable,
): Promise<Record<string, number>> {
  const rows = await database.orm
    .select({spotId: sessions.spotId, sessionCount: count()})
    .from(sessions)
    .groupBy(sessions.spotId);
  return Object.fromEntries(rows.map(row => [row.spotId, row.sessionCount]));
}

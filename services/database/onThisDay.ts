import {desc, eq, inArray, min, sql} from 'drizzle-orm';
import {getYear} from '../../models/calendar';
import type {StartTime} from '../../models/localTime';
import {selectCoverMedia, selectVisibleMedia} from '../../models/media';
import type {Media} from '../../models/media';
import type {Queryable} from './database';
import {listSessionMedia} from './media';
import {sessions, spots} from './schema';

export interface OnThisDay {
  /** The best rated of the sessions, and the most recent of a tie. */
  featured: StartTime & {id: string; stars: number; spotName: string | null};
  coverMedia: Media | null;
  sessionCount: number;
}

/** Finds the sessions of earlier years on the month and day of `today` (YYYY-MM-DD). */
export async function getOnThisDay(
  database: Queryable,
  today: string,
): Promise<OnThisDay | null> {
  const [{firstDate}] = await database.orm
    .select({firstDate: min(sessions.localDate)})
    .from(sessions);
  const firstYear = getYear(firstDate ?? today);
  // Whole dates use the index, which a match on the month and day cannot.
  const dates = Array.from(
    {length: getYear(today) - firstYear},
    (_, index) => `${firstYear + index}${today.slice('YYYY'.length)}`,
  );
  const [match] = await database.orm
    .select({
      id: sessions.id,
      startAt: sessions.startAt,
      utcOffsetMin: sessions.utcOffsetMin,
      stars: sessions.stars,
      spotName: spots.name,
      sessionCount: sql<number>`count(*) over ()`,
    })
    .from(sessions)
    .leftJoin(spots, eq(spots.id, sessions.spotId))
    .where(inArray(sessions.localDate, dates))
    .orderBy(desc(sessions.stars), desc(sessions.startAt))
    .limit(1);
  if (!match) {
    return null;
  }
  const {sessionCount, ...featured} = match;
  const mediaItems = await listSessionMedia(database, featured.id);
  return {
    featured,
    coverMedia: selectCoverMedia(selectVisibleMedia(mediaItems)),
    sessionCount,
  };
}

import {desc, inArray, min} from 'drizzle-orm';
import {getYear} from '../../models/calendar';
import type {Queryable} from './database';
import {sessions} from './schema';
import {getSession} from './sessionList';
import type {SessionDetail} from './sessionList';

export interface OnThisDay {
  /** The best rated of the sessions, and the most recent of a tie. */
  featured: SessionDetail;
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
  const matches = await database.orm
    .select({id: sessions.id})
    .from(sessions)
    .where(inArray(sessions.localDate, dates))
    .orderBy(desc(sessions.stars), desc(sessions.startAt));
  const featured =
    matches.length > 0 ? await getSession(database, matches[0].id) : null;
  return featured && {featured, sessionCount: matches.length};
}

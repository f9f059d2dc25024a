import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  gte,
  inArray,
  lt,
  sql,
} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Board} from '../../models/board';
import {getConditionsSnapshot} from '../../models/conditionsSnapshot';
import type {ConditionsSnapshot} from '../../models/conditionsSnapshot';
import {selectCoverMedia, selectVisibleMedia} from '../../models/media';
import type {Media} from '../../models/media';
import type {SurfSession} from '../../models/session';
import type {Spot} from '../../models/spot';
import {
  boardColumns,
  mediaColumns,
  sessionColumns,
  spotColumns,
} from './columns';
import type {Queryable} from './database';
import {boards, media, sessionMonthCounts, sessions, spots} from './schema';
import {buildSessionCondition} from './sessionFilter';
import type {SessionFilter} from './sessionFilter';

const SESSION_PAGE_SIZE = 30;

export interface SessionListItem {
  session: SurfSession;
  /** Null only while a pull has delivered the session but not yet its spot. */
  spot: Spot | null;
  board: Board | null;
  conditions: ConditionsSnapshot;
  /** One item per original: its newest edit, or the original itself. */
  media: Media[];
  coverMedia: Media | null;
  mediaCount: number;
}

export interface SessionDetail extends SessionListItem {
  /** The position in start order, from 1. */
  number: number;
}

export type SessionCursor = Pick<SurfSession, 'startAt' | 'id'>;

export interface SessionPage {
  items: SessionListItem[];
  nextCursor: SessionCursor | null;
}

export interface SessionTotals {
  sessionCount: number;
  totalDurationMin: number;
  spotCount: number;
  averageStars: number | null;
}

function buildEarlierCondition({startAt, id}: SessionCursor): SQL {
  return sql`(${sessions.startAt}, ${sessions.id}) < (${startAt}, ${id})`;
}

async function selectItems(
  database: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<SessionListItem[]> {
  const rows = await database.orm
    .select({session: sessionColumns, spot: spotColumns, board: boardColumns})
    .from(sessions)
    .leftJoin(spots, eq(spots.id, sessions.spotId))
    .leftJoin(boards, eq(boards.id, sessions.boardId))
    .where(condition)
    .orderBy(desc(sessions.startAt), desc(sessions.id))
    .limit(limit);
  const mediaItems = await database.orm
    .select(mediaColumns)
    .from(media)
    .where(
      inArray(
        media.sessionId,
        rows.map(row => row.session.id),
      ),
    );
  const now = database.getNow();
  return rows.map(row => {
    const visibleMedia = selectVisibleMedia(
      mediaItems.filter(item => item.sessionId === row.session.id),
    );
    return {
      ...row,
      conditions: getConditionsSnapshot(row.session, now),
      media: visibleMedia,
      coverMedia: selectCoverMedia(visibleMedia),
      mediaCount: visibleMedia.length,
    };
  });
}

/** Returns one page, newest first, that starts after `cursor`. */
export async function listSessions(
  database: Queryable,
  filter: SessionFilter = {},
  cursor: SessionCursor | null = null,
): Promise<SessionPage> {
  const condition = and(
    buildSessionCondition(filter),
    cursor ? buildEarlierCondition(cursor) : undefined,
  );
  const items = await selectItems(database, condition, SESSION_PAGE_SIZE + 1);
  if (items.length <= SESSION_PAGE_SIZE) {
    return {items, nextCursor: null};
  }
  const {startAt, id} = items[SESSION_PAGE_SIZE - 1].session;
  return {items: items.slice(0, SESSION_PAGE_SIZE), nextCursor: {startAt, id}};
}

async function getSessionNumber(
  database: Queryable,
  session: SessionCursor,
): Promise<number> {
  const month = session.startAt.slice(0, 'YYYY-MM'.length);
  const [counts] = await database.orm
    .select({
      earlierMonths: sql<number>`total(${sessionMonthCounts.sessionCount})`,
      sameMonth: database.orm.$count(
        sessions,
        and(gte(sessions.startAt, month), buildEarlierCondition(session)),
      ),
    })
    .from(sessionMonthCounts)
    .where(lt(sessionMonthCounts.month, month));
  return counts.earlierMonths + counts.sameMonth + 1;
}

export async function getSession(
  database: Queryable,
  id: string,
): Promise<SessionDetail | null> {
  const [item] = await selectItems(database, eq(sessions.id, id), 1);
  return item
    ? {...item, number: await getSessionNumber(database, item.session)}
    : null;
}

export async function hasSessions(database: Queryable): Promise<boolean> {
  const rows = await database.orm
    .select({id: sessions.id})
    .from(sessions)
    .limit(1);
  return rows.length > 0;
}

export async function getSessionTotals(
  database: Queryable,
  filter: SessionFilter = {},
): Promise<SessionTotals> {
  const [totals] = await database.orm
    .select({
      sessionCount: count(),
      totalDurationMin: sql<number>`total(${sessions.durationMin})`,
      spotCount: countDistinct(sessions.spotId),
      averageStars: sql<number | null>`avg(${sessions.stars})`,
    })
    .from(sessions)
    .where(buildSessionCondition(filter));
  return totals;
}

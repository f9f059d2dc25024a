import {and, desc, eq, exists, inArray, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {selectVisibleMedia} from '../../models/media';
import type {Media} from '../../models/media';
import {getOriginalId} from '../../models/mediaDraft';
import {mediaColumns} from './columns';
import type {Queryable} from './database';
import {media, sessions, spots} from './schema';
import type {SessionCursor} from './sessionList';

const SESSIONS_PER_PAGE = 24;

export interface GallerySession {
  id: string;
  startAt: string;
  utcOffsetMin: number;
  localDate: string;
  spotName: string | null;
}

export interface GalleryItem {
  /** The newest edit, or else the original. */
  media: Media;
  /** Null for an edit whose original another device has deleted or not sent yet. */
  original: Media | null;
  session: GallerySession;
}

export interface GalleryPage {
  items: GalleryItem[];
  nextCursor: SessionCursor | null;
}

async function selectPage(
  database: Queryable,
  condition: SQL | undefined,
): Promise<GalleryPage> {
  const hasMedia = exists(
    database.orm
      .select({id: media.id})
      .from(media)
      .where(eq(media.sessionId, sessions.id)),
  );
  const pageSessions = await database.orm
    .select({
      id: sessions.id,
      startAt: sessions.startAt,
      utcOffsetMin: sessions.utcOffsetMin,
      localDate: sessions.localDate,
      spotName: spots.name,
    })
    .from(sessions)
    .leftJoin(spots, eq(spots.id, sessions.spotId))
    .where(and(condition, hasMedia))
    .orderBy(desc(sessions.startAt), desc(sessions.id))
    .limit(SESSIONS_PER_PAGE);
  const sessionIds = pageSessions.map(session => session.id);
  const rows = await database.orm
    .select(mediaColumns)
    .from(media)
    .where(inArray(media.sessionId, sessionIds));

  const rowsById = new Map(rows.map(row => [row.id, row]));
  const items = pageSessions.flatMap(session =>
    selectVisibleMedia(rows.filter(row => row.sessionId === session.id)).map(
      item => ({
        media: item,
        original: rowsById.get(getOriginalId(item)) ?? null,
        session,
      }),
    ),
  );
  const last = pageSessions.at(SESSIONS_PER_PAGE - 1);
  return {
    items,
    nextCursor: last ? {startAt: last.startAt, id: last.id} : null,
  };
}

/**
 * Returns whole sessions after `cursor`, newest first. Both reads follow an
 * index, so a page's cost does not depend on the number of media.
 */
export function listGalleryItems(
  database: Queryable,
  cursor: SessionCursor | null = null,
): Promise<GalleryPage> {
  return selectPage(
    database,
    cursor
      ? sql`(${sessions.startAt}, ${sessions.id}) < (${cursor.startAt}, ${cursor.id})`
      : undefined,
  );
}

export function listSessionGalleryItems(
  database: Queryable,
  sessionId: string,
): Promise<GalleryPage> {
  return selectPage(database, eq(sessions.id, sessionId));
}

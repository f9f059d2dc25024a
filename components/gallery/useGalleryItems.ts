import {
  listGalleryItems,
  listSessionGalleryItems,
  type GalleryItem,
} from '../../services/database/gallery';
import type {SessionCursor} from '../../services/database/sessionList';
import {
  usePagedDatabaseQuery,
  type PagedItems,
} from '../generic/useDatabaseQuery';

/** One session's items, or all. The viewer shares the pages that the Gallery has loaded. */
export function useGalleryItems(sessionId?: string): PagedItems<GalleryItem> {
  return usePagedDatabaseQuery<GalleryItem, SessionCursor>({
    key: ['gallery', sessionId],
    entities: ['media', 'session', 'spot'],
    read: (database, cursor) =>
      sessionId === undefined
        ? listGalleryItems(database, cursor)
        : listSessionGalleryItems(database, sessionId),
  });
}

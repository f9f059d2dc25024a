import type {Media} from '../../models/media';
import type {GalleryItem} from '../../services/database/gallery';

export const COLUMN_COUNT = 3;

export type GalleryRow =
  | {type: 'month'; key: string; monthStart: string}
  | {type: 'items'; key: string; items: GalleryItem[]};

/** Groups `items` by the month at their spot, in rows of `COLUMN_COUNT`. */
export function buildGalleryRows(items: readonly GalleryItem[]): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let currentMonthStart: string | null = null;
  for (const item of items) {
    const monthStart = `${item.session.localDate.slice(0, 'YYYY-MM'.length)}-01`;
    if (monthStart !== currentMonthStart) {
      currentMonthStart = monthStart;
      rows.push({type: 'month', key: `month-${item.media.id}`, monthStart});
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'items' && lastRow.items.length < COLUMN_COUNT) {
      lastRow.items.push(item);
    } else {
      rows.push({type: 'items', key: item.media.id, items: [item]});
    }
  }
  return rows;
}

/** An edit is not backed up until its original is, so the original's state shows next. */
export function selectUnsentVersion({media, original}: GalleryItem): Media {
  return media.uploadState === 'done' && original ? original : media;
}

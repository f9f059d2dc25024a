import type {Media, UploadState} from '../../models/media';
import type {GalleryItem} from '../../services/database/gallery';
import {buildGalleryRows, selectUnsentVersion} from './galleryRows';

function createItem(localDate: string, index: number): GalleryItem {
  return {
    media: {id: `media-${index}`},
    original: null,
    session: {localDate},
  } as GalleryItem;
}

it('starts a heading and a new row for each month', () => {
  const dates = [
    '2027-01-17',
    '2027-01-17',
    '2027-01-12',
    '2027-01-02',
    '2026-01-30',
  ];
  const rows = buildGalleryRows(dates.map(createItem));
  expect(
    rows.map(row => (row.type === 'month' ? row.monthStart : row.items.length)),
  ).toEqual(['2027-01-01', 3, 1, '2026-01-01', 1]);
});

it('gives distinct keys to a month that time zones split in two', () => {
  const rows = buildGalleryRows(
    ['2026-06-30', '2026-07-01', '2026-06-29'].map(createItem),
  );
  expect(new Set(rows.map(row => row.key)).size).toBe(6);
});

it("shows the original's failure once its edit is uploaded", () => {
  const createMedia = (uploadState: UploadState) => ({uploadState}) as Media;
  const item = {
    ...createItem('2027-01-17', 0),
    media: createMedia('done'),
    original: createMedia('failed'),
  };
  expect(selectUnsentVersion(item).uploadState).toBe('failed');
});

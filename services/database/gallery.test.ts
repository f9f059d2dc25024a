import {DAY_MS} from '../../models/localTime';
import {createTestDatabase} from '../../test/support/database';
import {insertPhotoRow, logSession} from '../../test/support/journal';
import type {Database} from './database';
import {listGalleryItems, listSessionGalleryItems} from './gallery';
import type {GalleryPage} from './gallery';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function logSessionDaysAgo(dayCount: number): Promise<string> {
  const startAt = new Date(
    Date.UTC(2026, 0, 1) - dayCount * DAY_MS,
  ).toISOString();
  return (await logSession(database, {startAt})).id;
}

const getIds = ({items}: GalleryPage) => items.map(item => item.media.id);

it('orders by session time, not by the time of attaching', async () => {
  const newer = await insertPhotoRow(database, await logSessionDaysAgo(1), {
    createdAt: '2026-01-01T00:00:00Z',
  });
  const older = await insertPhotoRow(database, await logSessionDaysAgo(2), {
    createdAt: '2026-02-01T00:00:00Z',
  });
  expect(getIds(await listGalleryItems(database))).toEqual([
    newer.id,
    older.id,
  ]);
});

it('pages through sessions that share a start, without a gap or a repeat', async () => {
  const expectedIds: string[] = [];
  for (let index = 0; index < 60; index += 1) {
    await logSessionDaysAgo(index % 3);
    expectedIds.push(
      (await insertPhotoRow(database, await logSessionDaysAgo(index % 3))).id,
    );
  }
  const pages = [await listGalleryItems(database)];
  while (pages[0].nextCursor) {
    pages.unshift(await listGalleryItems(database, pages[0].nextCursor));
  }
  expect(pages).toHaveLength(3);
  expect(pages.flatMap(getIds).sort()).toEqual(expectedIds.sort());
});

it('shows an edit in place of its original', async () => {
  const sessionId = await logSessionDaysAgo(1);
  const original = await insertPhotoRow(database, sessionId);
  const edit = await insertPhotoRow(database, sessionId, {
    editedFromId: original.id,
  });
  expect((await listGalleryItems(database)).items).toMatchObject([
    {media: edit, original},
  ]);
});

it('keeps an edit whose original was deleted on another device', async () => {
  const edit = await insertPhotoRow(database, await logSessionDaysAgo(1), {
    editedFromId: 'deleted',
  });
  expect((await listGalleryItems(database)).items).toMatchObject([
    {media: edit, original: null},
  ]);
});

it("lists one session's items", async () => {
  await insertPhotoRow(database, await logSessionDaysAgo(1));
  const photo = await insertPhotoRow(database, await logSessionDaysAgo(2));
  expect(
    getIds(await listSessionGalleryItems(database, photo.sessionId)),
  ).toEqual([photo.id]);
});

import {selectCoverMedia, selectVisibleMedia} from './media';

function createItem(
  id: string,
  second: number,
  editedFromId: string | null = null,
) {
  return {id, editedFromId, createdAt: `2026-01-01T00:00:0${second}.000Z`};
}

it("shows the newest edit in its original's position", () => {
  const items = [
    createItem('newEdit', 4, 'first'),
    createItem('oldEdit', 3, 'first'),
    createItem('second', 2),
    createItem('first', 1),
  ];

  expect(selectVisibleMedia(items).map(item => item.id)).toEqual([
    'newEdit',
    'second',
  ]);
});

it('shows an edit whose original has not arrived', () => {
  expect(selectVisibleMedia([createItem('edit', 1, 'missing')])).toHaveLength(
    1,
  );
});

it('prefers a photo to a video as the cover', () => {
  expect(selectCoverMedia([{kind: 'video'}, {kind: 'photo'}])).toEqual({
    kind: 'photo',
  });
});

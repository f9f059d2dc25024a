import {selectVisibleMedia} from './media';
import {
  addEditToDraft,
  addToDraft,
  applyMediaDraft,
  EMPTY_MEDIA_DRAFT,
  mediaDraftSchema,
  removeFromDraft,
} from './mediaDraft';
import type {Attachment} from './mediaDraft';

function createPhoto(
  id: string,
  editedFromId: string | null = null,
): Attachment {
  return {
    id,
    kind: 'photo',
    width: 400,
    height: 300,
    durationS: null,
    editedFromId,
    photoEdit: editedFromId
      ? {crop: {x: 0, y: 0, w: 1, h: 1}, rotation: 90, overlays: []}
      : null,
    createdAt: '2026-01-01T00:00:00.000Z',
    localPath: `${id}.jpg`,
    thumbnailPath: null,
  };
}

const original = createPhoto('original');
const firstEdit = createPhoto('first', original.id);
const secondEdit = createPhoto('second', original.id);

it('is unchanged after an item is added and removed again', () => {
  const draft = addToDraft(EMPTY_MEDIA_DRAFT, [original]);
  expect(removeFromDraft([], draft, item => item.id === original.id)).toEqual(
    EMPTY_MEDIA_DRAFT,
  );
});

it('replaces a stored edit and keeps its original', () => {
  expect(
    addEditToDraft([original, firstEdit], EMPTY_MEDIA_DRAFT, secondEdit),
  ).toEqual({
    added: [secondEdit],
    removedIds: [firstEdit.id],
  });
});

it('replaces an unsaved edit and keeps its unsaved original', () => {
  const draft = addToDraft(EMPTY_MEDIA_DRAFT, [original, firstEdit]);
  expect(addEditToDraft([], draft, secondEdit)).toEqual({
    added: [original, secondEdit],
    removedIds: [],
  });
});

it('counts an edit and its original as one item', () => {
  const draft = addEditToDraft([original], EMPTY_MEDIA_DRAFT, firstEdit);
  expect(selectVisibleMedia(applyMediaDraft([original], draft))).toEqual([
    firstEdit,
  ]);
});

it('lists an item once while the form is saving it', () => {
  expect(
    applyMediaDraft([original], addToDraft(EMPTY_MEDIA_DRAFT, [original])),
  ).toEqual([original]);
});

it('survives being stored as JSON', () => {
  const draft = {added: [original, firstEdit], removedIds: ['removed']};
  expect(mediaDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(
    draft,
  );
});

import type {PhotoEdit} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import {setUpMediaService} from '../../test/support/mediaFixture';
import {waitUntil} from '../../test/support/realServer';
import {deleteDraft, saveDraft} from '../database/drafts';
import {RecordNotFoundError} from '../database/errors';
import {
  deleteMediaWithEdits,
  restoreOriginal,
  saveMediaDraft,
  savePhotoEdit,
} from '../database/media';
import {getAttachmentPaths} from '../database/mediaFiles';
import {deleteSession} from '../database/sessions';

const PHOTO_EDIT: PhotoEdit = {
  crop: {x: 0, y: 0, w: 0.75, h: 1},
  rotation: 90,
  overlays: [],
};
const fixture = setUpMediaService();

function waitForFilesOf(...items: Attachment[]): Promise<unknown> {
  const expectedPaths = items.flatMap(getAttachmentPaths).sort().join();
  return waitUntil(
    `stored paths [${expectedPaths}]`,
    async () =>
      fixture.device.files.listStoredPaths().sort().join() === expectedPaths,
  );
}

async function editPhoto(original: Attachment): Promise<Attachment> {
  const uri = fixture.device.files.createTemporaryFile(
    'edit.jpg',
    'edited bytes',
  );
  const edit = await fixture.service.importEditedPhoto(
    original.id,
    {uri, width: 3000, height: 3000},
    PHOTO_EDIT,
  );
  await savePhotoEdit(fixture.database, edit);
  return edit;
}

async function listIds(): Promise<Set<string>> {
  return new Set((await fixture.listItems()).map(item => item.id));
}

describe('unattached files', () => {
  it('are removed when the form ends, unlike saved ones', async () => {
    const saved = await fixture.attachItem();
    await fixture.importItems(fixture.pickPhoto(), fixture.pickVideo());
    await fixture.service.removeUnattachedFiles();
    expect(fixture.device.files.listStoredPaths().sort()).toEqual(
      getAttachmentPaths(saved),
    );
  });

  it('are removed when the form ends during their import', async () => {
    await Promise.all([
      fixture.importItems(fixture.pickPhoto()),
      fixture.service.removeUnattachedFiles(),
    ]);
    expect(fixture.device.files.listStoredPaths()).toEqual([]);
  });

  it('are removed at the next start, except those of a stored draft', async () => {
    const [drafted] = await fixture.importItems(
      fixture.pickPhoto(),
      fixture.pickVideo(),
    );
    await saveDraft(fixture.database, 'session', {media: {added: [drafted]}});
    await fixture.restart();
    await waitForFilesOf(drafted);
  });

  it('are removed once their draft is deleted', async () => {
    await saveDraft(fixture.database, 'session', {
      added: await fixture.importItems(fixture.pickPhoto()),
    });
    await deleteDraft(fixture.database, 'session');
    await fixture.service.removeUnattachedFiles();
    expect(fixture.device.files.listStoredPaths()).toEqual([]);
  });
});

describe('saveMediaDraft', () => {
  it('stores an item once when it is called twice', async () => {
    const added = [await fixture.attachItem()];
    await saveMediaDraft(fixture.database, fixture.sessionId, {
      added,
      removedIds: [],
    });
    expect(await fixture.listItems()).toMatchObject([
      {...added[0], uploadState: 'queued'},
    ]);
  });

  it('deletes a removed original with an edit that the form never saw', async () => {
    const [kept, removed] = [
      await fixture.attachItem(),
      await fixture.attachItem(),
    ];
    await editPhoto(removed);
    await saveMediaDraft(fixture.database, fixture.sessionId, {
      added: [],
      removedIds: [removed.id],
    });
    expect(await listIds()).toEqual(new Set([kept.id]));
    await waitForFilesOf(kept);
  });
});

describe('photo edits', () => {
  it("leave the original's bytes unchanged", async () => {
    const original = await fixture.attachItem(
      fixture.pickPhoto('original bytes'),
    );
    await editPhoto(original);
    const bytes = await fixture.device.files.readBytes(
      await fixture.service.getFileUri(original, 'file'),
    );
    expect(Buffer.from(bytes).toString()).toBe('original bytes');
  });

  it('replace the earlier edit and its files', async () => {
    const original = await fixture.attachItem();
    await editPhoto(original);
    const secondEdit = await editPhoto(original);
    expect(await listIds()).toEqual(new Set([original.id, secondEdit.id]));
    await waitForFilesOf(original, secondEdit);
  });

  it('are deleted by restoring the original', async () => {
    const original = await fixture.attachItem();
    await editPhoto(original);
    await restoreOriginal(fixture.database, original.id);
    expect(await listIds()).toEqual(new Set([original.id]));
    await waitForFilesOf(original);
  });

  it('are refused when the original has been deleted', async () => {
    const original = await fixture.attachItem();
    await deleteMediaWithEdits(fixture.database, [original.id]);
    await expect(editPhoto(original)).rejects.toThrow(RecordNotFoundError);
  });
});

it('removes the files of a session that was deleted just before the app was killed', async () => {
  await fixture.attachItem();
  await fixture.service.dispose();
  await deleteSession(fixture.database, fixture.sessionId);
  expect(fixture.device.files.listStoredPaths()).toHaveLength(2);
  await fixture.restart();
  await waitForFilesOf();
});

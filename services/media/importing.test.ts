import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  selectVisibleMedia,
} from '../../models/media';
import {setUpMediaService} from '../../test/support/mediaFixture';
import type {PickedMedia} from '../device/types';

const fixture = setUpMediaService();

async function expectRefusal(item: PickedMedia, reason: string): Promise<void> {
  expect(await fixture.service.importPickedMedia([item], 1)).toEqual({
    attachments: [],
    refusals: [reason],
  });
  expect(fixture.device.files.listStoredPaths()).toEqual([]);
  expect(fixture.device.files.getTemporaryFileCount()).toBe(0);
}

it('stores a photo and its thumbnail by relative path, and nothing in the cache', async () => {
  const [{id, localPath, thumbnailPath}] = await fixture.importItems(
    fixture.pickPhoto(),
  );
  expect(localPath).toBe(`media/account/${id}.jpg`);
  expect(fixture.device.files.listStoredPaths().sort()).toEqual([
    localPath,
    thumbnailPath,
  ]);
  expect(fixture.device.files.getTemporaryFileCount()).toBe(0);
});

it('limits a photo to 4,096 px', async () => {
  const importPhoto = jest.spyOn(fixture.device.images, 'importPhoto');
  const photo = fixture.pickPhoto();
  await fixture.importItems(photo);
  expect(importPhoto).toHaveBeenNthCalledWith(1, photo.uri, 4096);
});

it('moves a video without reading it', async () => {
  const readBytes = jest.spyOn(fixture.device.files, 'readBytes');
  const [video] = await fixture.importItems(fixture.pickVideo());
  expect(fixture.device.files.listStoredPaths()).toEqual([
    `media/account/${video.id}.mov`,
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});

it('shows items in the order in which they were picked', async () => {
  const attachments = await fixture.importItems(
    ...Array.from({length: 8}, () => fixture.pickVideo()),
  );
  expect(selectVisibleMedia([...attachments].reverse())).toEqual(attachments);
});

it('accepts a recording that runs a few frames over 60 s', async () => {
  expect(
    await fixture.importItems(fixture.pickVideo({durationS: 60.07})),
  ).toHaveLength(1);
});

it('refuses a 61 s video', () =>
  expectRefusal(fixture.pickVideo({durationS: 61}), 'videoTooLong'));

it('refuses a container that the server would not accept', () =>
  expectRefusal(
    fixture.pickVideo({mimeType: 'video/webm'}),
    'unsupportedVideo',
  ));

it('refuses a video over 500 MB', () => {
  jest
    .spyOn(fixture.device.files, 'getSizeBytes')
    .mockResolvedValue(MAX_VIDEO_BYTES + 1);
  return expectRefusal(fixture.pickVideo(), 'videoTooLarge');
});

it('refuses a photo over 30 MB', () => {
  jest
    .spyOn(fixture.device.files, 'getSizeBytes')
    .mockResolvedValue(MAX_PHOTO_BYTES + 1);
  return expectRefusal(fixture.pickPhoto(), 'photoTooLarge');
});

it('reports a full disk as a failed import', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(fixture.device.files, 'moveToDocuments')
    .mockRejectedValue(new Error('ENOSPC'));
  return expectRefusal(fixture.pickPhoto(), 'importFailed');
});

it('counts only accepted items against maxCount', async () => {
  const items = [
    fixture.pickVideo({durationS: 90}),
    fixture.pickPhoto(),
    fixture.pickPhoto(),
  ];
  const {attachments, refusals} = await fixture.service.importPickedMedia(
    items,
    1,
  );
  expect(attachments).toHaveLength(1);
  expect(refusals).toEqual(['videoTooLong', 'tooMany']);
});

import type {Media} from '../../models/media';
import {insertPhotoRow} from '../../test/support/journal';
import {setUpMediaService} from '../../test/support/mediaFixture';
import {ApiError} from '../api/errors';
import {RecordNotFoundError} from '../database/errors';
import {deleteMediaWithEdits} from '../database/media';

const fixture = setUpMediaService();

function insertPulledPhoto(): Promise<Media> {
  return insertPhotoRow(fixture.database, fixture.sessionId, {localPath: null});
}

it('uses a local file without a request', async () => {
  const photo = await fixture.attachItem();
  expect(await fixture.service.getFileUri(photo, 'file')).toContain(
    photo.localPath,
  );
  expect(fixture.server.requests).toEqual([]);
});

it('downloads a thumbnail once, with the token, and not the full file', async () => {
  const photo = await insertPulledPhoto();
  await fixture.service.getFileUri(photo, 'thumbnail');
  await fixture.service.getFileUri(photo, 'thumbnail');
  expect(fixture.server.requests).toMatchObject([
    {route: `GET /media/${photo.id}/thumbnail`, authorization: 'Bearer token'},
  ]);
});

it('downloads a file again when it is missing from the device', async () => {
  const photo = await insertPhotoRow(fixture.database, fixture.sessionId);
  await fixture.service.getFileUri(photo, 'file');
  expect(fixture.device.files.listStoredPaths()).toEqual([
    `media/account/${photo.id}.jpg`,
  ]);
});

it('stores nothing from an error response', async () => {
  fixture.server.respond = () => ({status: 500});
  await expect(
    fixture.service.getFileUri(await insertPulledPhoto(), 'file'),
  ).rejects.toThrow(ApiError);
  expect(fixture.device.files.listStoredPaths()).toEqual([]);
});

it("stores nothing from a proxy's page with a success status", async () => {
  fixture.server.respond = () => ({headers: {'Content-Type': 'text/html'}});
  await expect(
    fixture.service.getFileUri(await insertPulledPhoto(), 'file'),
  ).rejects.toThrow(ApiError);
  expect(fixture.device.files.listStoredPaths()).toEqual([]);
});

it('leaves no file when the item is deleted during its download', async () => {
  const photo = await insertPulledPhoto();
  fixture.server.respond = async () => {
    await deleteMediaWithEdits(fixture.database, [photo.id]);
    return undefined;
  };
  await expect(fixture.service.getFileUri(photo, 'file')).rejects.toThrow(
    RecordNotFoundError,
  );
  expect(fixture.device.files.listStoredPaths()).toEqual([]);
});

// The app's media services against the real server.
import {readdirSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';
import type {PhotoEdit} from '../../models/media';
import {listGalleryItems} from '../../services/database/gallery';
import {savePhotoEdit} from '../../services/database/media';
import {TransferError} from '../../services/device/transferError';
import {createFakeCapabilities} from '../fakes/capabilities';
import {logSessionWithPhoto, ONE_PIXEL_PNG} from '../support/photos';
import {waitUntil} from '../support/realServer';
import {setUpTestApps} from '../support/testApp';
import type {TestApp} from '../support/testApp';
import {setUpSyncTests} from './syncFixture';

const PHOTO_EDIT: PhotoEdit = {
  crop: {x: 0.125, y: 0, w: 0.75, h: 1},
  rotation: 90,
  overlays: [
    {
      type: 'text',
      value: 'Glassy 🌊 "olé"',
      x: 0.5,
      y: 0.8,
      scale: 1.5,
      rotation: -4,
      color: '#FFFFFF',
    },
  ],
};

const fixture = setUpSyncTests();
const launchApp = setUpTestApps();

async function launchSignedInApp(): Promise<TestApp> {
  const app = await launchApp(fixture.server.config.apiUrl);
  await app.controller.signIn(fixture.account.email, fixture.account.password);
  app.getAccount().sync.start();
  await app.waitForSync('backedUp');
  return app;
}

it('stores one row and one file when the response to an upload is lost', async () => {
  const phone = await launchSignedInApp();
  const {upload} = phone.device.files;
  jest
    .spyOn(phone.device.files, 'upload')
    .mockImplementationOnce(async options => {
      await upload(options);
      throw new TransferError('network');
    });
  await logSessionWithPhoto(phone);
  await phone.waitForSync('needsAttention');

  phone.getAccount().sync.syncNow();
  await phone.waitForSync('backedUp');

  expect((await fixture.account.api.get('/media')).data.items).toHaveLength(1);
  const fileNames = readdirSync(
    path.join(
      fixture.server.config.environment.MEDIA_DIRECTORY,
      fixture.account.user.id,
    ),
  );
  expect(fileNames.map(name => path.extname(name)).sort()).toEqual([
    '.file',
    '.jpg',
  ]);
});

it('uploads a photo that was attached offline, after the cache is purged and the container moves', async () => {
  const phone = await launchSignedInApp();
  const {device} = phone;
  device.controls.setOnline(false);
  const photo = await logSessionWithPhoto(phone);
  await phone.controller.dispose();
  const {directory} = device.controls;
  rmSync(path.join(directory, 'cache'), {recursive: true});
  renameSync(directory, `${directory}-moved`);
  Object.assign(
    device,
    createFakeCapabilities({
      apiUrl: device.apiUrl,
      directory: `${directory}-moved`,
    }),
    {secureStorage: device.secureStorage},
  );

  await phone.restart();
  phone.getAccount().sync.start();
  await phone.waitForSync('backedUp');

  expect(await device.files.exists(photo.localPath!)).toBe(true);
  expect((await fixture.account.api.get('/media')).data.items).toMatchObject([
    {id: photo.id},
  ]);
});

it('delivers an edit to another device with its PhotoEdit and its original', async () => {
  const [phone, tablet] = [
    await launchSignedInApp(),
    await launchSignedInApp(),
  ];
  const original = await logSessionWithPhoto(phone);
  const {database, media} = phone.getAccount();
  const uri = phone.device.files.createTemporaryFile('edit.png', ONE_PIXEL_PNG);
  await savePhotoEdit(
    database,
    await media.importEditedPhoto(
      original.id,
      {uri, width: 1, height: 1},
      PHOTO_EDIT,
    ),
  );

  const listItems = async () =>
    (await listGalleryItems(tablet.getAccount().database)).items;
  await waitUntil('the edit on the tablet', async () =>
    (await listItems()).some(
      item => item.original !== null && item.media.photoEdit !== null,
    ),
  );

  expect(await listItems()).toMatchObject([
    {
      media: {photoEdit: PHOTO_EDIT, localPath: null},
      original: {id: original.id},
    },
  ]);
});

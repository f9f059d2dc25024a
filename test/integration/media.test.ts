// The app's media services against the real server.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {PhotoEdit} from '../../models/media';
import {listGalleryItems} from '../../services/database/gallery';
import {savePhotoEdit} from '../../services/database/media';
import {TransferError} from '../../services/device/transferError';
import {logSessionWithPhoto, ONE_PIXEL_PNG} from '../support/photos';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
  waitUntil,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import type {TestAccount} from '../support/testAccount';
import {setUpTestApps} from '../support/testApp';
import type {TestApp} from '../support/testApp';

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

const launchApp = setUpTestApps();
let server: RealServer;
let account: TestAccount;

async function launchSignedInApp(): Promise<TestApp> {
  const app = await launchApp(server.config.apiUrl);
  await app.controller.signIn(account.email, account.password);
  app.getAccount().sync.start();
  await app.waitForSync('backedUp');
  return app;
}

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);
afterAll(() => server.stop());

beforeEach(async () => {
  account = await authenticateAccount(server.config.apiUrl, 'signup');
});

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

  expect((await account.api.get('/media')).data.items).toHaveLength(1);
  const fileNames = readdirSync(
    path.join(server.config.environment.MEDIA_DIRECTORY, account.user.id),
  );
  expect(fileNames.map(name => path.extname(name)).sort()).toEqual([
    '.file',
    '.jpg',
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

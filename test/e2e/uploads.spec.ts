import {readFileSync} from 'node:fs';
import type {Locator, Page} from '@playwright/test';

import {expectRecordCount, postSession} from './apiSteps';
import {expect} from './harness';
import {
  attachFiles,
  getGalleryTiles,
  listDevicePaths,
  listServerFiles,
  postMedia,
  readDeviceFile,
  test,
} from './mediaSteps';
import {getButton, openTab} from './pageSteps';
import {
  deleteOpenSession,
  fillMinimalSession,
  getSessionCards,
  saveSession,
} from './sessionSteps';

const UPLOAD_ROUTE = '**/api/media';

async function logSessionWith(page: Page, filePaths: string[]): Promise<void> {
  await fillMinimalSession(page);
  await attachFiles(page, filePaths);
  await saveSession(page);
  await getButton(page, 'Back').click();
}

async function expectPictureWidth(
  container: Locator,
  width: number,
): Promise<void> {
  await expect(container.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    width,
  );
}

test('deleting a session removes its 2 photos from Journal, Gallery, the phone and the server (acceptance check 12)', async ({
  page,
  surfer,
  stack,
  getSample,
}) => {
  await logSessionWith(page, [getSample('photo.jpg'), getSample('photo.jpg')]);
  await expectPictureWidth(getSessionCards(page), 1024);
  await openTab(page, 'Gallery');
  await expect(getGalleryTiles(page)).toHaveCount(2);
  await expectRecordCount(surfer, '/media', 2);
  expect(listServerFiles(stack, surfer)).toHaveLength(4);

  await openTab(page, 'Journal');
  await getSessionCards(page).click();
  await deleteOpenSession(page);

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await openTab(page, 'Gallery');
  await expect(
    page.getByText('Photos from your sessions appear here.'),
  ).toBeVisible();
  await expect.poll(() => listDevicePaths(page)).toEqual([]);
  await expect.poll(() => listServerFiles(stack, surfer)).toEqual([]);
});

test('a refused upload keeps its picture and shows Retry, which uploads it', async ({
  page,
  surfer,
  getSample,
}) => {
  await page.route(UPLOAD_ROUTE, route => route.fulfill({status: 413}));
  await logSessionWith(page, [getSample('photo.jpg')]);
  await openTab(page, 'Gallery');
  await expect(getButton(page, 'Retry upload')).toBeVisible();
  await expectPictureWidth(getGalleryTiles(page), 1024);

  await page.unroute(UPLOAD_ROUTE);
  await getButton(page, 'Retry upload').click();

  await expectRecordCount(surfer, '/media', 1);
  await expect(getButton(page, 'Retry upload')).toBeHidden();
});

test('journal text syncs while an upload is stuck', async ({
  page,
  surfer,
  getSample,
}) => {
  await page.route(UPLOAD_ROUTE, () => {});
  await logSessionWith(page, [getSample('video.mp4')]);
  await expect(page.getByRole('img', {name: /^Uploading/})).toBeVisible();

  await fillMinimalSession(page);
  await saveSession(page);

  await expectRecordCount(surfer, '/sessions', 2);
});

// A restart gives every stored file a new URI, as a moved app container does.
test('media attached offline is shown after a restart, and uploads on reconnect', async ({
  page,
  device,
  surfer,
  getSample,
}) => {
  await device.setOnline(false);
  await logSessionWith(page, [getSample('photo.jpg'), getSample('video.mp4')]);
  await device.launchApp();
  await openTab(page, 'Gallery');
  await expectPictureWidth(getGalleryTiles(page).first(), 1024);

  await device.setOnline(true);

  await expectRecordCount(surfer, '/media', 2);
  await expectPictureWidth(getGalleryTiles(page).last(), 640);
  await expect(page.getByRole('img', {name: /upload/i})).toHaveCount(0);
});

test.describe('on another device', () => {
  let mediaId: string;

  test.beforeEach(async ({account, getSample}) => {
    const sessionId = await postSession(account, {
      startAt: '2026-03-07T15:00:00Z',
    });
    mediaId = await postMedia(account, getSample('photo.jpg'), {sessionId});
  });

  test('the thumbnail loads first, and the full file when it is opened', async ({
    page,
    device,
    account,
    getSample,
  }) => {
    await device.launchAppAs(account);
    await openTab(page, 'Gallery');
    await expectPictureWidth(getGalleryTiles(page), 1024);
    const directory = `media/${account.user.id}`;
    expect(await listDevicePaths(page)).toEqual([
      `${directory}/${mediaId}.thumbnail.jpg`,
    ]);

    await getGalleryTiles(page).click();

    await expectPictureWidth(
      page.getByRole('img', {name: 'Photo 1 of 1'}),
      1600,
    );
    const storedFile = await readDeviceFile(
      page,
      `${directory}/${mediaId}.jpg`,
    );
    expect(storedFile.equals(readFileSync(getSample('photo.jpg')))).toBe(true);
  });

  test('offline, the viewer shows the thumbnail and loads the full file on reconnect', async ({
    page,
    device,
    account,
  }) => {
    await device.launchAppAs(account);
    await openTab(page, 'Gallery');
    await expectPictureWidth(getGalleryTiles(page), 1024);
    await device.setOnline(false);
    await getGalleryTiles(page).click();
    const picture = page.getByRole('img', {name: 'Photo 1 of 1'});
    await expect(
      page.getByText('The full version isn’t on this phone yet.'),
    ).toBeVisible();
    await expectPictureWidth(picture, 1024);

    await device.setOnline(true);

    await expectPictureWidth(picture, 1600);
  });

  test('a delete removes the downloaded files', async ({
    page,
    device,
    account,
  }) => {
    await device.launchAppAs(account);
    await expect.poll(() => listDevicePaths(page)).toHaveLength(1);
    await account.api.delete(`/media/${mediaId}`);
    await expect.poll(() => listDevicePaths(page)).toEqual([]);
  });
});

import {writeFileSync} from 'node:fs';
import type {Page} from '@playwright/test';

import {postSession} from './apiSteps';
import {expect} from './harness';
import {
  attachFiles,
  downloadServerFile,
  getGalleryTiles,
  listDevicePaths,
  listServerFiles,
  postMedia,
  readDeviceFile,
  test,
} from './mediaSteps';
import {getButton, openTab} from './pageSteps';
import {
  fillMinimalSession,
  getSessionCards,
  openLogSession,
  saveSession,
} from './sessionSteps';

const JPEG_SIGNATURE = 'ffd8ff';

async function readOnlyPhoto(page: Page): Promise<Buffer> {
  const paths = (await listDevicePaths(page)).filter(
    path => !path.includes('thumbnail'),
  );
  expect(paths).toHaveLength(1);
  return readDeviceFile(page, paths[0]);
}

/** Decodes `jpeg`, and names the stronger of red and blue near its top and its bottom. */
function inspectPhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(async base64 => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(1, 4).getContext('2d')!;
    context.drawImage(bitmap, 0, 0, 1, 4);
    const [top, bottom] = [0, 3].map(y => {
      const [red, , blue] = context.getImageData(0, y, 1, 1).data;
      return red > blue ? 'red' : 'blue';
    });
    return {width: bitmap.width, height: bitmap.height, top, bottom};
  }, jpeg.toString('base64'));
}

test('a rotated photo with GPS tags is stored upright without them, here and on the server', async ({
  page,
  surfer,
  stack,
  getSample,
}) => {
  await fillMinimalSession(page);
  await attachFiles(page, [getSample('camera.jpg')]);
  await saveSession(page);

  const photo = await readOnlyPhoto(page);
  expect(await inspectPhoto(page, photo)).toEqual({
    width: 3000,
    height: 4000,
    top: 'red',
    bottom: 'blue',
  });
  expect(photo.includes('Exif\0\0')).toBe(false);
  await expect
    .poll(async () => (await surfer.api.get('/media')).data.items)
    .toHaveLength(1);
  const [{id}] = (await surfer.api.get('/media')).data.items;
  expect((await downloadServerFile(surfer, id)).equals(photo)).toBe(true);
  expect(listServerFiles(stack, surfer)).toHaveLength(2);
});

test.describe('in the form', () => {
  test.beforeEach(async ({device, account}) => {
    await device.launchAppAs(account);
    await fillMinimalSession(device.page);
  });

  test('a photo in another format becomes a JPEG', async ({
    page,
    getSample,
  }) => {
    await attachFiles(page, [getSample('photo.webp')]);
    expect((await readOnlyPhoto(page)).toString('hex', 0, 3)).toBe(
      JPEG_SIGNATURE,
    );
  });

  test('a 61 s video and a damaged photo are each refused with a reason, and the rest is kept', async ({
    page,
    getSample,
  }, testInfo) => {
    const damagedPath = testInfo.outputPath('damaged.jpg');
    writeFileSync(damagedPath, 'not a photo');
    await attachFiles(page, [
      getSample('long.mp4'),
      damagedPath,
      getSample('video.mp4'),
    ]);

    await expect(
      page.getByRole('alert').filter({hasText: 'longer than 60 seconds'}),
    ).toBeVisible();
    await expect(
      page.getByRole('alert').filter({hasText: 'couldn’t be added'}),
    ).toBeVisible();
    await expect(getButton(page, 'Video 1 of 1')).toContainText('0:24');
    expect(await listDevicePaths(page)).toHaveLength(1);
  });

  test('the 21st item is refused', async ({page, getSample}) => {
    await attachFiles(page, Array(21).fill(getSample('photo.webp')));
    await expect(page.getByRole('alert')).toContainText(
      'up to 20 photos and videos, so 1 wasn’t added',
    );
    await getButton(page, /^Add photos or videos 20 of 20/).click();
    await expect(page.getByRole('alert')).toContainText(
      'Remove one to add another',
    );
  });

  test('a photo can be taken with the camera', async ({page, getSample}) => {
    await attachFiles(page, [getSample('photo.jpg')], 'Take a photo');
    await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  });

  test('a denied camera is explained, with a link to system settings', async ({
    page,
  }) => {
    await page.evaluate(() => window.deviceControls.setPromptAnswer('denied'));
    await getButton(page, 'Add photos or videos').click();
    await getButton(page, 'Record a video').click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await getButton(page, 'Open settings').click();
    expect(
      await page.evaluate(() => window.deviceControls.getSettingsOpenCount()),
    ).toBe(1);
  });

  test('discarding leaves no file behind', async ({page, getSample}) => {
    await attachFiles(page, [getSample('photo.jpg'), getSample('video.mp4')]);
    expect(await listDevicePaths(page)).toHaveLength(3);
    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();

    await expect.poll(() => listDevicePaths(page)).toEqual([]);
    expect(
      await page.evaluate(() => window.deviceControls.getTemporaryFileCount()),
    ).toBe(0);
  });

  test('a removed item is not saved and leaves no file', async ({
    page,
    getSample,
  }) => {
    await attachFiles(page, [getSample('photo.jpg'), getSample('video.mp4')]);
    await getButton(page, 'Remove Photo 1 of 2').click();
    await saveSession(page);

    await expect(getButton(page, 'Video 1 of 1')).toBeVisible();
    await expect
      .poll(async () =>
        (await listDevicePaths(page)).filter(
          path => path.endsWith('.jpg') && !path.includes('thumbnail'),
        ),
      )
      .toEqual([]);
  });

  test('attached photos survive the app being killed', async ({
    page,
    device,
    getSample,
  }) => {
    await attachFiles(page, [getSample('photo.jpg')]);
    const photo = await readOnlyPhoto(page);
    await device.launchApp();
    await openLogSession(page);
    await saveSession(page);

    await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
    expect((await readOnlyPhoto(page)).equals(photo)).toBe(true);
  });
});

test('removing a stored item takes effect only on Save', async ({
  page,
  device,
  account,
  stack,
  getSample,
}) => {
  const sessionId = await postSession(account, {
    startAt: '2026-03-07T15:00:00Z',
  });
  await postMedia(account, getSample('photo.jpg'), {sessionId});
  await device.launchAppAs(account);
  await getSessionCards(page).click();

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove Photo 1 of 1').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove Photo 1 of 1').click();
  await saveSession(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Gallery');
  await expect(getGalleryTiles(page)).toHaveCount(0);
  await expect.poll(() => listServerFiles(stack, account)).toEqual([]);
});

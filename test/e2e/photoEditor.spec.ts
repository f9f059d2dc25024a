import type {Locator, Page} from '@playwright/test';

import type {MediaRecord} from '../../models/media';
import {postSession} from './apiSteps';
import {expect, type TestAccount} from './harness';
import {
  decodeImage,
  findColorBounds,
  getColorName,
  hasMetadata,
} from './imageSteps';
import {
  attachFiles,
  downloadServerFile,
  getGalleryTiles,
  listDevicePaths,
  postMedia,
  readDeviceFile,
  test,
} from './mediaSteps';
import {getButton, openTab} from './pageSteps';
import {fillMinimalSession, saveSession} from './sessionSteps';

const SUN_STICKER = 'Sticker: Glassoff sun';

async function dragBy(locator: Locator, x: number, y: number): Promise<void> {
  const {mouse} = locator.page();
  const box = (await locator.boundingBox())!;
  const start = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, {steps: 20});
  await mouse.up();
}

async function addSunSticker(page: Page): Promise<void> {
  await getButton(page, 'Sticker').click();
  await getButton(page, 'Glassoff sun').click();
  await expect(getButton(page, 'Glassoff sun')).toBeHidden();
}

/** Waits until the server has exactly one edit, other than `previousId`. */
async function waitForEdit(
  account: TestAccount,
  previousId?: string,
): Promise<MediaRecord> {
  let edits: MediaRecord[] = [];
  await expect(async () => {
    const items: MediaRecord[] = (await account.api.get('/media')).data.items;
    edits = items.filter(item => item.editedFromId !== null);
    expect(edits).toHaveLength(1);
    expect(edits[0].id).not.toBe(previousId);
  }).toPass();
  return edits[0];
}

test('a cropped and rotated photo with a sticker and text is in the Gallery, and its original is kept (acceptance check 6)', async ({
  page,
  surfer,
  getSample,
}) => {
  await fillMinimalSession(page);
  await attachFiles(page, [getSample('camera.jpg')]);
  const originalPath = (await listDevicePaths(page)).find(
    path => !path.includes('thumbnail'),
  )!;
  const original = await readDeviceFile(page, originalPath);
  await getButton(page, 'Photo 1 of 1').click();
  await getButton(page, 'Edit photo').click();

  // The top 3000 of 4000 rows: two thirds red above one third blue.
  await getButton(page, '1:1').click();
  await dragBy(page.getByTestId('crop-frame'), 0, -200);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Original')).toBeVisible();
  await getButton(page, 'Rotate').click();
  await addSunSticker(page);
  await getButton(page, 'Text').click();
  await page.getByRole('textbox', {name: 'Your text'}).fill('Dawn patrol');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', {name: 'Mint'}).click();
  await getButton(page, 'Save').click();
  await saveSession(page);

  const edit = await waitForEdit(surfer);
  const file = await downloadServerFile(surfer, edit.id);
  const image = await decodeImage(page, file);
  expect([image.width, image.height]).toEqual([2048, 2048]);
  expect(getColorName(image, 0.31, 0.05)).toBe('blue');
  expect(getColorName(image, 0.35, 0.95)).toBe('red');
  expect(findColorBounds(image, 'yellow')).toEqual({
    x: expect.closeTo(0.5, 2),
    y: expect.closeTo(0.4, 2),
    width: expect.closeTo(0.29, 1),
    height: expect.closeTo(0.29, 1),
  });
  expect(findColorBounds(image, 'mint')).toEqual({
    x: expect.closeTo(0.5, 1),
    y: expect.closeTo(0.68, 1),
    width: expect.closeTo(0.65, 1),
    height: expect.closeTo(0.1, 1),
  });
  expect(hasMetadata(file)).toBe(false);
  expect(edit.photoEdit).toMatchObject({
    crop: {x: 0, y: 0, w: 1, h: 0.75},
    rotation: 90,
    overlays: [{value: 'glassoff'}, {value: 'Dawn patrol'}],
  });
  expect(original.equals(await readDeviceFile(page, originalPath))).toBe(true);
  expect(
    original.equals(await downloadServerFile(surfer, edit.editedFromId!)),
  ).toBe(true);

  await getButton(page, 'Back').click();
  await openTab(page, 'Gallery');
  await expect(getGalleryTiles(page)).toHaveCount(1);
  await expect(async () => {
    const tile = await decodeImage(
      page,
      await getGalleryTiles(page).screenshot(),
    );
    expect(findColorBounds(tile, 'yellow').y).toBeCloseTo(0.4, 1);
  }).toPass();
});

test('a dragged and resized sticker keeps its position on the picture when the edit is reopened, cropped and rotated', async ({
  account,
  device,
  page,
  getSample,
}) => {
  const sessionId = await postSession(account, {
    startAt: '2026-07-01T14:00:00Z',
  });
  await postMedia(account, getSample('photo.jpg'), {sessionId});
  await device.launchAppAs(account);
  await openTab(page, 'Gallery');
  await getGalleryTiles(page).click();
  await getButton(page, 'Edit').click();
  await addSunSticker(page);
  await dragBy(getButton(page, SUN_STICKER), -78, 0);
  await dragBy(page.getByTestId('resize-handle'), -20, -20);
  await getButton(page, 'Save').click();
  const firstEdit = await waitForEdit(account);
  const firstImage = await decodeImage(
    page,
    await downloadServerFile(account, firstEdit.id),
  );
  const before = findColorBounds(firstImage, 'yellow');
  expect([firstImage.width, firstImage.height]).toEqual([1600, 1200]);
  expect(before.x).toBeCloseTo(0.3, 1);
  expect(before.height).toBeCloseTo(0.19, 1);

  await getButton(page, 'Edit').click();
  await getButton(page, '1:1').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Original')).toBeVisible();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Save').click();

  const secondEdit = await waitForEdit(account, firstEdit.id);
  const secondImage = await decodeImage(
    page,
    await downloadServerFile(account, secondEdit.id),
  );
  const after = findColorBounds(secondImage, 'yellow');
  expect([secondImage.width, secondImage.height]).toEqual([1200, 1200]);
  // The centered square starts 200 pixels from the left.
  expect(Math.abs(after.y * 1200 - (before.x * 1600 - 200))).toBeLessThan(12);
  expect(after.x).toBeCloseTo(1 - before.y, 2);
});

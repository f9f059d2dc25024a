import {readFileSync} from 'node:fs';
import type {Locator, Page} from '@playwright/test';

import {postSession, ULUWATU_DAWN} from './apiSteps';
import {expect} from './harness';
import {
  downloadServerFile,
  getGalleryTiles,
  listServerFiles,
  postMedia,
  test,
} from './mediaSteps';
import {expectText, getButton, openTab} from './pageSteps';
import {getSessionCards} from './sessionSteps';

const MARCH_SESSION = {startAt: '2026-03-07T15:00:00Z'};
const CENTER = {x: 195, y: 400};

type Point = typeof CENTER;

/** Moves one finger for each pair of `from` and `to`, all at once. */
async function dragTouches(
  page: Page,
  from: Point[],
  to: Point[],
): Promise<void> {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = from.map(({x, y}, id) => ({
      id,
      x: x + ((to[id].x - x) * step) / stepCount,
      y: y + ((to[id].y - y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

function swipeLeft(page: Page, y = CENTER.y): Promise<void> {
  return dragTouches(page, [{x: 360, y}], [{x: 30, y}]);
}

async function getWidth(picture: Locator): Promise<number> {
  return (await picture.boundingBox())?.width ?? 0;
}

test('Gallery orders by session time, under the month at the spot', async ({
  page,
  device,
  account,
  getSample,
}) => {
  await postMedia(account, getSample('video.mp4'), {
    sessionId: await postSession(account, ULUWATU_DAWN),
  });
  await postMedia(account, getSample('photo.jpg'), {
    sessionId: await postSession(account, MARCH_SESSION),
  });
  await device.launchAppAs(account);
  await openTab(page, 'Gallery');

  await expect(page.getByRole('heading', {name: /2026$/})).toHaveText([
    'July 2026',
    'March 2026',
  ]);
  await expect(getGalleryTiles(page).first()).toHaveAccessibleName(
    'Video, Uluwatu · Jul 1, 2026 · 0:24',
  );
  await expect(getGalleryTiles(page).first()).toHaveText('0:24');
});

test.describe('with two photos and a video', () => {
  test.beforeEach(async ({device, account, getSample}) => {
    const sessionId = await postSession(account, MARCH_SESSION);
    for (const name of ['photo.jpg', 'photo.jpg', 'video.mp4'] as const) {
      await postMedia(account, getSample(name), {sessionId});
    }
    await device.launchAppAs(account);
  });

  async function openViewer(page: Page, index: number): Promise<Locator> {
    await openTab(page, 'Gallery');
    await getGalleryTiles(page).nth(index).click();
    const picture = page.getByRole('img', {name: `Photo ${index + 1} of 3`});
    await expect(picture).toBeInViewport({ratio: 0.99});
    return picture;
  }

  test('the carousel swipes, and opens the viewer on the same item', async ({
    page,
  }) => {
    await getSessionCards(page).click();
    await expect(getButton(page, 'Photo 1 of 3')).toBeInViewport();
    await swipeLeft(page, 200);
    await expectText(page, '2 / 3');
    await getButton(page, 'Photo 2 of 3').click();
    await expect(page.getByRole('img', {name: 'Photo 2 of 3'})).toBeInViewport({
      ratio: 0.99,
    });
  });

  test('a swipe in the viewer reaches the video, which plays', async ({
    page,
  }) => {
    await openViewer(page, 1);
    await swipeLeft(page);
    await expectText(page, '3 / 3');
    const video = page.locator('video');
    await expect
      .poll(() =>
        video.evaluate((element: HTMLVideoElement) => element.currentTime),
      )
      .toBeGreaterThan(0);
  });

  test('the viewer keeps its item when the screen is rotated', async ({
    page,
  }) => {
    await openViewer(page, 1);
    await swipeLeft(page);
    await expectText(page, '3 / 3');

    await page.setViewportSize({width: 844, height: 390});

    await expect
      .poll(() => page.locator('video').boundingBox())
      .toMatchObject({x: 0, width: 844});
    await expectText(page, '3 / 3');
  });

  test('a pinch zooms in, and the button zooms out again', async ({page}) => {
    const picture = await openViewer(page, 0);
    const {x, y} = CENTER;
    await dragTouches(
      page,
      [
        {x, y: y - 30},
        {x, y: y + 30},
      ],
      [
        {x, y: y - 150},
        {x, y: y + 150},
      ],
    );
    await expect.poll(() => getWidth(picture)).toBeGreaterThan(700);

    await getButton(page, 'Zoom out').click();
    await expect.poll(() => getWidth(picture)).toBe(390);
  });

  test('the zoom button stands in for a pinch', async ({page}) => {
    const picture = await openViewer(page, 0);
    await getButton(page, 'Zoom in').click();
    await expect.poll(() => getWidth(picture)).toBe(975);
  });

  test('a drag down closes the viewer', async ({page}) => {
    await openViewer(page, 0);
    await dragTouches(page, [CENTER], [{x: CENTER.x, y: CENTER.y + 220}]);
    await expect(getGalleryTiles(page)).toHaveCount(3);
  });

  test('the viewer links to the session', async ({page}) => {
    await openViewer(page, 0);
    await getButton(page, /^Open session: Steamer Lane/).click();
    await expect(getButton(page, 'Share')).toBeVisible();
  });

  test('the viewer stays on its item when an earlier one is deleted elsewhere', async ({
    page,
    account,
  }) => {
    await openViewer(page, 1);
    const oldest = (await account.api.get('/media')).data.items.at(-1);
    await account.api.delete(`/media/${oldest.id}`);
    await expect(page.getByRole('img', {name: 'Photo 1 of 2'})).toBeInViewport({
      ratio: 0.99,
    });
    await expectText(page, '1 / 2');
  });

  test('deleting in the viewer moves on to the next item', async ({
    page,
    account,
    stack,
  }) => {
    await openViewer(page, 0);
    await getButton(page, 'Delete').click();
    await page
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByRole('img', {name: 'Photo 1 of 2'})).toBeInViewport({
      ratio: 0.99,
    });
    await expect.poll(() => listServerFiles(stack, account)).toHaveLength(4);
  });
});

test.describe('with an edited photo', () => {
  let originalId: string;

  test.beforeEach(async ({page, device, account, getSample}) => {
    const sessionId = await postSession(account, MARCH_SESSION);
    originalId = await postMedia(account, getSample('photo.jpg'), {sessionId});
    await postMedia(account, getSample('photo.webp'), {
      sessionId,
      editedFromId: originalId,
    });
    await device.launchAppAs(account);
    await openTab(page, 'Gallery');
    await expect(getGalleryTiles(page).locator('img')).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await getGalleryTiles(page).click();
  });

  test('the original can be viewed and restored, unchanged', async ({
    page,
    account,
    stack,
    getSample,
  }) => {
    await getButton(page, 'View original').click();
    await expect(
      page.getByRole('img', {name: 'Photo 1 of 1'}).locator('img').last(),
    ).toHaveJSProperty('naturalWidth', 1600);
    await getButton(page, 'Restore original').click();
    await page
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Restore original'})
      .click();
    await getButton(page, 'Close').click();

    await expect(getGalleryTiles(page).locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
    await expect.poll(() => listServerFiles(stack, account)).toHaveLength(2);
    const original = await downloadServerFile(account, originalId);
    expect(original.equals(readFileSync(getSample('photo.jpg')))).toBe(true);
  });

  test('deleting it also deletes the original, and closes the empty viewer', async ({
    page,
    account,
    stack,
  }) => {
    await getButton(page, 'Delete').click();
    await page
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(
      page.getByText('Photos from your sessions appear here.'),
    ).toBeVisible();
    await expect.poll(() => listServerFiles(stack, account)).toEqual([]);
  });
});

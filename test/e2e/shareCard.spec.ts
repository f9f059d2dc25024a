import type {Locator, Page} from '@playwright/test';

import {postSession, postSpot, ULUWATU_DAWN} from './apiSteps';
import {expect} from './harness';
import {
  decodeImage,
  getColorName,
  getDifferenceFraction,
  hasMetadata,
  type DecodedImage,
} from './imageSteps';
import {postMedia, test} from './mediaSteps';
import {exportFile, getButton} from './pageSteps';
import {getSessionCards} from './sessionSteps';

/** The preview's rounded corners and the antialiasing of its smaller text. */
const MAX_PREVIEW_DIFFERENCE = 0.01;

function getPreview(page: Page): Locator {
  return page.getByRole('img', {name: /^Card preview/});
}

/** A locator's screenshot rounds outward, and would include the screen around the card. */
async function capturePreview(page: Page): Promise<DecodedImage> {
  const box = (await getPreview(page).boundingBox())!;
  const [x, y, width, height] = [box.x, box.y, box.width, box.height].map(
    Math.round,
  );
  return decodeImage(
    page,
    await page.screenshot({clip: {x, y, width, height}}),
  );
}

async function openShareCard(page: Page): Promise<void> {
  await getSessionCards(page).click();
  await getButton(page, 'Share').click();
  await expect(getPreview(page)).toBeVisible();
}

for (const deviceScaleFactor of [2, 2.75, 3]) {
  test.describe(`at the pixel ratio ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

    test('a story is shared as its preview, 1080×1920, once the photo has loaded (acceptance check 9)', async ({
      account,
      device,
      page,
      getSample,
    }) => {
      const sessionId = await postSession(account, {
        ...ULUWATU_DAWN,
        waveHeightFt: 6,
      });
      await postMedia(account, getSample('photo.jpg'), {sessionId});
      let allowDownload = (): void => {};
      const downloadAllowed = new Promise<void>(resolve => {
        allowDownload = resolve;
      });
      await page.route('**/api/media/*/file', async route => {
        await downloadAllowed;
        await route.continue();
      });
      await device.launchAppAs(account);
      await openShareCard(page);
      await page.getByRole('radio', {name: 'Story'}).click();
      await expect(getButton(page, 'Share')).toBeDisabled();

      allowDownload();
      const file = (await exportFile(page, 'Share')).content;

      const card = await decodeImage(page, file);
      const preview = await capturePreview(page);
      expect([card.width, card.height]).toEqual([1080, 1920]);
      expect(getColorName(card, 0.25, 0.3)).toBe('red');
      expect(getColorName(card, 0.75, 0.3)).toBe('blue');
      expect(getDifferenceFraction(card, preview)).toBeLessThan(
        MAX_PREVIEW_DIFFERENCE,
      );
      expect(hasMetadata(file)).toBe(false);
      expect(
        await page.evaluate(() =>
          window.deviceControls.sharedFiles.map(({mimeType}) => mimeType),
        ),
      ).toEqual(['image/jpeg']);
    });
  });
}

test('a card from Uluwatu shows its local time on a phone in Los Angeles', async ({
  account,
  device,
  page,
}) => {
  await postSession(account, ULUWATU_DAWN);
  await device.launchAppAs(account);

  await openShareCard(page);

  await expect(getPreview(page)).toContainText(
    /UluwatuWednesday, July 1, 2026 · 6:30\sam/,
  );
});

test('a custom spot is secret in the saved square until the switch is turned off', async ({
  account,
  device,
  page,
}) => {
  const name = 'The left behind the old lighthouse past the second farm gate';
  const spotId = await postSpot(account, name);
  await postSession(account, {spotId, startAt: '2026-07-01T14:00:00Z'});
  await device.launchAppAs(account);
  await openShareCard(page);
  await page.getByRole('radio', {name: 'Square'}).click();
  await expect(getPreview(page)).toContainText('Secret spot');
  await expect(getPreview(page)).not.toContainText('lighthouse');
  const secretPreview = await capturePreview(page);

  const secretCard = await decodeImage(
    page,
    (await exportFile(page, 'Save image')).content,
  );
  await page.getByRole('switch', {name: 'Keep the spot secret'}).click();
  await expect(getPreview(page)).toContainText(name);
  const namedCard = await decodeImage(
    page,
    (await exportFile(page, 'Save image')).content,
  );

  expect([secretCard.width, secretCard.height]).toEqual([1080, 1080]);
  expect(getDifferenceFraction(secretCard, secretPreview)).toBeLessThan(
    MAX_PREVIEW_DIFFERENCE,
  );
  expect(getDifferenceFraction(namedCard, secretPreview)).toBeGreaterThan(
    MAX_PREVIEW_DIFFERENCE,
  );
});

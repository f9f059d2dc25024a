import type {Page} from '@playwright/test';

import {postSession} from './apiSteps';
import {expect, test} from './harness';
import {
  expectText,
  getButton,
  getVisibleText,
  openSettingsRow,
  openTab,
} from './pageSteps';

const BLACK = 'rgb(0, 0, 0)';

/** Returns the nearest opaque background behind a heading. */
function getBackgroundColor(page: Page, title: string): Promise<string> {
  return page.getByRole('heading', {name: title}).evaluate(heading => {
    let element: Element = heading;
    while (!getComputedStyle(element).backgroundColor.startsWith('rgb(')) {
      element = element.parentElement!;
    }
    return getComputedStyle(element).backgroundColor;
  });
}

async function choosePreference(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('radio', {name, exact: true}).click();
}

test('the black theme applies at once and after a restart (acceptance check 11)', async ({
  page,
  device,
  surfer,
}) => {
  await device.setOnline(false);

  await choosePreference(page, 'Black');
  await expect.poll(() => getBackgroundColor(page, 'Settings')).toBe(BLACK);
  // The restart follows the stored choice at once, so it must already be queued for the server.
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"oled"')),
  );
  await device.launchApp();

  expect(await getBackgroundColor(page, 'Journal')).toBe(BLACK);
  await openTab(page, 'Settings');
  await openSettingsRow(page, 'Boards');
  expect(await getBackgroundColor(page, 'No boards yet')).toBe(BLACK);
  await device.setOnline(true);
  await expect
    .poll(async () => (await surfer.api.get('/account')).data.themeId)
    .toBe('oled');
});

test('meters and mph apply on every screen that shows a session', async ({
  page,
  device,
  account,
}) => {
  const startAt = new Date().toISOString();
  await postSession(account, {
    startAt,
    waveHeightFt: 10,
    manualSwellFt: 5,
    manualTideFt: 2,
    manualWindKn: 20,
  });
  await device.launchAppAs(account);

  await choosePreference(page, 'm');
  await choosePreference(page, 'mph');

  const card = page.getByRole('button', {name: 'Steamer Lane'});
  for (const tabName of ['Calendar', 'Journal']) {
    await openTab(page, tabName);
    await expect(card).toContainText(/3\sm.*1\.5\sm.*23\smph/);
  }
  await card.click();
  await expectText(page, /^0\.6\sm$/);
  for (const nextAction of ['Share', 'Close', 'Edit']) {
    await getButton(page, nextAction).click();
    await expect(getVisibleText(page, /23\smph/).first()).toBeVisible();
    await expect(getVisibleText(page, /\b(ft|kn)\b/)).toHaveCount(0);
  }
});

test('About credits the tide data and shows the font license', async ({
  page,
  device,
  account,
}) => {
  await device.launchAppAs(account);
  await openSettingsRow(page, 'About');
  await expectText(page, /TICON-4.*CC BY 4\.0/);

  await getButton(page, 'Licenses').click();
  await page.getByRole('button', {name: 'Fraunces'}).click();

  await expectText(page, /SIL Open Font License/);
});

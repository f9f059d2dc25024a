import type {Locator, Page} from '@playwright/test';

import {postSession, ULUWATU_DAWN} from './apiSteps';
import {expect, test} from './harness';
import {getButton, openTab, setDeviceTime} from './pageSteps';
import {
  chooseSpot,
  chooseStars,
  getSessionCards,
  saveSession,
} from './sessionSteps';

function getDay(page: Page, monthAndDay: string): Locator {
  return getButton(page, new RegExp(`day, ${monthAndDay}, 2026`));
}

function getMonthButton(page: Page): Locator {
  return getButton(page, /Jump to a month$/);
}

async function swipeHorizontally(
  page: Page,
  fromX: number,
  toX: number,
): Promise<void> {
  await page.mouse.move(fromX, 300);
  await page.mouse.down();
  await page.mouse.move(toX, 300, {steps: 8});
  await page.mouse.up();
}

test.beforeEach(({page}) => setDeviceTime(page, '2026-07-20T12:00:00Z'));

test.describe('an empty journal', () => {
  test.beforeEach(async ({account, device, page}) => {
    await device.launchAppAs(account);
    await openTab(page, 'Calendar');
  });

  test('changes the month on a swipe in either direction', async ({page}) => {
    await swipeHorizontally(page, 300, 80);
    await expect(getMonthButton(page)).toHaveText('August 2026');

    await swipeHorizontally(page, 80, 300);
    await expect(getMonthButton(page)).toHaveText('July 2026');
  });

  test('jumps to a month of another year and returns to today', async ({
    page,
  }) => {
    await getMonthButton(page).click();
    await getButton(page, 'Previous year').click();
    await getButton(page, /^March 2025/).click();
    await expect(getMonthButton(page)).toHaveText('March 2025');

    await getButton(page, 'Today').click();
    await expect(getDay(page, 'July 20')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });

  test('logs a session on an empty past day', async ({page}) => {
    await getDay(page, 'July 9').click();
    await getButton(page, 'Log a session on this day').click();
    await chooseSpot(page, 'Steamer Lane');
    await chooseStars(page, 3);
    await saveSession(page);
    await getButton(page, 'Back').click();

    await expect(getDay(page, 'July 9').getByTestId('session-dot')).toHaveCount(
      1,
    );
    await expect(getSessionCards(page)).toHaveCount(1);
  });

  test('does not offer to log on a future day', async ({page}) => {
    await getDay(page, 'July 25').click();

    await expect(page.getByText('Still on the horizon')).toBeVisible();
    await expect(getButton(page, 'Log a session on this day')).toBeHidden();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Jakarta']) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({timezoneId});

    test("marks the 3rd and the 17th, and lists the 17th's sessions (acceptance check 7)", async ({
      account,
      device,
      page,
    }) => {
      await postSession(account, {startAt: '2026-07-03T07:00:00-07:00'});
      await postSession(account, {
        startAt: '2026-07-17T19:30:00-07:00',
        spotId: 'us-pleasure-point',
      });
      await postSession(account, {
        startAt: '2026-07-17T06:00:00+08:00',
        spotId: 'id-uluwatu',
      });
      await device.launchAppAs(account);
      await openTab(page, 'Calendar');

      await expect(
        getDay(page, 'July 3').getByTestId('session-dot'),
      ).toHaveCount(1);
      await expect(
        getDay(page, 'July 17').getByTestId('session-dot'),
      ).toHaveCount(2);
      await expect(page.getByTestId('session-dot')).toHaveCount(3);

      await getDay(page, 'July 17').click();
      await expect(getSessionCards(page)).toHaveCount(2);
      await expect(
        getSessionCards(page).filter({hasText: 'Pleasure Point'}),
      ).toBeVisible();
      await expect(
        getSessionCards(page).filter({hasText: 'Uluwatu'}),
      ).toBeVisible();
    });
  });
}

test('shows a Bali dawn on its own date and time from Los Angeles', async ({
  account,
  device,
  page,
}) => {
  await postSession(account, ULUWATU_DAWN);
  await device.launchAppAs(account);
  await openTab(page, 'Calendar');
  await getDay(page, 'July 1').click();

  await expect(page.getByText('Wednesday, July 1 · 1 session')).toBeVisible();
  await expect(getSessionCards(page)).toContainText(/6:30\sam/);
});

for (const [locale, weekdayNames, firstColumnDate] of [
  ['en-US', 'SMTWTFS', 'July 5'],
  ['en-GB', 'MTWTFSS', '6 July'],
]) {
  test.describe(`the ${locale} locale`, () => {
    test.use({locale});

    test('starts the week on its own first weekday', async ({
      account,
      device,
      page,
    }) => {
      await device.launchAppAs(account);
      await openTab(page, 'Calendar');

      await expect(page.getByTestId('weekday-names')).toHaveText(weekdayNames);
      const day = await getButton(
        page,
        new RegExp(`day,? ${firstColumnDate}\\b`),
      ).boundingBox();
      expect(day?.x).toBeLessThan(40);
    });
  });
}

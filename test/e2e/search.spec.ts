import type {Page} from '@playwright/test';

import {postBoard, postSession, postSpot} from './apiSteps';
import {expect, test} from './harness';
import {getButton} from './pageSteps';
import {getSessionCards, getTotals} from './sessionSteps';

async function typeQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Notes, spots or boards'}).fill(query);
}

async function chooseFilter(
  page: Page,
  chip: string,
  option: string,
): Promise<void> {
  await getButton(page, chip).click();
  await page.getByRole('dialog').getByRole('button', {name: option}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({account, device, page}) => {
  const boardId = await postBoard(account, 'Twin fin');
  const spotId = await postSpot(account, 'São Julião');
  await postSession(account, {
    startAt: '2025-05-01T15:00:00Z',
    stars: 5,
    durationMin: 90,
    boardId,
    notes: 'Café after, 100% <b>stoked</b> 🤙',
  });
  await postSession(account, {
    startAt: '2026-05-02T15:00:00Z',
    stars: 2,
    durationMin: 60,
    boardId,
    notes: '100 people out',
  });
  await postSession(account, {
    startAt: '2026-05-03T15:00:00Z',
    stars: 5,
    spotId,
  });
  await device.launchAppAs(account);
  await expect(getSessionCards(page)).toHaveCount(3);
  await device.setOnline(false);
  await getButton(page, 'Search').click();
});

for (const [query, expectedCardText] of [
  ['CAFE', 'May 1'],
  ['sao juliao', 'São Julião'],
  ['100%', 'May 1'],
  ['<b>', 'May 1'],
  ['🤙', 'May 1'],
  ['twin people', 'May 2'],
]) {
  test(`finds one session for "${query}"`, async ({page}) => {
    await typeQuery(page, query);

    await expect(getSessionCards(page)).toHaveCount(1);
    await expect(getSessionCards(page)).toContainText(expectedCardText);
  });
}

test('totals the result', async ({page}) => {
  await typeQuery(page, 'twin');

  await expect(getTotals(page)).toHaveText(
    /^2sessions2\.5\shin the water1spot3\.5avg stars$/,
  );
});

test('combines the spot, board, stars and year filters', async ({page}) => {
  await chooseFilter(page, 'Spot', 'Steamer Lane 2 sessions');
  await expect(getSessionCards(page)).toHaveCount(2);
  await chooseFilter(page, 'Board', 'Twin fin 2 sessions');
  await chooseFilter(page, 'Stars', '5 stars 1 session');
  await chooseFilter(page, 'Year', '2025 1 session');

  await expect(getSessionCards(page)).toHaveCount(1);
  await expect(getSessionCards(page)).toContainText('May 1');
});

test('removes one filter', async ({page}) => {
  await chooseFilter(page, 'Year', '2025');
  await expect(getSessionCards(page)).toHaveCount(1);

  await chooseFilter(page, '2025', 'Any');

  await expect(getSessionCards(page)).toHaveCount(3);
});

test('offers to start again when nothing matches', async ({page}) => {
  await chooseFilter(page, 'Year', '2026');
  await typeQuery(page, 'cafe');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await getButton(page, 'Show all sessions').click();

  await expect(getSessionCards(page)).toHaveCount(3);
});

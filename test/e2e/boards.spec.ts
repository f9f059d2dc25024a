import type {Page} from '@playwright/test';

import {listRecords, postRecord, postSession} from './apiSteps';
import {expect, test} from './harness';
import {
  confirmPrompt,
  expectText,
  getButton,
  getField,
  openSettingsRow,
  openTab,
} from './pageSteps';
import {fillMinimalSession, openLogSession, saveSession} from './sessionSteps';

const TWIN_FISH = {name: 'Twin fish', type: 'fish', lengthIn: 72};

async function openBoardEditor(page: Page): Promise<void> {
  await openSettingsRow(page, 'Boards');
  await getButton(page, 'Edit Twin fish').click();
}

async function returnToJournal(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await openTab(page, 'Journal');
}

test.describe('a board that one session uses', () => {
  test.beforeEach(async ({account, device}) => {
    await postSession(account, {
      boardId: await postRecord(account, '/boards', TWIN_FISH),
    });
    await device.launchAppAs(account);
  });

  test('is retired instead of deleted, and stays on the session (acceptance check 10)', async ({
    page,
  }) => {
    await openBoardEditor(page);
    await getButton(page, 'Delete board').click();
    await expectText(page, 'This board can’t be deleted');
    await confirmPrompt(page, 'Retire');
    await returnToJournal(page);

    await openLogSession(page);
    await getButton(page, 'Choose a board').click();
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
      'None',
    ]);
    await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Close').click();

    await page.getByRole('button', {name: 'Steamer Lane'}).click();
    await expectText(page, 'Twin fish');
  });

  test('is the default board again once its retirement is undone', async ({
    page,
  }) => {
    await openBoardEditor(page);
    await page.getByRole('button', {name: 'Retire board'}).click();
    await getButton(page, 'Edit Twin fish').click();

    await page.getByRole('button', {name: 'Ride it again'}).click();

    await returnToJournal(page);
    await openLogSession(page);
    await expect(getButton(page, `6'0" Twin fish`)).toBeVisible();
  });

  test('opens its sessions', async ({page, account}) => {
    await postSession(account);
    await openSettingsRow(page, 'Boards');

    await page.getByRole('button', {name: /Twin fish.*1 session/}).click();

    await expect(page.getByRole('button', {name: 'Steamer Lane'})).toHaveCount(
      1,
    );
  });
});

test('a new board needs a name and a possible length', async ({
  page,
  surfer,
}) => {
  await openSettingsRow(page, 'Boards');
  await getButton(page, 'Add a board').click();
  await getField(page, 'Length (optional)').fill(`15'`);
  await getButton(page, 'Save board').click();
  await expectText(page, 'Give your board a name');
  await expectText(page, `Enter a length from 4'0" to 12'0"`);

  await getField(page, 'Name').fill('Magic');
  await getField(page, 'Length (optional)').fill('5’10');
  await getButton(page, 'Save board').click();

  await expectText(page, `5'10" · Shortboard`);
  await expect
    .poll(() => listRecords(surfer, '/boards'))
    .toMatchObject([{name: 'Magic', lengthIn: 70}]);
});

test('an unused board is deleted', async ({page, surfer}) => {
  await postRecord(surfer, '/boards', TWIN_FISH);
  await openBoardEditor(page);

  await getButton(page, 'Delete board').click();
  await confirmPrompt(page, 'Delete');

  await expectText(page, 'No boards yet');
});

test('the picker adds a board to the session being logged', async ({
  page,
  surfer,
}) => {
  await fillMinimalSession(page);

  await getButton(page, 'Choose a board').click();
  await getButton(page, 'Add a board').click();
  await getField(page, 'Name').fill('The Log');
  await getButton(page, 'Longboard').click();
  await getButton(page, 'Save board').click();
  await saveSession(page);

  await expectText(page, 'Longboard · 1 session');
  await expect
    .poll(() => listRecords(surfer, '/sessions'))
    .toMatchObject([{boardId: expect.any(String)}]);
});

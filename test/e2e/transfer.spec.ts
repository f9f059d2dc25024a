import type {Page} from '@playwright/test';

import {createLogbookCsv} from '../support/logbook';
import {createCapture} from '../support/journal';
import {authenticateAccount} from '../support/testAccount';
import {
  expectRecordCount,
  listRecords,
  postBoard,
  postSession,
  postSpot,
} from './apiSteps';
import {expect, test, type TestAccount} from './harness';
import {
  confirmPrompt,
  expectText,
  exportFile,
  getButton,
  openTab,
  setDeviceTime,
} from './pageSteps';
import {getSessionCards, getTotals} from './sessionSteps';
import {chooseCsv, openTransfer, startImport} from './transferSteps';

const LONG_TIMEOUT_MS = 300_000;

async function countSyncedSessions(account: TestAccount): Promise<number> {
  const {data} = await account.api.get<{changes: {entity: string}[]}>('/sync', {
    params: {cursor: 0, limit: 1000},
  });
  return data.changes.filter(change => change.entity === 'session').length;
}

async function confirmImport(page: Page, sessions: string): Promise<void> {
  await getButton(page, `Import ${sessions}`).click();
  await expect(page.getByText(`${sessions} imported`)).toBeVisible({
    timeout: LONG_TIMEOUT_MS,
  });
}

test('a 900-row spreadsheet shows in Journal, Insights, Calendar and Map, and syncs', async ({
  account,
  device,
  page,
}) => {
  test.setTimeout(LONG_TIMEOUT_MS);
  await setDeviceTime(page, '2026-07-01T06:00:00Z');
  await device.launchAppAs(account);
  await startImport(page, createLogbookCsv(900));
  await confirmImport(page, '900 sessions');

  await getButton(page, 'Open Journal').click();
  await expect(getSessionCards(page).first()).toContainText('Steamer Lane');
  await getButton(page, 'Insights').click();
  await page.getByRole('radio', {name: 'All time'}).click();
  await expect(getTotals(page)).toHaveText(/^900sessions/);
  await getButton(page, 'Back').click();
  await openTab(page, 'Calendar');
  await getButton(page, /day, June 29, 2026/).click();
  await expect(getSessionCards(page)).toHaveText([/Mundaka/]);
  await openTab(page, 'Map');
  await expect(getButton(page, 'Steamer Lane, 180 sessions')).toBeAttached();
  await expect
    .poll(() => countSyncedSessions(account), {
      timeout: LONG_TIMEOUT_MS,
      intervals: [2000],
    })
    .toBe(900);
});

test('asks what a file leaves open, lists a rejected row, and undoes later', async ({
  page,
  surfer,
}) => {
  await startImport(
    page,
    'Fecha;Playa\n03/04/2021;Long Beach\n04/05/2021;The Lane of Steam\n05/06/2021;My reef\n06/06/2021;The same reef\nayer;Mundaka',
  );
  await expect(getButton(page, 'Preview')).toBeDisabled();
  await getButton(page, 'Apr 3, 2021').click();
  await page.getByRole('radio', {name: '3 stars'}).click();
  await getButton(page, 'New York').click();
  await getButton(page, /^The Lane of Steam/).click();
  await page.getByRole('textbox').fill('Steamer');
  await getButton(page, /^Steamer Lane/).click();
  await getButton(page, /^My reef/).click();
  await getButton(page, /^Add .*My reef/).click();
  await page.getByTestId('map').click({delay: 700, position: {x: 80, y: 80}});
  await getButton(page, 'Save spot').click();
  await getButton(page, /^The same reef/).click();
  await page.getByRole('textbox').fill('My reef');
  await getButton(page, /^My reef/).click();
  await expect(getButton(page, /^The same reef/)).toContainText('My reef');
  await getButton(page, 'Preview').click();

  await expectText(page, 'Line 6');
  await expect(page.getByText('we can’t read “ayer”')).toBeVisible();
  expect(await listRecords(surfer, '/spots')).toEqual([]);
  await confirmImport(page, '4 sessions');
  await expectRecordCount(surfer, '/sessions', 4);

  await getButton(page, 'Back').click();
  await getButton(page, 'Undo').click();
  await confirmPrompt(page, 'Undo import');
  await expect.poll(() => listRecords(surfer, '/sessions')).toEqual([]);
  await expect.poll(() => listRecords(surfer, '/spots')).toEqual([]);
});

test('a CSV exported offline gives the same sessions in a new account', async ({
  account,
  addDevice,
  device,
  page,
  stack,
}) => {
  const start = {
    spotId: await postSpot(account, 'The Cove'),
    startAt: '2026-03-07T15:00:00Z',
  };
  await postSession(account, {
    ...start,
    boardId: await postBoard(account, 'Twin fin'),
    notes: '=Olas pequeñas,\n"but clean"',
    waveHeightFt: 0,
    manualWindKn: 4,
    captureRequestedAt: start.startAt,
    capturedConditions: createCapture(start),
  });
  await postSession(account, {
    startAt: '2026-03-08T15:00:00Z',
    durationMin: 90,
  });
  await device.launchAppAs(account);
  await expect(getSessionCards(page)).toHaveCount(2);
  await device.setOnline(false);
  await openTransfer(page);
  const {content} = await exportFile(page, /^Spreadsheet/);

  const newAccount = await authenticateAccount(stack.apiUrl, 'signup');
  const newDevice = await addDevice();
  await newDevice.launchAppAs(newAccount);
  await startImport(newDevice.page, content);
  await confirmImport(newDevice.page, '2 sessions');

  const listValues = async (owner: TestAccount): Promise<unknown[]> =>
    (await listRecords(owner, '/sessions')).map(session =>
      [
        'startAt',
        'utcOffsetMin',
        'stars',
        'waveHeightFt',
        'durationMin',
        'notes',
        'manualWindKn',
        'conditions',
      ].map(field => session[field]),
    );
  const expectedValues = await listValues(account);
  await expect
    .poll(() => listValues(newAccount))
    .toEqual(expect.arrayContaining(expectedValues));
  expect(await listRecords(newAccount, '/spots')).toMatchObject([
    {name: 'The Cove', lat: 36.949},
  ]);
  expect(await listRecords(newAccount, '/boards')).toMatchObject([
    {name: 'Twin fin', type: 'fish'},
  ]);
});

test('the ZIP reaches the share sheet after a warning about unsent changes', async ({
  page,
  surfer,
}) => {
  await postSession(surfer, {
    startAt: '2026-03-08T15:00:00Z',
    notes: 'Backed up',
  });
  await page.route('**/api/sessions', route => route.fulfill({status: 503}));
  await startImport(page, 'Date,Spot,Rating\n2024-04-16,Mundaka,4');
  await confirmImport(page, '1 session');
  await getButton(page, 'Back').click();

  await getButton(page, /^Everything/).click();
  await expect(page.getByText('1 change isn’t backed up yet')).toBeVisible();
  const {name, content} = await exportFile(page, 'Export without them');

  expect(name).toMatch(/^glassoff-\d{4}-\d{2}-\d{2}\.zip$/);
  expect(content.includes('Backed up')).toBe(true);
});

test('a file that is not UTF-8 is refused with the way to save it', async ({
  account,
  device,
  page,
}) => {
  await device.launchAppAs(account);
  await openTransfer(page);
  await getButton(page, 'Import a spreadsheet').click();

  await chooseCsv(page, Buffer.from('Date,Spot\n2024-04-16,Pantín', 'latin1'));

  await expect(page.getByText('Save As, then “CSV UTF-8”')).toBeVisible();
});

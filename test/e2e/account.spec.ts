import type {Page} from '@playwright/test';

import {authenticateAccount} from '../support/testAccount';
import {submitCredentials} from './accountSteps';
import {
  expectRecordCount,
  listRecords,
  postRecord,
  postSession,
} from './apiSteps';
import {expect, test, type Device, type TestAccount} from './harness';
import {
  confirmPrompt,
  expectText,
  getButton,
  getField,
  openSettingsRow,
  openTab,
} from './pageSteps';
import {fillMinimalSession, saveSession} from './sessionSteps';

async function logOfflineSessions(
  device: Device,
  sessionCount: number,
): Promise<void> {
  await device.setOnline(false);
  for (let index = 0; index < sessionCount; index += 1) {
    await fillMinimalSession(device.page);
    await saveSession(device.page);
    await getButton(device.page, 'Back').click();
  }
}

/** Changing the password from elsewhere revokes the phone's token. */
async function revokeDeviceToken(account: TestAccount): Promise<void> {
  await account.api.put('/account/password', {password: account.password});
}

async function submitAccountDeletion(page: Page): Promise<void> {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
}

/** Searches the browser's file system, which holds the SQLite files. */
function isTextStored(page: Page, text: string): Promise<boolean> {
  return page.evaluate(async searchText => {
    const handles: (FileSystemDirectoryHandle | FileSystemFileHandle)[] = [
      await navigator.storage.getDirectory(),
    ];
    for (const handle of handles) {
      if (handle.kind === 'directory') {
        for await (const child of handle.values()) {
          handles.push(child);
        }
      } else if ((await (await handle.getFile()).text()).includes(searchText)) {
        return true;
      }
    }
    return false;
  }, text);
}

test('a new phone shows its first download until the journal is there', async ({
  page,
  device,
  account,
}) => {
  await postSession(account);
  const download = Promise.withResolvers<void>();
  await page.route('**/api/sync?*', route =>
    download.promise.then(() => route.continue()),
  );
  await device.launchAppAs(account);
  await expect(
    page.getByRole('progressbar', {name: 'Bringing in your journal'}),
  ).toBeVisible();

  download.resolve();

  await expectText(page, 'Steamer Lane');
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('sign out warns of unsent changes, and sends them at the next sign-in', async ({
  page,
  device,
  surfer,
}) => {
  await logOfflineSessions(device, 2);
  await openSettingsRow(page, 'Sign out');
  await expectText(page, '2 changes aren’t backed up yet');
  await confirmPrompt(page, 'Sign out anyway');
  await expectText(page, 'Every surf, remembered.');

  await device.setOnline(true);
  await submitCredentials(page, surfer);

  await expectRecordCount(surfer, '/sessions', 2);
});

test('three unsent sessions sync after a 401 and a new sign-in', async ({
  page,
  device,
  surfer,
}) => {
  await logOfflineSessions(device, 3);
  await revokeDeviceToken(surfer);
  await device.setOnline(true);

  await getButton(page, 'Sign in again').click();
  await submitCredentials(page, surfer);

  await expectRecordCount(surfer, '/sessions', 3);
  await openTab(page, 'Settings');
  await expectText(page, 'Everything is backed up');
});

test('another account that signs in after a 401 gets none of the unsent changes', async ({
  page,
  device,
  surfer,
  stack,
}) => {
  const otherAccount = await authenticateAccount(stack.apiUrl, 'signup');
  await logOfflineSessions(device, 1);
  await revokeDeviceToken(surfer);
  await device.setOnline(true);

  await getButton(page, 'Sign in again').click();
  await submitCredentials(page, otherAccount);

  await expectText(page, 'No sessions yet');
  await openTab(page, 'Settings');
  await expectText(page, 'Everything is backed up');
  expect(await listRecords(otherAccount, '/sessions')).toEqual([]);
});

test.describe('a rejected write', () => {
  test.beforeEach(async ({page, device, account}) => {
    await postRecord(account, '/boards', {name: 'Twin', type: 'fish'});
    await device.launchAppAs(account);
    await page.route('**/api/boards', route =>
      route.fulfill({
        status: 422,
        json: {
          code: 'validation_error',
          message: 'name is invalid',
          fields: [{field: 'name', message: 'invalid'}],
        },
      }),
    );
    await openSettingsRow(page, 'Boards');
    await getButton(page, 'Edit Twin').click();
    await getField(page, 'Name').fill('Keel');
    await getButton(page, 'Save board').click();
    await getButton(page, 'Back').click();
    await page
      .getByRole('button', {name: '1 change needs your attention'})
      .click();
    await expectText(
      page,
      'The name wasn’t accepted. Change it and save again.',
    );
    await page.unroute('**/api/boards');
  });

  test('is sent again by Retry', async ({page, account}) => {
    await getButton(page, 'Retry').click();

    await expectText(page, 'Everything is backed up');
    expect(await listRecords(account, '/boards')).toMatchObject([
      {name: 'Keel'},
    ]);
  });

  test('returns to the server’s version by Discard', async ({page}) => {
    await getButton(page, 'Discard').click();
    await confirmPrompt(page, 'Discard');

    await expectText(page, 'Everything is backed up');
    await getButton(page, 'Back').click();
    await openSettingsRow(page, 'Boards');
    await expectText(page, 'Twin');
  });
});

test('deleting the account needs the typed word and a connection', async ({
  page,
  device,
  surfer,
}) => {
  await openSettingsRow(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await device.setOnline(false);
  await submitAccountDeletion(page);

  await expectText(page, 'You need a connection to delete your account.');
  expect((await surfer.api.get('/account')).status).toBe(200);
});

test('deleting the account erases it on the server and on another device', async ({
  page,
  surfer,
  addDevice,
}) => {
  const notes = 'Only two of us out';
  await postSession(surfer, {notes});
  const tablet = await addDevice();
  await tablet.launchAppAs(surfer);
  await expect.poll(() => isTextStored(tablet.page, notes)).toBe(true);

  await openSettingsRow(page, 'Delete account');
  await submitAccountDeletion(page);

  await expectText(page, 'Your account was deleted');
  await expectText(tablet.page, 'Your account was deleted');
  await expect(surfer.api.get('/sessions')).rejects.toMatchObject({
    status: 410,
  });
  await expect.poll(() => isTextStored(page, notes)).toBe(false);
  await expect.poll(() => isTextStored(tablet.page, notes)).toBe(false);
});

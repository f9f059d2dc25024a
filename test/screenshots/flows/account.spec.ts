import {postSession} from '../../e2e/apiSteps';
import {test} from '../fixtures';
import {stallRequests} from '../steps';

test('welcome', async ({app, captureState, account, device, page}) => {
  await device.launchApp();
  await captureState('sign-in');
  await app.chooseOption('welcome.signUp');
  await app.pressButton('welcome.signUp');
  await captureState('sign-up-invalid');
  await app.chooseOption('welcome.signIn');
  await app.getField('welcome.email').fill(account.email);
  await app.getField('welcome.password').fill('not the password');
  await app.pressButton('welcome.signIn');
  await app.getText('accountErrors.wrongCredentials').waitFor();
  await captureState('wrong-password');
  await device.setOnline(false);
  await app.pressButton('welcome.requestCode');
  await captureState('offline', app.getText('common.noConnection'));
  await device.setOnline(true);
  await app.pressButton('welcome.requestCode');
  await app.getField('welcome.code').fill('000000');
  await captureState('wrong-code', app.getText('accountErrors.wrongCode'));
  await stallRequests(page, '**/api/sync?*');
  await device.launchAppAs(account);
  await app.getText('sync.downloadingTitle').waitFor();
  await captureState('first-download');
});

test('account', async ({app, captureState, account, device, page}) => {
  await device.launchAppAs(account);
  await app.getText('journal.emptyTitle').waitFor();
  await captureState('unconfirmed');
  await app.pressButton('account.enterCode');
  await app.getField('welcome.code').fill('123');
  await captureState('confirm-email');
  await app.pressButton('confirmEmail.correct');
  await captureState('correct-email');
  await app.pressButton('common.close');
  await app.openTab('tabs.settings');
  await app.pressItem(account.email);
  await captureState('backed-up');
  await app.pressRow('password.change');
  await captureState('password');
  await app.pressButton('common.close');
  await device.setOnline(false);
  await captureState('offline');
  await app.pressButton('common.back');
  await app.pressRow('deleteAccount.title');
  await captureState('delete-offline');
  await device.setOnline(true);
  await app.getField('deleteAccount.prompt').fill('DELETE');
  await captureState('delete', page.getByRole('textbox'));
  await app.pressButton('deleteAccount.confirm');
  await captureState('deleted', app.getText('welcome.deletedTitle'));
});

test('backup', async ({app, captureState, confirmedAccount, device, page}) => {
  await postSession(confirmedAccount);
  await device.launchAppAs(confirmedAccount);
  await page.route('**/api/boards', route =>
    route.fulfill({
      status: 422,
      json: {
        code: 'validation_error',
        message: 'name is invalid',
        fields: [{field: 'name', message: 'name is invalid'}],
      },
    }),
  );
  await app.openTab('tabs.settings');
  await app.pressRow('boards.title');
  await app.pressButton('boards.add');
  await app.getField('boards.name').fill('Keel');
  await app.pressButton('boards.save');
  await app.pressButton('common.back');
  await app.openTab('tabs.journal');
  await app.getButton('sync.review').waitFor();
  await captureState('rejected-notice');
  await app.pressButton('sync.review');
  await captureState('rejected');
  // Setting the password revokes the device's token.
  await confirmedAccount.api.put('/account/password', {
    password: confirmedAccount.password,
  });
  await device.launchApp();
  await app.getButton('welcome.signInAgain').waitFor();
  await captureState('sign-in-ended');
  await app.pressButton('welcome.signInAgain');
  await captureState('sign-in-again');
  await app.pressButton('common.close');
  await app.openTab('tabs.settings');
  await app.pressRow('settings.signOut');
  await captureState('sign-out');
});

test('recovery', async ({app, captureState, account, device, page}) => {
  await postSession(account);
  await device.launchAppAs(account);
  await page.getByTestId('session-card').waitFor();
  await page.evaluate(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated rendering failure');
      },
    }),
  );
  await app.openTab('tabs.calendar');
  await captureState('crash', app.getText('recovery.crashTitle'));
  // The browser's SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await device.launchApp();
  await captureState('migration', app.getText('recovery.migrationTitle'));
});

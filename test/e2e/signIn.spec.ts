import {authenticateAccount} from '../support/testAccount';
import {requestCode, submitCredentials} from './accountSteps';
import {createCredentials, expect, test, waitForMail} from './harness';
import {
  expectText,
  getButton,
  getField,
  getVisibleText,
  openSettingsRow,
} from './pageSteps';

const WRONG_PASSWORD = 'not the password';
const NEW_PASSWORD = 'offshore at dawn';

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

test.describe('on Welcome', () => {
  test.beforeEach(({device}) => device.launchApp());

  test('sign-up shows each invalid field and keeps the input', async ({
    page,
  }) => {
    await submitCredentials(
      page,
      {email: 'kai@', password: 'short'},
      'Create account',
    );

    await expectText(page, 'That doesn’t look like an e-mail address');
    await expectText(page, 'Use 8 to 128 characters');
    await expect(getField(page, 'E-mail')).toHaveValue('kai@');
  });

  test('sign-up refuses an address that has an account', async ({
    page,
    account,
  }) => {
    await submitCredentials(
      page,
      {...account, email: account.email.toUpperCase()},
      'Create account',
    );

    await expectText(page, 'This address already has an account');
  });

  test('a wrong password can be corrected', async ({page, account}) => {
    await submitCredentials(page, {...account, password: WRONG_PASSWORD});
    await expectText(page, 'Wrong e-mail or password');

    await submitCredentials(page, account);

    await expectText(page, 'No sessions yet');
  });

  test('signing in offline shows "No connection"', async ({page, device}) => {
    await device.setOnline(false);

    await submitCredentials(page, createCredentials());

    await expectText(page, 'No connection');
  });

  test('the mailed code creates an account after a wrong one', async ({
    page,
    stack,
  }) => {
    const {email} = createCredentials();
    await requestCode(page, email);
    const {code} = await waitForMail(stack.mailboxFile, email);
    await getField(page, 'Code').fill(getWrongCode(code));
    await expectText(page, 'Wrong code');

    await getField(page, 'Code').fill(code);

    await expectText(page, 'No sessions yet');
    await expectText(page, 'Your account has no password');
  });

  test('a code that was entered offline can be submitted again', async ({
    page,
    device,
    stack,
  }) => {
    const {email} = createCredentials();
    await requestCode(page, email);
    const {code} = await waitForMail(stack.mailboxFile, email);
    await expectText(page, 'Check your e-mail');
    await device.setOnline(false);
    await getField(page, 'Code').fill(code);
    await expectText(page, 'No connection');

    await device.setOnline(true);
    await getButton(page, 'Sign in').click();

    await expectText(page, 'No sessions yet');
  });

  test('a rate-limited code request says when to try again', async ({page}) => {
    await page.route('**/api/auth/code/request', route =>
      route.fulfill({
        status: 429,
        headers: {'Retry-After': '840'},
        json: {code: 'rate_limited', message: 'too many requests'},
      }),
    );

    await requestCode(page, createCredentials().email);

    await expectText(page, 'Too many tries. Try again in 14 minutes.');
  });

  test('a forgotten password is replaced after a code sign-in', async ({
    page,
    account,
    stack,
  }) => {
    await waitForMail(stack.mailboxFile, account.email);
    await requestCode(page, account.email);
    await getField(page, 'Code').fill(
      (await waitForMail(stack.mailboxFile, account.email, 1)).code,
    );

    await getButton(page, 'Set a password').click();
    await getField(page, 'Password').fill(NEW_PASSWORD);
    await getButton(page, 'Save password').click();

    await expectText(page, 'Password saved');
    await expect(getButton(page, 'Not now')).toBeHidden();
    const {user} = await authenticateAccount(stack.apiUrl, 'login', {
      ...account,
      password: NEW_PASSWORD,
    });
    expect(user.id).toBe(account.user.id);
  });
});

test('the sign-up code confirms the address and keeps the password', async ({
  page,
  surfer,
  stack,
}) => {
  await expectText(page, `We sent a code to ${surfer.email}.`);

  await getButton(page, 'Enter code').click();
  await getField(page, 'Code').fill(
    (await waitForMail(stack.mailboxFile, surfer.email)).code,
  );

  await expectText(page, 'No sessions yet');
  await expect(getVisibleText(page, 'Confirm your e-mail')).toBeHidden();
  expect((await surfer.api.get('/account')).data).toMatchObject({
    isEmailConfirmed: true,
    hasPassword: true,
  });
});

test('a mistyped address is corrected and then confirmed', async ({
  page,
  surfer,
  stack,
}) => {
  const {email} = createCredentials();

  await getButton(page, 'Fix address').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send a code').click();
  await getField(page, 'Code').fill(
    (await waitForMail(stack.mailboxFile, email)).code,
  );

  await expectText(page, 'Your e-mail is confirmed');
  expect((await surfer.api.get('/account')).data).toMatchObject({
    email,
    isEmailConfirmed: true,
  });
});

test('changing the password signs the other devices out', async ({
  page,
  surfer,
}) => {
  await openSettingsRow(page, surfer.email);

  await page.getByRole('button', {name: 'Change password'}).click();
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expectText(page, 'Password saved');
  await expect(surfer.api.get('/account')).rejects.toMatchObject({status: 401});
});

test('a new code is mailed on request and starts the resend countdown', async ({
  page,
  surfer,
  stack,
}) => {
  await getButton(page, 'Enter code').click();

  await getButton(page, 'Send a new code').click();

  await expectText(page, /^You can ask for a new code in \d+ s$/);
  await getField(page, 'Code').fill(
    (await waitForMail(stack.mailboxFile, surfer.email, 1)).code,
  );
  await expectText(page, 'Your e-mail is confirmed');
});

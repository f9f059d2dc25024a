import type {Page} from '@playwright/test';

import type {Credentials} from '../support/testAccount';
import {getButton, getField} from './pageSteps';

export async function submitCredentials(
  page: Page,
  {email, password}: Credentials,
  action: 'Sign in' | 'Create account' = 'Sign in',
): Promise<void> {
  if (action === 'Create account') {
    await page.getByRole('radio', {name: action}).click();
  }
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, action).click();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'E-mail me a code instead').click();
}

import {randomUUID} from 'node:crypto';
import type {Locator, Page} from '@playwright/test';

import type {Credentials} from '../support/testAccount';
import {expect, type TestAccount} from './harness';
import {getButton, getVisibleText, STEAMER_LANE} from './sessionSteps';

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name}).click();
}

export async function confirmPrompt(page: Page, name: string): Promise<void> {
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name, exact: true})
    .click();
}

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

export async function expectText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

/** Creates a record through the API, and returns its id. */
export async function postRecord(
  account: TestAccount,
  path: '/sessions' | '/boards' | '/spots',
  fields: object,
): Promise<string> {
  const id = randomUUID();
  await account.api.post(path, {id, ...fields});
  return id;
}

export function postSession(
  account: TestAccount,
  fields: object = {},
): Promise<string> {
  return postRecord(account, '/sessions', {
    spotId: STEAMER_LANE.id,
    startAt: '2026-03-07T15:00:00Z',
    stars: 4,
    ...fields,
  });
}

export async function listRecords(
  account: TestAccount,
  path: '/sessions' | '/boards' | '/spots',
): Promise<Record<string, unknown>[]> {
  return (await account.api.get(path)).data.items;
}

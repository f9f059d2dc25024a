import type {Locator, Page} from '@playwright/test';

import {expect} from './harness';
import {getButton} from './pageSteps';

export async function openLogSession(page: Page): Promise<void> {
  await getButton(page, /^Log( a session)?$/).click();
}

export async function chooseSpot(page: Page, name: string): Promise<void> {
  await page.getByTestId('spot-field').click();
  await page.getByRole('textbox', {name: 'Search spots or regions'}).fill(name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
  await expect(page.getByTestId('spot-field')).toContainText(name);
}

export async function chooseStars(page: Page, stars: number): Promise<void> {
  await page.getByRole('radio', {name: `${stars} star`}).click();
}

/** `localTime` is YYYY-MM-DDTHH:mm at the spot. */
export async function chooseStart(
  page: Page,
  localTime: string,
): Promise<void> {
  await getButton(page, /Start time$/).click();
  await page.getByTestId('date-picker-input').fill(localTime);
  await getButton(page, 'Done').click();
}

export async function fillMinimalSession(
  page: Page,
  spotName = 'Steamer Lane',
): Promise<void> {
  await openLogSession(page);
  await chooseSpot(page, spotName);
  await chooseStars(page, 4);
}

/** Saves the form and waits for Session Detail. */
export async function saveSession(page: Page): Promise<void> {
  await getButton(page, 'Save session').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

export async function deleteOpenSession(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete session').click();
  await expect(page.getByText('Session deleted')).toBeVisible();
}

export function getConditionsPanel(
  page: Page,
  status: string | RegExp,
): Locator {
  const testId = typeof status === 'string' ? `conditions-${status}` : status;
  return page.getByTestId(testId).filter({visible: true});
}

/** Inactive tabs stay mounted, but are hidden from the accessibility tree. */
export function getSessionCards(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('session-card'));
}

export function getTotals(page: Page): Locator {
  return page.getByTestId('totals').filter({visible: true});
}

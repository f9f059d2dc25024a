import {randomUUID} from 'node:crypto';
import type {Locator, Page} from '@playwright/test';

import {expect, type TestAccount} from './harness';
import {getButton, STEAMER_LANE} from './sessionSteps';

/** 1 July 2026, 06:30 in Bali, which is still 30 June in UTC and in Los Angeles. */
export const ULUWATU_DAWN = {
  spotId: 'id-uluwatu',
  startAt: '2026-06-30T22:30:00Z',
};

async function postRecord(
  account: TestAccount,
  route: string,
  fields: object,
): Promise<string> {
  const id = randomUUID();
  await account.api.post(route, {id, ...fields});
  return id;
}

/** Defaults to four stars at Steamer Lane. Returns the id. */
export function postSession(
  account: TestAccount,
  fields: {startAt: string} & Record<string, unknown>,
): Promise<string> {
  return postRecord(account, '/sessions', {
    spotId: STEAMER_LANE.id,
    stars: 4,
    ...fields,
  });
}

export function postSpot(
  account: TestAccount,
  name: string,
  location = {lat: 36.949, lon: -122.066, timeZone: 'America/Los_Angeles'},
): Promise<string> {
  return postRecord(account, '/spots', {name, ...location});
}

export function postBoard(account: TestAccount, name: string): Promise<string> {
  return postRecord(account, '/boards', {name, type: 'fish'});
}

/** Sets the phone's clock, which keeps running. Call it before the app is launched. */
export async function setDeviceTime(
  page: Page,
  instant: string,
): Promise<void> {
  await page.clock.setSystemTime(new Date(instant));
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Inactive tabs stay mounted, but are hidden from the accessibility tree. */
export function getSessionCards(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('session-card'));
}

export function getTotals(page: Page): Locator {
  return page.getByTestId('totals').filter({visible: true});
}

export async function deleteOpenSession(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete session').click();
  await expect(page.getByText('Session deleted')).toBeVisible();
}

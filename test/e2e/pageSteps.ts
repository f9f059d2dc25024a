import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';

import {expect} from './harness';

/** Screens below the top one stay mounted, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export async function expectText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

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

/** Presses the button and returns the file that the share sheet or the camera roll then receives. */
export async function exportFile(
  page: Page,
  buttonName: string | RegExp,
): Promise<{name: string; content: Buffer}> {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

/** Sets the phone's clock, which keeps running. Call it before the app is launched. */
export async function setDeviceTime(
  page: Page,
  instant: string,
): Promise<void> {
  await page.clock.setSystemTime(new Date(instant));
}

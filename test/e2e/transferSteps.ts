import type {Page} from '@playwright/test';

import {getButton, openSettingsRow} from './pageSteps';

export function openTransfer(page: Page): Promise<void> {
  return openSettingsRow(page, 'Import and export');
}

export async function chooseCsv(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a CSV|another) file$/).click();
  await (
    await chooser
  ).setFiles({
    name: 'Surf log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** Goes from the tabs to the step that follows the suggested columns. */
export async function startImport(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  await openTransfer(page);
  await getButton(page, 'Import a spreadsheet').click();
  await chooseCsv(page, content);
  await getButton(page, 'Continue').click();
}

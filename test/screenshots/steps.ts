import type {Page} from '@playwright/test';

import type {TranslatedPage} from './translatedPage';

export async function chooseSpot(
  page: Page,
  app: TranslatedPage,
  name: string,
): Promise<void> {
  await page.getByTestId('spot-field').click();
  await app.getField('spotPicker.search').fill(name);
  await app.pressItem(name);
}

export async function chooseStars(
  page: Page,
  app: TranslatedPage,
  count: number,
): Promise<void> {
  await page.getByRole('radio', {name: app.t('common.stars', {count})}).click();
}

export async function attachFiles(
  app: TranslatedPage,
  filePaths: string[],
): Promise<void> {
  await app.pressRow('media.add');
  await app.chooseFiles('media.library', filePaths);
  await app.getButton('media.photoPosition').waitFor();
  await app.getText('media.add').waitFor();
}

/** Leaves the matching requests unanswered, which holds the app in its loading state. */
export async function stallRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => {});
}

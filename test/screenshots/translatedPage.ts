import type {Locator, Page} from '@playwright/test';
import type {ParseKeys, TFunction} from 'i18next';

import {createTranslator} from '../../translation';

/** Finds controls by translation key, so that one flow serves every language. */
export interface TranslatedPage {
  t: TFunction;
  /** Matches a whole name. A placeholder matches any text. */
  getButton(key: ParseKeys): Locator;
  getField(key: ParseKeys): Locator;
  getText(key: ParseKeys): Locator;
  pressButton(key: ParseKeys): Promise<void>;
  /** Presses the first button whose name contains the text, such as a row with a subtitle. */
  pressRow(key: ParseKeys): Promise<void>;
  /** Presses the first button whose name contains `text`, which is the surfer's own. */
  pressItem(text: string): Promise<void>;
  chooseOption(key: ParseKeys): Promise<void>;
  openTab(key: ParseKeys): Promise<void>;
  chooseFiles(
    key: ParseKeys,
    files: Parameters<Locator['setInputFiles']>[0],
  ): Promise<void>;
}

export function createTranslatedPage(
  page: Page,
  locale: string,
): TranslatedPage {
  const translator = createTranslator([locale]);

  function createPattern(key: ParseKeys, isAnchored = true): RegExp {
    const template: string = translator.getResource(
      translator.resolvedLanguage!,
      'translation',
      key,
    );
    const source = RegExp.escape(template)
      .replace(/\\\{\\\{.*?\\\}\\\}/g, '.+')
      // Playwright normalizes spaces and soft hyphens in names, but not in text.
      .replace(/\\x20|\\xa0|\\u202f/g, '\\s')
      .replaceAll('\u00AD', '\u00AD?');
    return new RegExp(isAnchored ? `^${source}$` : source);
  }

  // The last match is in the sheet, if one is open.
  const getButton = (key: ParseKeys) =>
    page.getByRole('button', {name: createPattern(key)}).last();

  return {
    t: translator.t,
    getButton,
    getField: key =>
      page
        .getByLabel(createPattern(key))
        .and(page.locator('input, textarea'))
        .last(),
    getText: key =>
      page.getByText(createPattern(key, false)).filter({visible: true}).last(),
    pressButton: key => getButton(key).click(),
    pressRow: key =>
      page
        .getByRole('button', {name: createPattern(key, false)})
        .first()
        .click(),
    pressItem: name => page.getByRole('button', {name}).first().click(),
    chooseOption: key =>
      page
        .getByRole('radio', {name: createPattern(key)})
        .last()
        .click(),
    openTab: key =>
      page.getByRole('tab', {name: createPattern(key, false)}).click(),
    async chooseFiles(key, files) {
      const chooser = page.waitForEvent('filechooser');
      await getButton(key).click();
      await (await chooser).setFiles(files);
    },
  };
}

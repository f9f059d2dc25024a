// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import {FALLBACK_LANGUAGE, selectLocale} from '../models/language';
import {resources} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/**
 * Creates an instance for the first supported tag of `languageTags`.
 * `language` keeps the tag's region, which formats dates and numbers.
 */
export function createTranslator(languageTags: readonly string[]): i18n {
  const translator = createInstance({
    resources,
    lng: selectLocale(languageTags),
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  translator.init();
  return translator;
}

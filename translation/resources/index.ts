import type {ResourceLanguage} from 'i18next';

import type {Language} from '../../models/language';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as it from './it';
import * as pt from './pt';

export const resources = {
  en: {translation: {...en}},
  es: {translation: {...es}},
  pt: {translation: {...pt}},
  fr: {translation: {...fr}},
  de: {translation: {...de}},
  it: {translation: {...it}},
} satisfies Record<Language, ResourceLanguage>;

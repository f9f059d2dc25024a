import type {ViewportSize} from '@playwright/test';

import {THEME_IDS, type ThemeId} from '../../models/preferences';

/** One way of showing every state. Only `locale` needs a flow to run again. */
export interface Variant {
  locale: string;
  themeId: ThemeId;
  viewport: ViewportSize;
  fontScale: number;
}

export const BASE_VARIANT: Variant = {
  locale: 'en-US',
  themeId: 'dawn',
  viewport: {width: 390, height: 844},
  fontScale: 1,
};

const NARROW = {...BASE_VARIANT, viewport: {width: 320, height: 693}};

const DEFAULT_VARIANTS: Record<string, Variant> = {
  ...Object.fromEntries(
    THEME_IDS.map(themeId => [themeId, {...BASE_VARIANT, themeId}]),
  ),
  narrow: NARROW,
  tablet: {...BASE_VARIANT, viewport: {width: 820, height: 1180}},
  'large-text': {...BASE_VARIANT, fontScale: 2},
  german: {...NARROW, locale: 'de-DE'},
};

const VARIANTS: Record<string, Variant> = {
  ...DEFAULT_VARIANTS,
  french: {...NARROW, locale: 'fr-FR'},
  italian: {...NARROW, locale: 'it-IT'},
  portuguese: {...NARROW, locale: 'pt-BR'},
  spanish: {...NARROW, locale: 'es-ES'},
};

/** Returns the variants that the VARIANTS environment variable names. */
export function getSelectedVariants(): (Variant & {name: string})[] {
  const names =
    process.env.VARIANTS?.split(',') ?? Object.keys(DEFAULT_VARIANTS);
  return names.map(name => {
    if (!Object.hasOwn(VARIANTS, name)) {
      throw new RangeError(
        `VARIANTS must list some of ${Object.keys(VARIANTS)}, received "${name}"`,
      );
    }
    return {name, ...VARIANTS[name]};
  });
}

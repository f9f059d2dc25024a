import {z} from 'zod';
import {HEIGHT_UNITS, WIND_UNITS} from './units';
import type {HeightUnit, WindUnit} from './units';

export const THEME_IDS = ['dawn', 'day', 'dusk', 'ocean', 'oled'] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export interface Preferences {
  themeId: ThemeId;
  heightUnit: HeightUnit;
  windUnit: WindUnit;
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeId: 'dawn',
  heightUnit: 'ft',
  windUnit: 'kn',
};

/** Replaces each missing or unknown value with its default. */
export const preferencesSchema = z.object({
  themeId: z.enum(THEME_IDS).catch(DEFAULT_PREFERENCES.themeId),
  heightUnit: z.enum(HEIGHT_UNITS).catch(DEFAULT_PREFERENCES.heightUnit),
  windUnit: z.enum(WIND_UNITS).catch(DEFAULT_PREFERENCES.windUnit),
});

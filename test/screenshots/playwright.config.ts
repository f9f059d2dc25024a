import {defineConfig} from '@playwright/test';

import e2eConfig from '../../playwright.config';
import {getSelectedVariants} from './variants';

const locales = new Set(getSelectedVariants().map(variant => variant.locale));

export default defineConfig(e2eConfig, {
  testDir: 'flows',
  globalSetup: '../e2e/harness/globalSetup.ts',
  // Flows share the demo account, whose theme syncs between devices.
  workers: 1,
  timeout: 600_000,
  use: {reducedMotion: 'reduce'},
  projects: [...locales].map(locale => ({name: locale, use: {locale}})),
});

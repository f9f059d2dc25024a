import {defineConfig} from '@playwright/test';
import which from 'which';

// Workers inherit the variable, so that concurrent runs keep separate output.
process.env.E2E_OUTPUT_DIRECTORY ??= `${__dirname}/test-results/${Date.now()}-${process.pid}`;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? which.sync('chromium', {nothrow: true});
if (chromiumPath === null) {
  throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/e2e/harness/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromiumPath, args: ['--disable-quic']},
  },
});

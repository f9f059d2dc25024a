import type {BrowserContext, Page} from '@playwright/test';
import type {} from '../../../dev/fakes/controls';
import type {SensorSettings} from '../../../dev/fakes/simulatedSensors';
import {startPreviewServer} from '../../../dev/stack/previewServer';
import {
  createCredentials,
  saveCredentials,
} from '../../../services/account/storage';
import type {SecureStorage} from '../../../services/device/types';
import {authenticateAccount} from '../../support/testAccount';
import type {Credentials} from '../../support/testAccount';
import type {Stack} from './globalSetup';

/** One simulated phone, with its own storage and its own connection. */
export interface Device {
  page: Page;
  /** Starts the app, or restarts it with its storage intact. Works offline. */
  launchApp(): Promise<void>;
  /** Signs in through the API, with a token of its own, and starts the app. */
  launchAppAs(credentials: Credentials): Promise<void>;
  /** Airplane mode: requests fail, and the app is told. */
  setOnline(isOnline: boolean): Promise<void>;
  /** A server outage: requests fail, while the app believes it is online. */
  setApiReachable(isReachable: boolean): void;
  stop(): Promise<void>;
}

const LAUNCH_TIMEOUT_MS = 60_000;

/** Writes to the keychain of dev/fakes, which is the page's localStorage. */
function createKeychainWriter(page: Page): Pick<SecureStorage, 'setItem'> {
  return {
    setItem: (key, value) =>
      page.evaluate(
        item => localStorage.setItem(`keychain:${item.key}`, item.value),
        {key, value},
      ),
  };
}

export async function createDevice(
  context: BrowserContext,
  {apiUrl, metroUrl, bundleFile}: Stack,
  settings: SensorSettings,
): Promise<Device> {
  const preview = await startPreviewServer({apiUrl, metroUrl, bundleFile});
  await context.addInitScript(value => {
    window.deviceSettings = value;
  }, settings);
  const page = await context.newPage();
  let isOnline = true;

  async function launchApp() {
    // Unlike a phone, the browser needs its network to load the app's code.
    await context.setOffline(false);
    await page.goto(preview.pageUrl);
    await page
      .locator('body[data-app-ready]')
      .waitFor({timeout: LAUNCH_TIMEOUT_MS});
    await context.setOffline(!isOnline);
  }

  return {
    page,
    launchApp,
    async launchAppAs(credentials) {
      const account = await authenticateAccount(apiUrl, 'login', credentials);
      // Any page of the same origin gives access to the app's storage.
      await page.goto(new URL('/status', preview.pageUrl).href);
      await saveCredentials(
        createKeychainWriter(page) as SecureStorage,
        createCredentials(account),
      );
      await launchApp();
    },
    async setOnline(value) {
      isOnline = value;
      preview.setApiReachable(isOnline);
      await context.setOffline(!isOnline);
    },
    setApiReachable: preview.setApiReachable,
    stop: preview.stop,
  };
}

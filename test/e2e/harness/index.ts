import {test as baseTest, expect} from '@playwright/test';
import type {BrowserContext, BrowserContextOptions} from '@playwright/test';
import type {SensorSettings} from '../../../dev/fakes/simulatedSensors';
import {startRealServer} from '../../support/realServer';
import type {RealServer} from '../../support/realServer';
import {authenticateAccount} from '../../support/testAccount';
import type {TestAccount} from '../../support/testAccount';
import {createDevice} from './device';
import type {Device} from './device';
import type {Stack} from './globalSetup';

export {expect};
export {importSampleForecast, waitForMail} from '../../support/realServer';
export {createCredentials} from '../../support/testAccount';
export type {Device, TestAccount};

interface Fixtures {
  /** An option for `test.use`: the position and permissions of each device. */
  deviceSettings: SensorSettings;
  /** The addresses and settings of the server that the devices use. */
  stack: Stack;
  /** Uncaught errors of every device. The test fails unless this ends empty. */
  pageErrors: string[];
  /** The phone that `page` belongs to. Its app is not yet launched. */
  device: Device;
  /** Creates another phone. Its app is not yet launched. */
  addDevice(options?: BrowserContextOptions): Promise<Device>;
  /** A new account that exists only on the server. */
  account: TestAccount;
  /** `account`, with the app signed in and launched on `device`. */
  surfer: TestAccount;
}

function getSharedStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!);
}

function collectPageErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => {
    const {message, stack} = webError.error();
    errors.push(stack || message);
  });
}

export const test = baseTest.extend<Fixtures>({
  deviceSettings: [{}, {option: true}],

  stack: ({}, provide) => provide(getSharedStack()),

  async pageErrors({}, provide) {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  async device({context, stack, deviceSettings, pageErrors}, provide) {
    collectPageErrors(context, pageErrors);
    const device = await createDevice(context, stack, deviceSettings);
    await provide(device);
    await device.stop();
  },

  page: ({device}, provide) => provide(device.page),

  async addDevice({browser, stack, deviceSettings, pageErrors}, provide) {
    const devices: Device[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      collectPageErrors(context, pageErrors);
      const device = await createDevice(context, stack, deviceSettings);
      devices.push(device);
      return device;
    });
    for (const device of devices) {
      await device.page.context().close();
      await device.stop();
    }
  },

  async account({stack}, provide) {
    await provide(await authenticateAccount(stack.apiUrl, 'signup'));
  },

  async surfer({account, device}, provide) {
    await device.launchAppAs(account);
    await provide(account);
  },
});

/** Like `test`, with a server of its own that it may stop or reconfigure. */
export const isolatedTest = test.extend<{server: RealServer}>({
  async server({}, provide) {
    const server = await startRealServer({services: ['worker', 'mail', 'api']});
    await provide(server);
    await server.stop();
  },

  stack: ({server}, provide) =>
    provide({...getSharedStack(), ...server.config}),
});

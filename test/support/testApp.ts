import isEqual from 'fast-deep-equal';
import {createAccountController} from '../../services/account';
import type {AccountController, SignedInState} from '../../services/account';
import type {SyncStatus} from '../../services/sync/status';
import {createFakeCapabilities} from '../fakes/capabilities';
import type {FakeCapabilities, FakeDeviceOptions} from '../fakes/capabilities';
import {waitUntil} from './realServer';

/** The whole non-visual app on a fake phone. */
export interface TestApp {
  device: FakeCapabilities;
  controller: AccountController;
  /** Throws unless an account is signed in. */
  getAccount(): SignedInState;
  /** Waits until the status has every field of `expected`. */
  waitForStatus(
    expected: Partial<SyncStatus>,
    timeoutMs?: number,
  ): Promise<void>;
  waitForSync(state: SyncStatus['state']): Promise<void>;
  /** Starts a new controller on the same storage. Its sync is not started. */
  restart(): Promise<void>;
  dispose(): Promise<void>;
}

export async function launchTestApp(
  options: FakeDeviceOptions,
): Promise<TestApp> {
  const device = createFakeCapabilities(options);
  const app: TestApp = {
    device,
    controller: createAccountController(device),
    getAccount() {
      const state = app.controller.getState();
      if (state.status !== 'signedIn') {
        throw new Error(`status must be signedIn, received ${state.status}`);
      }
      return state;
    },
    async waitForStatus(expected, timeoutMs) {
      // Lets the status catch up with the write that came just before.
      await new Promise(setImmediate);
      await waitUntil(
        `status ${JSON.stringify(expected)}`,
        async () => {
          const status = app.getAccount().sync.getStatus();
          return isEqual(status, {...status, ...expected});
        },
        timeoutMs,
      );
    },
    waitForSync: state =>
      app.waitForStatus(
        state === 'backedUp' ? {state, firstDownload: null} : {state},
      ),
    async restart() {
      await app.controller.dispose();
      app.controller = createAccountController(device);
      await app.controller.start();
    },
    async dispose() {
      await app.controller.dispose();
      device.controls.dispose();
    },
  };
  await app.controller.start();
  return app;
}

/** Returns a function that launches apps, which are disposed after each test. */
export function setUpTestApps(): (apiUrl: string) => Promise<TestApp> {
  const apps: TestApp[] = [];
  afterEach(async () => {
    for (const app of apps.splice(0)) {
      await app.dispose();
    }
  });

  return async apiUrl => {
    const app = await launchTestApp({apiUrl});
    apps.push(app);
    return app;
  };
}

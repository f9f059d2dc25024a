import {createAccountController} from '../../services/account';
import type {AccountController, SignedInState} from '../../services/account';
import type {SyncStatus} from '../../services/sync/status';
import {createFakeCapabilities} from '../fakes/capabilities';
import type {FakeCapabilities} from '../fakes/capabilities';
import {waitUntil} from './realServer';

/** The whole non-visual app on a fake phone. */
export interface TestApp {
  device: FakeCapabilities;
  controller: AccountController;
  /** Throws unless an account is signed in. */
  getAccount(): SignedInState;
  waitForSync(state: SyncStatus['state']): Promise<void>;
  /** Starts a new controller on the same storage. Its sync is not started. */
  restart(): Promise<void>;
}

/** Returns a function that launches apps, which are disposed after each test. */
export function setUpTestApps(): (apiUrl: string) => Promise<TestApp> {
  const apps: TestApp[] = [];
  afterEach(async () => {
    for (const app of apps.splice(0)) {
      await app.controller.dispose();
      app.device.controls.dispose();
    }
  });

  return async apiUrl => {
    const device = createFakeCapabilities({apiUrl});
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
      async waitForSync(state) {
        // Lets the status catch up with the write that came just before.
        await new Promise(setImmediate);
        await waitUntil(`sync state ${state}`, async () => {
          const status = app.getAccount().sync.getStatus();
          return (
            status.state === state &&
            (state !== 'backedUp' || status.firstDownload === null)
          );
        });
      },
      async restart() {
        await app.controller.dispose();
        app.controller = createAccountController(device);
        await app.controller.start();
      },
    };
    apps.push(app);
    await app.controller.start();
    return app;
  };
}

import {fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {
  createCredentials,
  saveCredentials,
} from '../../services/account/storage';
import {openDatabase, type Database} from '../../services/database/database';
import {createFakeDeviceServices} from '../fakes';
import {FAKE_USER} from '../fakeServer';

export interface AppFixture {
  deviceServices: ReturnType<typeof createFakeDeviceServices>;
  /** Runs `task` on the account's database. Call it before `renderApp`. */
  seedJournal(task: (database: Database) => Promise<unknown>): Promise<void>;
  renderApp(): Promise<void>;
  /** Renders the app and opens Log Session. */
  openForm(): Promise<void>;
}

/** Gives each test of the file a new phone that is signed in and offline. */
export function setUpApp(): AppFixture {
  const fixture = {
    async seedJournal(task) {
      const database = await openDatabase(
        await fixture.deviceServices.database.open(
          `journal-${FAKE_USER.id}.db`,
        ),
      );
      await task(database);
      await database.close();
    },
    async renderApp() {
      await render(<App deviceServices={fixture.deviceServices} />);
    },
    async openForm() {
      await fixture.renderApp();
      await fireEvent.press(await screen.findByText(/^Log( a session)?$/));
      await screen.findByText('Save session');
    },
  } as AppFixture;

  beforeEach(async () => {
    fixture.deviceServices = createFakeDeviceServices({isOnline: false});
    await saveCredentials(
      fixture.deviceServices.secureStorage,
      createCredentials({accessToken: 'token', user: FAKE_USER}),
    );
  });
  afterEach(() => {
    fixture.deviceServices.controls.dispose();
    jest.restoreAllMocks();
  });
  return fixture;
}

/** Saves the open form and waits for Session Detail. */
export async function saveForm(): Promise<void> {
  await fireEvent.press(screen.getByText('Save session'));
  await screen.findByRole('button', {name: 'Delete'});
}

export async function chooseStars(count: number): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', {name: `${count} stars`}));
}

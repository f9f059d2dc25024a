import {fireEvent, render, screen} from '@testing-library/react-native';

import App from './App';
import {createCredentials, saveCredentials} from './services/account/storage';
import {createFakeDeviceServices} from './test/fakes';

const USER = {
  id: '0b9d2c1e-6f0a-4f55-9d53-3c1f8a7e2b10',
  email: 'surfer@example.com',
  isEmailConfirmed: true,
  hasPassword: true,
  createdAt: '2026-01-01T00:00:00Z',
  themeId: 'dawn',
  heightUnit: 'ft',
  windUnit: 'kn',
} as const;

let deviceServices: ReturnType<typeof createFakeDeviceServices>;

beforeEach(async () => {
  deviceServices = createFakeDeviceServices({isOnline: false});
  await saveCredentials(
    deviceServices.secureStorage,
    createCredentials({accessToken: 'token', user: USER}),
  );
});

afterEach(() => {
  deviceServices.controls.dispose();
  jest.restoreAllMocks();
});

it('opens the journal without a connection', async () => {
  await render(<App deviceServices={deviceServices} />);

  expect(await screen.findByText('Log a session')).toBeOnTheScreen();
});

it('recovers from a database that fails to open', async () => {
  jest
    .spyOn(deviceServices.database, 'open')
    .mockRejectedValueOnce(new Error('disk is full'));
  await render(<App deviceServices={deviceServices} />);

  await screen.findByText('Your journal didn’t open');
  await fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Log a session')).toBeOnTheScreen();
});

it('recovers from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const uses24HourClock = jest
    .spyOn(deviceServices.localization, 'uses24HourClock')
    .mockImplementation(() => {
      throw new Error('render failed');
    });
  await render(<App deviceServices={deviceServices} />);
  await fireEvent.press(await screen.findByText('Log a session'));

  await screen.findByText('That was a wipeout');
  uses24HourClock.mockRestore();
  await fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Log a session')).toBeOnTheScreen();
});

describe('on a phone', () => {
  function getStackScreenProps(): Record<string, unknown>[] {
    return screen.container
      .queryAll(node => node.type === 'RNSScreen' && node.props.screenId)
      .map(node => node.props);
  }

  async function openForm(): Promise<void> {
    await render(<App deviceServices={deviceServices} />);
    await fireEvent.press(await screen.findByText('Log a session'));
    await screen.findByText('Save session');
  }

  async function logSessionAtUluwatu(): Promise<void> {
    deviceServices.controls.setPosition({lat: -8.815, lon: 115.088});
    await openForm();
    await screen.findByText('Uluwatu');
    await fireEvent.press(screen.getByRole('radio', {name: '4 stars'}));
    await fireEvent.press(screen.getByText('Save session'));
    await screen.findByRole('button', {name: 'Delete'});
  }

  afterEach(() => jest.useRealTimers());

  it.each([
    ['noon', '2026-07-01T04:00:00Z', 'dark'],
    ['midnight', '2026-07-01T16:00:00Z', 'light'],
  ])(
    'sets the status bar on the native screen of a session at %s',
    async (_name, now, expectedStyle) => {
      jest.useFakeTimers({now: new Date(now), advanceTimers: true});

      await logSessionAtUluwatu();

      expect(getStackScreenProps().at(-1)?.statusBarStyle).toBe(expectedStyle);
    },
  );

  it('leaves a drag across Session Detail to the tide chart', async () => {
    await logSessionAtUluwatu();

    expect(getStackScreenProps().at(-1)?.fullScreenSwipeEnabled).toBe('false');
  });

  it('lets a screen reader adjust the wave height', async () => {
    await openForm();
    const slider = screen.getByRole('slider', {name: 'Wave height slider'});

    await fireEvent(slider, 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(slider).toHaveAccessibilityValue({text: '0.5 ft'});
  });
});

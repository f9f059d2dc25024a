import {fireEvent, screen} from '@testing-library/react-native';

import {DEFAULT_PREFERENCES} from './models/preferences';
import {savePreferences} from './services/account/storage';
import * as builtInSpots from './services/database/builtInSpots';
import * as sessionList from './services/database/sessionList';
import {chooseStars, saveForm, setUpApp} from './test/support/appFixture';
import {logSession} from './test/support/journal';

const app = setUpApp();

it('opens the journal without a connection', async () => {
  await app.renderApp();

  expect(await screen.findByText('Log a session')).toBeOnTheScreen();
});

describe('startup', () => {
  beforeEach(() => app.seedJournal(logSession));

  // Every request, the reachability check included, follows the subscription.
  it('uses no network until the first Journal page has been read', async () => {
    const subscribe = jest.spyOn(app.deviceServices.network, 'subscribe');
    const {listSessions} = sessionList;
    const pageDelay = Promise.withResolvers<void>();
    jest
      .spyOn(sessionList, 'listSessions')
      .mockImplementation((...parameters) =>
        pageDelay.promise.then(() => listSessions(...parameters)),
      );
    await app.renderApp();
    await screen.findByText('Log');
    expect(subscribe).not.toHaveBeenCalled();

    pageDelay.resolve();

    await screen.findByText('Steamer Lane');
    expect(subscribe).toHaveBeenCalled();
  });

  it('shows the first Journal page without the built-in spot list', async () => {
    const getBuiltInSpots = jest.spyOn(builtInSpots, 'getBuiltInSpots');
    await app.renderApp();

    await screen.findByText('Steamer Lane');
    expect(getBuiltInSpots).not.toHaveBeenCalled();
  });

  it('applies no theme but the stored one, and hides the launch screen', async () => {
    const {deviceServices} = app;
    await savePreferences(deviceServices.preferenceStorage, {
      ...DEFAULT_PREFERENCES,
      themeId: 'oled',
    });
    const applyAppearance = jest.spyOn(deviceServices, 'applyAppearance');
    await app.renderApp();

    await screen.findByText('Steamer Lane');
    expect(applyAppearance.mock.calls).toEqual([
      [{isDark: true, backgroundColor: '#000000'}],
    ]);
    expect(deviceServices.controls.isSplashScreenVisible()).toBe(false);
  });
});

it('recovers from a database that fails to open', async () => {
  jest
    .spyOn(app.deviceServices.database, 'open')
    .mockRejectedValueOnce(new Error('disk is full'));
  await app.renderApp();

  await screen.findByText('Your journal didn’t open');
  await fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Log a session')).toBeOnTheScreen();
});

it('recovers from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const uses24HourClock = jest
    .spyOn(app.deviceServices.localization, 'uses24HourClock')
    .mockImplementation(() => {
      throw new Error('render failed');
    });
  await app.renderApp();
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

  async function logSessionAtUluwatu(): Promise<void> {
    app.deviceServices.controls.setPosition({lat: -8.815, lon: 115.088});
    await app.openForm();
    await screen.findByText('Uluwatu');
    await chooseStars(4);
    await saveForm();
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
    await app.openForm();
    const slider = screen.getByRole('slider', {name: 'Wave height slider'});

    await fireEvent(slider, 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(slider).toHaveAccessibilityValue({text: '0.5 ft'});
  });
});

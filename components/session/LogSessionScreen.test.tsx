import {fireEvent, screen} from '@testing-library/react-native';

import {DAY_MS} from '../../models/localTime';
import {DEFAULT_PREFERENCES} from '../../models/preferences';
import {savePreferences} from '../../services/account/storage';
import * as conditionsApi from '../../services/conditions/fetchConditions';
import {chooseStars, saveForm, setUpApp} from '../../test/support/appFixture';
import {createCapture, logSession} from '../../test/support/journal';
import {pressButton} from '../../test/support/renderMediaScreen';

const ULUWATU_POSITION = {lat: -8.815, lon: 115.088};

const app = setUpApp();

function stayPending(): Promise<never> {
  return new Promise(() => {});
}

describe('without a GPS fix', () => {
  let fix: PromiseWithResolvers<typeof ULUWATU_POSITION>;

  beforeEach(async () => {
    fix = Promise.withResolvers();
    jest
      .spyOn(app.deviceServices.location, 'getCurrentPosition')
      .mockReturnValue(fix.promise);
    await app.seedJournal(logSession);
    await app.openForm();
    await pressButton('Steamer Lane');
  });

  it('saves a session at a recent spot', async () => {
    await chooseStars(5);
    await saveForm();

    expect(screen.getByText(/No\. 2/)).toBeOnTheScreen();
  });

  it('keeps the chosen spot when the fix arrives', async () => {
    fix.resolve(ULUWATU_POSITION);

    await screen.findByRole('button', {name: 'Uluwatu'});
    expect(screen.getByTestId('spot-field')).toHaveTextContent(/Steamer Lane/);
  });
});

describe('the wave height', () => {
  it('is unset at first, and flat at 0', async () => {
    await app.openForm();
    const field = screen.getByLabelText('Wave height');
    expect(field).toHaveDisplayValue('');
    expect(screen.queryByText('Flat')).toBeNull();

    await fireEvent.changeText(field, '0');

    expect(screen.getByText('Flat')).toBeOnTheScreen();
  });

  it('has its step and its range message in meters', async () => {
    await savePreferences(app.deviceServices.preferenceStorage, {
      ...DEFAULT_PREFERENCES,
      heightUnit: 'm',
    });
    await app.openForm();
    const field = screen.getByLabelText('Wave height');

    await pressButton('Bigger waves');
    expect(field).toHaveDisplayValue('0.1');

    await fireEvent.changeText(field, '19');
    await pressButton('Save session');
    expect(
      await screen.findByText('Wave height must be 0–18.2 m'),
    ).toBeOnTheScreen();
  });
});

describe('the conditions preview', () => {
  let fetchConditions: jest.SpiedFunction<typeof conditionsApi.fetchConditions>;

  beforeEach(() => {
    // Sync stays idle, and the form takes the phone to be online.
    jest
      .spyOn(app.deviceServices.network, 'subscribe')
      .mockReturnValue(() => {});
    fetchConditions = jest
      .spyOn(conditionsApi, 'fetchConditions')
      .mockImplementation(async (_api, spot, startAt) =>
        createCapture({spotId: spot.id, startAt}),
      );
  });

  it('is fetched once the form has a spot', async () => {
    await app.openForm();
    expect(fetchConditions).not.toHaveBeenCalled();

    await pressButton("Cowell's");

    expect(await screen.findByLabelText(/^Wind: 11 kn/)).toBeOnTheScreen();
  });

  it('is not fetched for a start over 48 hours ago', async () => {
    await app.openForm();
    await fireEvent.press(screen.getByRole('button', {name: /Start time$/}));
    await fireEvent(
      screen.getByTestId('date-picker'),
      'confirm',
      new Date(Date.now() - 3 * DAY_MS),
    );

    await pressButton("Cowell's");

    await screen.findByText(/^Older sessions aren’t looked up/);
    expect(fetchConditions).not.toHaveBeenCalled();
  });

  it('does not delay Save', async () => {
    fetchConditions.mockImplementation(stayPending);
    await app.openForm();
    await pressButton("Cowell's");
    await screen.findByText('Checking the swell, wind and tide…');

    await chooseStars(4);
    await saveForm();

    expect(screen.getByTestId('conditions-pending')).toBeOnTheScreen();
  });
});

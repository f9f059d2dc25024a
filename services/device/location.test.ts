import Geolocation from 'react-native-geolocation-service';

import {location} from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

function requestPosition() {
  const position = location.getCurrentPosition();
  const [onSuccess, onError, options] = jest.mocked(
    Geolocation.getCurrentPosition,
  ).mock.lastCall!;
  return {position, onSuccess, onError, options};
}

it('asks for a recent fix, with a timeout and without a settings dialog', () => {
  expect(requestPosition().options).toMatchObject({
    timeout: 15_000,
    maximumAge: 60_000,
    showLocationDialog: false,
    forceRequestLocation: true,
  });
});

it('returns the coordinates', async () => {
  const {position, onSuccess} = requestPosition();
  onSuccess({
    timestamp: 0,
    coords: {
      latitude: 0,
      longitude: -122,
      accuracy: 5,
      altitude: null,
      heading: null,
      speed: null,
    },
  });
  expect(await position).toEqual({lat: 0, lon: -122});
});

it.each([
  ['a denied permission', 1],
  ['disabled location services', 2],
  ['a timeout', 3],
])('returns null for %s', async (message, code) => {
  const {position, onError} = requestPosition();
  onError?.({code, message});
  expect(await position).toBeNull();
});

it('rejects with an internal error', async () => {
  const {position, onError} = requestPosition();
  onError?.({code: -1, message: 'provider crashed'});
  await expect(position).rejects.toThrow('provider crashed');
});

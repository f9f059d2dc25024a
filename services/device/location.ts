import Geolocation from 'react-native-geolocation-service';

import type {LocationProvider} from './types';

const TIMEOUT_MS = 15_000;
const MAX_AGE_MS = 60_000;
// The library's `PositionError.INTERNAL_ERROR`. Its other codes all mean "no fix".
const INTERNAL_ERROR_CODE = -1;

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
        ({code, message}) => {
          if (code === INTERNAL_ERROR_CODE) {
            reject(new Error(`The location request failed: ${message}`));
          } else {
            resolve(null);
          }
        },
        {
          // A beach has no Wi-Fi to locate by.
          accuracy: {android: 'high', ios: 'nearestTenMeters'},
          timeout: TIMEOUT_MS,
          maximumAge: MAX_AGE_MS,
          // Android otherwise opens a settings dialog over the form, or gives up.
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      );
    }),
};

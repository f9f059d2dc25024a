import {useSyncExternalStore} from 'react';

import {getDeviceDate} from '../../models/calendar';
import {useDeviceServices} from './DeviceServicesContext';

/** Returns the phone's date (YYYY-MM-DD), which is read again when the app returns to the foreground. */
export function useToday(): string {
  const {appState} = useDeviceServices();
  return useSyncExternalStore(appState.subscribe, () =>
    getDeviceDate(new Date()),
  );
}

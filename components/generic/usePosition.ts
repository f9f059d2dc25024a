import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Coordinates} from '../../models/geo';
import type {DeviceCapabilities} from '../../services/device/types';
import {useDeviceServices} from './DeviceServicesContext';

export type PositionState =
  | {status: 'located'; position: Coordinates}
  | {status: 'locating' | 'denied' | 'unavailable'; position: null};

const LOCATING: PositionState = {status: 'locating', position: null};
const UNAVAILABLE: PositionState = {status: 'unavailable', position: null};

/** Asks for the location permission if needed, then for one fix. */
export async function requestPosition({
  permissions,
  location,
}: DeviceCapabilities): Promise<PositionState> {
  if ((await permissions.request('location')) === 'denied') {
    return {status: 'denied', position: null};
  }
  const position = await location.getCurrentPosition();
  return position ? {status: 'located', position} : UNAVAILABLE;
}

/** Locates the phone in the background. A fix is shared by the open screens and not kept. */
export function usePosition(isEnabled = true): PositionState {
  const deviceServices = useDeviceServices();
  const {data, isError, refetch} = useQuery({
    queryKey: ['position'],
    queryFn: () => requestPosition(deviceServices),
    enabled: isEnabled,
    gcTime: 0,
  });

  const isDenied = data?.status === 'denied';
  useEffect(() => {
    const {appState, permissions} = deviceServices;
    return appState.subscribe(async isForeground => {
      // The permission may have been granted in system settings.
      if (
        isForeground &&
        isDenied &&
        (await permissions.check('location')) === 'granted'
      ) {
        await refetch();
      }
    });
  }, [deviceServices, isDenied, refetch]);

  return data ?? (isError ? UNAVAILABLE : LOCATING);
}

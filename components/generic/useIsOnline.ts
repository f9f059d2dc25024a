import {useEffect, useState} from 'react';

import {useDeviceServices} from './DeviceServicesContext';

export function useIsOnline(): boolean {
  const {network} = useDeviceServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}

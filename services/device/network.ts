import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from './types';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default, both the library and Android test reachability against Google.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // An error status still proves that the server can be reached.
    reachabilityTest: async () => true,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      let isSubscribed = true;
      const unsubscribe = NetInfo.addEventListener(async state => {
        // The library reports a known state synchronously.
        await Promise.resolve();
        // Null means that the first check has not finished.
        const isOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isSubscribed && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

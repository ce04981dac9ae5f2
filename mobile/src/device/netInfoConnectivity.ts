import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The defaults poll a third party's URL on iOS and trust the operating system's own check on Android.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, useNativeReachability: false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is null while a check is in flight.
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
    refresh: () => void NetInfo.refresh(),
  };
}

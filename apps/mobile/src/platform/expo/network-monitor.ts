import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../services.ts';

/** The device counts as online while the server at `apiUrl` answers. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      // NetInfo reports null while a state is unknown.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS delivers no network changes to a background app.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

import type NetInfo from '@react-native-community/netinfo';
import type { AppState } from 'react-native';
import type { NetworkMonitor } from '../services.ts';

/** The device counts as online while the server at `apiUrl` answers. */
export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener' | 'refresh'>,
  appState: Pick<AppState, 'addEventListener'>,
  apiUrl: string,
): NetworkMonitor {
  netInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      // NetInfo reports null while a state is unknown.
      const unsubscribe = netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS delivers no network changes to a background app.
      const appStateSubscription = appState.addEventListener('change', (state) => {
        if (state === 'active') void netInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

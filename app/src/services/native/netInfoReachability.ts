import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Reachability } from '../reachability';

/** Call once, before any subscription: `NetInfo.configure` removes existing listeners. */
export function createNetInfoReachability(apiUrl: string): Reachability {
  // Only iOS sends this probe; Android uses the system's own result.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any HTTP status proves connectivity. A server error is not reported as being offline.
    reachabilityTest: () => Promise.resolve(true),
  });

  return {
    subscribe(listener) {
      // Both fields are null while unknown, which counts as online.
      const removeNetInfoListener = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS delivers no network changes to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Android's network events carry the system's own `isInternetReachable`, which stays false on a
 * network that it has not validated. NetInfo reports a probe only if its result has changed, so
 * it would never correct that value.
 */
async function reportProbeResult(response) {
  onlineManager.setOnline(response.ok);
  return response.ok;
}

/**
 * Tells react-query when the server is reachable and when the app is in the foreground.
 * "Online" means that `healthUrl` answers, so a captive portal or an outage counts as offline.
 * Returns a function that unsubscribes.
 */
export function subscribeToConnectivity(healthUrl) {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'HEAD',
    reachabilityTest: reportProbeResult,
    reachabilityRequestTimeout: 8000,
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS sends no network events to a backgrounded app.
    if (appState === 'active') NetInfo.refresh();
  });

  return function unsubscribe() {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

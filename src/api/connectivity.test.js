import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToConnectivity } from './connectivity';

const HEALTH_URL = 'https://api.example/health';
const getLastListener = (addListener) => addListener.mock.lastCall.at(-1);

beforeEach(() => subscribeToConnectivity(HEALTH_URL));

test('the reachability probe targets our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: HEALTH_URL }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('network state %j sets online to %s', (networkState, expected) => {
  getLastListener(NetInfo.addEventListener)(networkState);

  expect(onlineManager.isOnline()).toBe(expected);
});

test('a successful probe overrides the system’s report of an unreachable network', async () => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  getLastListener(NetInfo.addEventListener)({ isConnected: true, isInternetReachable: false });

  await reachabilityTest({ ok: true });

  expect(onlineManager.isOnline()).toBe(true);
});

test('queries lose focus in the background', () => {
  getLastListener(AppState.addEventListener)('background');

  expect(focusManager.isFocused()).toBe(false);
});

test('returning from the background reads the network state again', () => {
  getLastListener(AppState.addEventListener)('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

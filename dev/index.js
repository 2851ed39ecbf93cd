import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createApiClient } from '../src/api/client';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { createFakeBilling } from './billing';
import { createBrowserServices } from './browserServices';
import { cookieStorage } from './cookieStorage';
import { chooseOutcome, FakeStoreDialog } from './FakeStoreDialog';

const DEFAULT_API_PORT = '4000';
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle, so a phone needs no configuration. */
function getDefaultApiBaseUrl() {
  const hostname = isBrowser
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT}`;
}

const services = {
  apiClient: createApiClient(process.env.EXPO_PUBLIC_API_BASE_URL || getDefaultApiBaseUrl()),
  billing: createFakeBilling({
    accountStorage: isBrowser ? cookieStorage : SecureStore,
    chooseOutcome,
  }),
  ...(isBrowser ? createBrowserServices() : createDeviceServices()),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <FakeStoreDialog />
  </>
));

import { createInstallIdProvider } from '../src/services/installId';

const browserSecureStorage = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
};

/** Stand-ins for `createDeviceServices`, whose native modules do not exist in a browser. */
export function createBrowserServices() {
  return { getInstallId: createInstallIdProvider(browserSecureStorage) };
}

import { createInstallIdProvider } from '../src/services/installId';
import { createLogoPicker } from '../src/services/logoPicker';
import { browserFileStorage } from './browserFileStorage';
import { browserSharing } from './browserSharing';
import { captureBrowserView } from './browserViewCapture';

const browserSecureStorage = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
};

/** Stand-ins for `createDeviceServices`, whose native modules do not exist in a browser. */
export function createBrowserServices() {
  return {
    getInstallId: createInstallIdProvider(browserSecureStorage),
    fileStorage: browserFileStorage,
    sharing: browserSharing,
    pickLogo: createLogoPicker(async (uri) => (await fetch(uri)).blob()),
    captureView: captureBrowserView,
  };
}

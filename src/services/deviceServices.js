import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { captureRef } from 'react-native-view-shot';
import { fileStorage } from './fileStorage';
import { createInstallIdProvider } from './installId';
import { createLogoPicker } from './logoPicker';
import { sharing } from './sharing';

/** Resolves to a base64 JPEG of a mounted native view. */
function captureView(view) {
  return captureRef(view, { format: 'jpg', quality: 0.8, result: 'base64' });
}

/** The services that use the phone's own storage and system sheets. */
export function createDeviceServices() {
  return {
    getInstallId: createInstallIdProvider(SecureStore),
    fileStorage,
    sharing,
    pickLogo: createLogoPicker((uri) => new File(uri)),
    captureView,
  };
}

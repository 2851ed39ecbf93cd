import * as SecureStore from 'expo-secure-store';
import { createInstallIdProvider } from './installId';

/** The services that use the phone's own storage and system sheets. */
export function createDeviceServices() {
  return { getInstallId: createInstallIdProvider(SecureStore) };
}

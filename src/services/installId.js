import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'installId';

/**
 * Returns `getInstallId()`, which resolves to this install's UUID and creates it on first use.
 * Concurrent calls share one read, so an install never receives two ids.
 *
 * @param {Pick<typeof import('expo-secure-store'), 'getItemAsync' | 'setItemAsync'>} secureStorage
 */
export function createInstallIdProvider(secureStorage) {
  let installIdPromise = null;

  async function loadInstallId() {
    const storedInstallId = await secureStorage.getItemAsync(STORAGE_KEY);
    if (storedInstallId) return storedInstallId;
    const installId = randomUUID();
    await secureStorage.setItemAsync(STORAGE_KEY, installId);
    return installId;
  }

  return function getInstallId() {
    installIdPromise ??= loadInstallId().catch((error) => {
      // The keychain rejects reads while the phone is locked; the next call reads again.
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}

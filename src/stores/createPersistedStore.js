import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { showToast } from './toastStore';

function reportWriteFailure() {
  showToast('Changes can’t be saved on this phone. Free some space, then restart the app.');
}

/**
 * A store whose read failed holds its initial state, and zustand writes the whole state at each
 * change. Writes are therefore refused until a read succeeds, which keeps the stored value.
 */
function createStateStorage() {
  let hasReadFailed = false;

  return {
    async getItem(key) {
      hasReadFailed = false;
      try {
        return await AsyncStorage.getItem(key);
      } catch (error) {
        hasReadFailed = true;
        throw error;
      }
    },
    async setItem(key, value) {
      if (hasReadFailed) reportWriteFailure();
      else await AsyncStorage.setItem(key, value).catch(reportWriteFailure);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** A store that is saved on the phone, with the `options` of zustand's `persist`. */
export function createPersistedStore(options, createState) {
  const storage = createJSONStorage(createStateStorage);
  return create(persist(createState, { ...options, storage }));
}

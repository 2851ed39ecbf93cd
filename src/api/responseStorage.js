import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'response:';

// Android's AsyncStorage holds 6 MB in total, drafts included, and cannot read a value over 2 MB.
// Each response therefore has its own key, and both limits leave a margin for multi-byte text.
const MAX_TOTAL_LENGTH = 4_000_000;
const MAX_ENTRY_LENGTH = 1_500_000;

/** A failed refresh keeps its earlier data, which is saved without the error. */
function serializeQuery(query, buster) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ buster, query: { ...query, state } });
}

async function getStoredKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/**
 * Storage for react-query's persister, which passes it the dehydrated client unserialized.
 * A save writes only the changed responses, and drops the oldest beyond `maxTotalLength`.
 */
export function createResponseStorage({ maxTotalLength = MAX_TOTAL_LENGTH } = {}) {
  /** @type {Map<string, { updatedAt: number, length: number }>} Stored entries by storage key. */
  let storedEntries = new Map();

  async function getItem() {
    const pairs = await AsyncStorage.multiGet(await getStoredKeys());
    if (pairs.length === 0) return null;
    const entries = pairs.map(([key, value]) => {
      const entry = JSON.parse(value);
      storedEntries.set(key, { updatedAt: entry.query.state.dataUpdatedAt, length: value.length });
      return entry;
    });
    const clientState = { queries: entries.map((entry) => entry.query), mutations: [] };
    return { buster: entries[0].buster, timestamp: Date.now(), clientState };
  }

  async function setItem(_key, { buster, clientState }) {
    const newestFirst = [...clientState.queries].sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    const retainedEntries = new Map();
    const changedPairs = [];
    let totalLength = 0;

    for (const query of newestFirst) {
      const key = KEY_PREFIX + query.queryHash;
      const updatedAt = query.state.dataUpdatedAt;
      const storedEntry = storedEntries.get(key);
      const value = storedEntry?.updatedAt === updatedAt ? null : serializeQuery(query, buster);
      const length = value?.length ?? storedEntry.length;
      if (length > MAX_ENTRY_LENGTH) continue;
      totalLength += length;
      if (totalLength > maxTotalLength) break;
      retainedEntries.set(key, { updatedAt, length });
      if (value) changedPairs.push([key, value]);
    }

    const evictedKeys = [...storedEntries.keys()].filter((key) => !retainedEntries.has(key));
    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
    if (changedPairs.length > 0) await AsyncStorage.multiSet(changedPairs);
    storedEntries = retainedEntries;
  }

  async function removeItem() {
    storedEntries = new Map();
    await AsyncStorage.multiRemove(await getStoredKeys());
  }

  return { getItem, setItem, removeItem };
}

import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { selectRows } from './selectRows.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 512;

// The time distinguishes two releases that have the same id after a restore from backup.
const RELEASE_KEY_SQL = "SELECT max(id) || '@' || max(imported_at) AS key FROM releases";

class ReleaseChangedError extends Error {}

/**
 * Reads release data without mixing two releases, and keeps the results in a bounded cache.
 *
 * An import commits its data and its `releases` row together. So if the newest row is the same
 * before and after some queries, they all saw one release; otherwise the read starts again.
 * Every read asks PostgreSQL for that row, so no instance serves a replaced release.
 */
export function createReleaseCache(database) {
  const cache = new LRUCache({ maxSize: MAX_CACHE_BYTES });
  const pendingLoads = new Map();
  let nextReleaseKey;

  /** Callers within one event loop iteration share a query, which starts after all their calls. */
  function getReleaseKey() {
    nextReleaseKey ??= setImmediate().then(async () => {
      nextReleaseKey = undefined;
      const [{ key }] = await selectRows(database, RELEASE_KEY_SQL);
      return key;
    });
    return nextReleaseKey;
  }

  async function loadEntry({ releaseKey, cacheKey, load, getByteCount }) {
    // A failure is checked too: a row can be missing only because the release changed.
    const [outcome] = await Promise.allSettled([load()]);
    if ((await getReleaseKey()) !== releaseKey) throw new ReleaseChangedError();
    if (outcome.status === 'rejected') throw outcome.reason;
    const size = getByteCount(outcome.value) + cacheKey.length + ENTRY_OVERHEAD_BYTES;
    cache.set(cacheKey, outcome.value, { size });
    return outcome.value;
  }

  function getEntry(releaseKey, key, load, getByteCount = (value) => JSON.stringify(value).length) {
    const cacheKey = `${releaseKey} ${key}`;
    const entry = cache.get(cacheKey) ?? pendingLoads.get(cacheKey);
    if (entry) return entry;

    const pendingLoad = loadEntry({ releaseKey, cacheKey, load, getByteCount }).finally(() =>
      pendingLoads.delete(cacheKey),
    );
    pendingLoads.set(cacheKey, pendingLoad);
    return pendingLoad;
  }

  /**
   * Runs `read(getCached)`, which must make all its queries inside the `load` function of
   * `await getCached(key, load, getByteCount?)`. `read` runs again if the release changes.
   */
  async function readRelease(read) {
    const releaseKey = await getReleaseKey();
    try {
      return await read((...entryArguments) => getEntry(releaseKey, ...entryArguments));
    } catch (error) {
      if (error instanceof ReleaseChangedError) return readRelease(read);
      throw error;
    }
  }

  return { readRelease };
}

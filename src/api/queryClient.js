import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { isConnectionError } from './errors';
import { createResponseStorage } from './responseStorage';

/** Increment when a saved response no longer has the shape that the screens read. */
const CACHE_FORMAT_VERSION = '1';

const STALE_TIME_MS = 5 * 60 * 1000;
const RECONNECT_INTERVAL_MS = 10 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The persister saves what the cache holds, so garbage collection would delete saved data.
        gcTime: Infinity,
        // One retry hides a server restart. A timeout has already made the user wait.
        retry: (failureCount, error) => failureCount === 0 && error.status >= 500,
        refetchInterval: (query) => isConnectionError(query.state.error) && RECONNECT_INTERVAL_MS,
      },
      // A write fails at once while offline. It is never queued and sent later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Query options for responses that must not be saved on the phone, such as searches. */
export const TRANSIENT_QUERY = { gcTime: STALE_TIME_MS, meta: { isTransient: true } };

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: createResponseStorage(),
      serialize: (client) => client,
      deserialize: (client) => client,
      throttleTime: 250,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  };
}

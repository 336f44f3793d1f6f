import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { version as appVersion } from '../../package.json';

const STALE_TIME_MS = 10_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const getStorageKey = repId => `queryCache:${repId}`;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the stored cache, which serves offline use.
        gcTime: Infinity,
        // A retry would hold back the error state past the 15-second timeout.
        retry: false,
        // Events are lost while the app is disconnected or in the background.
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // The default mode pauses an offline mutation and runs it later, which Pay must never do.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Stores the queries of `repId`, except those with `meta.isTransient`, such as searches. */
export function createPersistOptions(repId, isSignedIn) {
  const storage = {
    ...AsyncStorage,
    // Writes are throttled, so one can be due after sign-out has removed the cache.
    setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getStorageKey(repId),
    }),
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        !meta?.isTransient &&
        state.dataUpdatedAt > Date.now() - CACHE_LIFETIME_MS,
    },
  };
}

export function removeStoredQueries(repId) {
  return AsyncStorage.removeItem(getStorageKey(repId));
}

export function invalidateQueryKeys(queryClient, queryKeys) {
  return Promise.all(
    queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
  );
}

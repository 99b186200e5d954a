import { getErrorCode, type KeyValueStorage } from '@table-tennis/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { CACHE_VERSION, parseCompatibleQueries, serializeNewestQueries } from './queryCacheFormat';

const CACHE_KEY = 'queryCache';
const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 7 * 24 * 60 * 60 * 1_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** By default, the most recently fetched queries are kept for offline use. */
    queryMeta: { persistence?: 'always' | 'never' };
  }
}

type QueryCache = { queryClient: QueryClient; stopPersisting: () => void; clear: () => void };

function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persistence !== 'never';
}

export function createQueryCache(storage: KeyValueStorage): QueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      // 'always' makes an offline request fail, so that a screen shows its error state and not an endless skeleton.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'SERVICE_UNAVAILABLE',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  let isPersisting = true;
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      serialize: serializeNewestQueries,
      deserialize: parseCompatibleQueries,
      // A throttled write can still be due after sign-out has cleared the cache.
      storage: { ...storage, setItem: (key, value) => (isPersisting ? storage.setItem(key, value) : undefined) },
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return {
    queryClient,
    stopPersisting() {
      isPersisting = false;
      unsubscribe();
    },
    clear() {
      queryClient.clear();
      storage.removeItem(CACHE_KEY);
    },
  };
}

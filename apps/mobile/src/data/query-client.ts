import { endpoints, replyShapeOf } from '@food-delivery/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  onlineManager,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { storage } from '../platform/storage';
import { useConnection } from './connection';
import { onAccountChange } from './session-state';

const CACHE_KEY = 'query-cache';
const KEPT_MS = 7 * 24 * 60 * 60 * 1000;
/** A browser gives the whole app about 5 MB, and the cart and the queue must always fit. */
const MAX_CACHE_CHARACTERS = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // `api` does the retrying.
    queries: { retry: false, gcTime: KEPT_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onlineManager.setEventListener((setOnline) =>
  useConnection.subscribe(({ isOnline }) => setOnline(isOnline)),
);

onAccountChange(() => {
  queryClient.clear();
  storage.remove(CACHE_KEY);
});

/** Lists open at once from what was last loaded, with or without a network. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  maxAge: KEPT_MS,
  // What another build kept is dropped. The release counts too, since a query may reshape its reply.
  buster: `${version}-${replyShapeOf(Object.values(endpoints))}`,
  // A list whose last refresh failed is still the last one loaded.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    shouldDehydrateMutation: () => false,
  },
  persister: createAsyncStoragePersister({
    key: CACHE_KEY,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => storage.get(key),
      removeItem: (key) => storage.remove(key),
      setItem(key, text) {
        if (text.length > MAX_CACHE_CHARACTERS) throw new Error('The cache is too large to keep');
        storage.set(key, text);
      },
    },
  }),
};

/** Refetches with a request that starts after this call: one in flight may predate the news. */
export async function refetchAfresh(queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

/** `removeQueries` alone would leave their data on any screen that is showing it. */
export function discardQueries(filters: QueryFilters): void {
  for (const query of queryClient.getQueryCache().findAll(filters))
    query.setState({ data: undefined, status: 'pending' });
  queryClient.removeQueries(filters);
}

/** Saving waits its turn for up to a second, and the app may be closed before then. */
export function rewriteSavedCache(): void {
  storage.remove(CACHE_KEY);
  void persistQueryClientSave({ queryClient, ...persistOptions });
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isOnline } from '@/lib/connectivity';
import { nextTask } from '@/lib/next-task';
import { QUERY_CACHE_KEY, textStorage } from '@/lib/text-storage';
import { onUserChange, useSession } from '@/stores/session';

import { isRetryable } from './errors';
import { keys } from './keys';

/** Raise it when screens come to need a field that saved replies lack. */
const REPLY_SHAPES = 2;
const DAY_MS = 24 * 60 * 60 * 1000;

// Netinfo can be wrong, so nothing waits on it: a read is tried, and a write fails rather than queues.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: DAY_MS,
      retry: (failures, error) => failures < 2 && isRetryable(error) && isOnline(),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** A browser gives about 5 MB in all, and unsent orders and photos need it more than the cache does. */
const MOST_SAVED_CHARACTERS = 1_000_000;

const cacheStorage = {
  ...textStorage,
  setItem: (key: string, value: string): void => {
    // The persister answers a failure by dropping the oldest query.
    if (value.length > MOST_SAVED_CHARACTERS) throw new RangeError('The saved cache is full');
    textStorage.setItem(key, value);
  },
};

/** A user who leaves meanwhile has just had their cache erased, which this must not write back. */
async function serializeAfterPaint(client: PersistedClient): Promise<string> {
  const owner = useSession.getState().user?.id;
  await nextTask();
  const hasLeft = useSession.getState().user?.id !== owner;
  return JSON.stringify(hasLeft ? { ...client, clientState: { queries: [], mutations: [] } } : client);
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: cacheStorage,
    key: QUERY_CACHE_KEY,
    retry: removeOldestQuery,
    serialize: serializeAfterPaint,
  }),
  maxAge: 7 * DAY_MS,
  buster: `${Constants.expoConfig?.version}/${REPLY_SHAPES}`,
  dehydrateOptions: {
    // A mutation may hold a card number.
    shouldDehydrateMutation: () => false,
    // The default would forget data as soon as a refresh of it failed, which is when it is needed.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
  },
};

onUserChange(() => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== keys.config[0] });
  queryClient.getMutationCache().clear();
  void persistOptions.persister.removeClient();
});

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { DAY_MS } from '@/contract/rules/time';
import { accountStorage } from '@/lib/account-storage';
import { useSessionStore } from '@/stores/useSessionStore';

// Bounds the cache, since each day's schedule is a query of its own.
const UNUSED_RETENTION_MS = 14 * DAY_MS;

// The status is ignored, so that a failed refresh does not drop the data that came before it.
function shouldSaveQuery(query: Query): boolean {
  const isInUse =
    query.getObserversCount() > 0 || Date.now() - query.state.dataUpdatedAt < UNUSED_RETENTION_MS;
  return query.meta?.isSavedOffline === true && query.state.data !== undefined && isInUse;
}

export function createOfflineCacheOptions(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: `queries.${userId}`,
    storage: {
      ...accountStorage,
      // Saving is throttled, so a write can fall due after someone else has signed in.
      async setItem(key, value) {
        if (useSessionStore.getState().session?.userId === userId) await accountStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery, shouldDehydrateMutation: () => false },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

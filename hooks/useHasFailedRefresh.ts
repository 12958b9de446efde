import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { ConnectionError } from '@/lib/api/errors';

/** Whether data on screen is older than it should be because the server could not be reached. */
export function useHasFailedRefresh(): boolean {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () =>
    cache
      .getAll()
      .some(
        (query) =>
          query.state.error instanceof ConnectionError && query.state.data !== undefined && query.isActive(),
      ),
  );
}
